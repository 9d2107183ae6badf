import type { ViewStyle } from 'react-native';
import { FAB_CLEARANCE, SPACING } from '@/theme/metrics';
import { useBottomInset } from './useBottomInset';

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function useContentPadding({ hasFab = false } = {}): ViewStyle {
  return {
    paddingTop: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: useBottomInset() + (hasFab ? FAB_CLEARANCE : SPACING.lg),
  };
}
