import {
  TransitionPresets,
  type StackNavigationOptions,
} from '@react-navigation/stack';

export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  // Without a bounded height, a list inside the card mounts every row.
  cardStyle: { flex: 1 },
};

/** Editors rise from the bottom and cover the screen. */
export const EDITOR_OPTIONS: StackNavigationOptions = {
  ...TransitionPresets.ModalSlideFromBottomIOS,
  presentation: 'modal',
};
