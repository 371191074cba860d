import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface OpenOverlay {
  id: string;
  requestClose: () => void;
}

interface OverlayStack {
  /** The open overlays, from the lowest to the topmost. */
  openIds: readonly string[];
  /** Returns a function that removes `overlay` from the stack. */
  pushOverlay(overlay: OpenOverlay): () => void;
  /** An overlay with unsaved text asks first, and one with a running task stays open. */
  requestCloseAll(): void;
}

export const OverlayStackContext = createContext<OverlayStack>({
  openIds: [],
  pushOverlay: () => () => {},
  requestCloseAll() {},
});

/**
 * Hosts sheets and dialogs above `children`, and hides `children` from screen readers meanwhile.
 * They are not native modals, which on iOS hide toasts and block a picker that opens from them.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<readonly OpenOverlay[]>([]);
  const pushOverlay = useCallback((overlay: OpenOverlay) => {
    setOverlays((current) => [...current, overlay]);
    return () => setOverlays((current) => current.filter((other) => other !== overlay));
  }, []);
  const stack = useMemo(
    () => ({
      openIds: overlays.map(({ id }) => id),
      pushOverlay,
      requestCloseAll: () => [...overlays].reverse().forEach(({ requestClose }) => requestClose()),
    }),
    [overlays, pushOverlay],
  );

  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View aria-hidden={overlays.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
