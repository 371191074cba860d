import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface OverlayStack {
  /** The open overlays, from the lowest to the topmost. */
  openIds: readonly string[];
  setOpenIds: Dispatch<SetStateAction<readonly string[]>>;
}

export const OverlayStackContext = createContext<OverlayStack>({ openIds: [], setOpenIds() {} });

/**
 * Hosts sheets and dialogs above `children`, and hides `children` from screen readers meanwhile.
 * They are not native modals, which on iOS hide toasts and block a picker that opens from them.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [openIds, setOpenIds] = useState<readonly string[]>([]);
  const stack = useMemo(() => ({ openIds, setOpenIds }), [openIds]);
  return (
    <OverlayStackContext value={stack}>
      <PortalProvider>
        <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
