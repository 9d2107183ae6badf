import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStyles } from '@/contexts/AppThemeContext';
import type { DragState } from '@/hooks/room/useCanvasGestures';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

interface PressRingProps {
  drag: DragState;
  itemId: string;
  isRound?: boolean;
}

/** Outlines its parent while a finger is on the item. */
export function PressRing({
  drag: { pressedItemId },
  itemId,
  isRound = false,
}: PressRingProps) {
  const styles = useStyles(buildStyles);
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: pressedItemId.get() === itemId ? 1 : 0,
  }));
  return (
    <Animated.View
      style={[styles.ring, isRound && styles.round, visibilityStyle]}
    />
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    ring: {
      position: 'absolute',
      inset: -5,
      borderWidth: 2,
      borderRadius: RADIUS.control,
      borderColor: colors.primary,
    },
    round: { borderRadius: RADIUS.pill },
  });
