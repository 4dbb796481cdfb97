import { Portal, PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBackHandler } from '../../hooks/useBackHandler';

// Sheets and dialogs are ordinary views. A native Modal or Alert would draw above the lock screen.

const TopOverlayIdContext = createContext(null);
const SetOverlayIdsContext = createContext(null);

/** Draws overlays above `children`, and hides everything below the top one from screen readers. */
export function OverlayProvider({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  return (
    <SetOverlayIdsContext value={setOverlayIds}>
      <TopOverlayIdContext value={overlayIds.at(-1)}>
        <PortalProvider>
          <View style={styles.content} aria-hidden={overlayIds.length > 0} collapsable={false}>
            {children}
          </View>
        </PortalProvider>
      </TopOverlayIdContext>
    </SetOverlayIdsContext>
  );
}

function OverlayLayer({ onClose, children }) {
  const id = useId();
  const setOverlayIds = useContext(SetOverlayIdsContext);
  const isTop = useContext(TopOverlayIdContext) === id;
  useBackHandler(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return (
    <View style={styles.layer} aria-hidden={!isTop} onAccessibilityEscape={onClose}>
      {children}
    </View>
  );
}

/** Covers the app while mounted. Its children are outside the navigator's context. */
export function Overlay({ onClose, children }) {
  return (
    <Portal>
      <OverlayLayer onClose={onClose}>{children}</OverlayLayer>
    </Portal>
  );
}

export function useHasOverlay() {
  return Boolean(useContext(TopOverlayIdContext));
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
