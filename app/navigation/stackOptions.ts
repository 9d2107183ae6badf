import {
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Without a bounded height, a list inside the card mounts every row.
  cardStyle: { flex: 1 },
  // Otherwise iOS presents a screen that opens above an editor as a page sheet.
  presentation: 'card',
};

const REDUCED_MOTION_OPTIONS: StackNavigationOptions = {
  ...STACK_OPTIONS,
  animation: 'none',
  gestureEnabled: Platform.OS === 'ios',
};

/** Editors rise from the bottom and cover the screen. */
export const EDITOR_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  presentation: 'modal',
};

export function useStackOptions(): StackNavigationOptions {
  return useReducedMotion() ? REDUCED_MOTION_OPTIONS : STACK_OPTIONS;
}
