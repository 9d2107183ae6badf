export const SPACING = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
} as const;
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { control: 12, card: 16, hero: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

/** The bottom padding that lets a list scroll clear of a floating button. */
export const FAB_CLEARANCE = 88;
