import { createContext, use } from 'react';

export const PhotoUriContext = createContext<((fileName: string) => string) | null>(null);

/** Returns the displayable URI of a person's `photoUri`, which is only a file name. */
export function usePhotoUri(fileName: string | null): string | null {
  const getPhotoUri = use(PhotoUriContext);
  if (!getPhotoUri) throw new Error('usePhotoUri requires a PhotoUriContext provider');
  return fileName === null ? null : getPhotoUri(fileName);
}
