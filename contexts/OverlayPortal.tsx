import { useEffect, useId, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useOverlayStore } from '@/stores/overlay.store';

interface AccessibilityLayerProps extends PropsWithChildren {
  /** Absent for the screens, which are below every overlay. */
  overlayId?: string;
}

/** Hides `children` from screen readers while an overlay covers them, which Paper's modal does not. */
export function AccessibilityLayer({
  overlayId,
  children,
}: AccessibilityLayerProps) {
  const isCovered = useOverlayStore(
    ({ overlayIds }) => overlayIds.at(-1) !== overlayId
  );
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** The portal of a sheet or dialog. */
export function OverlayPortal({ children }: PropsWithChildren) {
  const overlayId = useId();

  useEffect(() => {
    useOverlayStore.setState(({ overlayIds }) => ({
      overlayIds: [...overlayIds, overlayId],
    }));
    return () =>
      useOverlayStore.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter(id => id !== overlayId),
      }));
  }, [overlayId]);

  return (
    <Portal>
      <AccessibilityLayer overlayId={overlayId}>{children}</AccessibilityLayer>
    </Portal>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
