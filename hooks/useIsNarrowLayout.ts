import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 330;

/** True when the window, at the user's text size, is too narrow for two columns. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
