import { useEffect, useEffectEvent, useState } from 'react';

import type { PhotoSource } from '../../services/photoPicker';
import { savePhoto } from '../../store/photos/savePhoto';
import { useStore } from '../../store/storeContext';

export type PhotoStatus = 'idle' | 'saving' | 'failed' | 'cameraDenied' | 'galleryDenied';

export interface PhotoPicking {
  status: PhotoStatus;
  pickPhoto(source: PhotoSource): Promise<void>;
}

interface PhotoPickingOptions {
  /** Collects a photo that was picked while Android had destroyed the app. */
  isRestored: boolean;
  /** Awaited before the picker opens, because Android may then destroy the app. */
  onBeforePick: () => Promise<void>;
  onPhotoSaved: (fileName: string) => void;
}

export function usePhotoPicking({
  isRestored,
  onBeforePick,
  onPhotoSaved,
}: PhotoPickingOptions): PhotoPicking {
  const store = useStore();
  const { photoPicker } = store.services;
  const [status, setStatus] = useState<PhotoStatus>('idle');

  async function storePhoto(uri: string): Promise<void> {
    setStatus('saving');
    onPhotoSaved(await savePhoto(store, uri));
    setStatus('idle');
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setStatus('idle');
    await onBeforePick();
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') await storePhoto(result.uri);
      if (result.status === 'denied') setStatus(`${source}Denied`);
    } catch {
      setStatus('failed');
    }
  }

  const storePendingPhoto = useEffectEvent((uri: string | null) =>
    uri ? storePhoto(uri) : undefined,
  );
  useEffect(() => {
    if (!isRestored) return;
    photoPicker
      .getPendingPhotoUri()
      .then((uri) => storePendingPhoto(uri))
      .catch(() => setStatus('failed'));
  }, [isRestored, photoPicker]);

  return { status, pickPhoto };
}
