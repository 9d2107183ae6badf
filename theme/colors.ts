/** A hue with a meaning: green is on target, amber a warning, red an error. */
export type Tone =
  'neutral' | 'primary' | 'green' | 'blue' | 'violet' | 'amber' | 'red';

/** Each tone is a text colour, legible on the card and on its own `…Tint`. */
export const LIGHT_COLORS = {
  page: '#f8fafc',
  card: '#ffffff',
  border: '#e5e7eb',
  fieldBorder: '#cbd2db',
  text: '#111925',
  muted: '#5b6675',
  onPrimary: '#ffffff',
  hero: '#182d49',
  onHero: '#ffffff',
  onHeroMuted: '#c8d8e8',
  heroTrack: '#46576d',
  accent: '#e9ad14',
  onAccent: '#182d49',
  backdrop: 'rgba(11, 18, 30, 0.55)',
  shadow: 'rgba(17, 25, 37, 0.06)',
  floatingShadow: 'rgba(17, 25, 37, 0.24)',
  neutral: '#5b6675',
  neutralTint: '#e8edf3',
  primary: '#182d49',
  primaryTint: '#e8edf3',
  green: '#047857',
  greenTint: '#d1fae5',
  blue: '#1d63b8',
  blueTint: '#dbeafe',
  violet: '#6d3fd1',
  violetTint: '#ede9fe',
  amber: '#92400e',
  amberTint: '#fef3c7',
  red: '#b91c1c',
  redTint: '#fee2e2',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorRole = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#0b121e',
  card: '#152033',
  border: '#263548',
  fieldBorder: '#3b4d64',
  text: '#f1f5f9',
  muted: '#9fb2c4',
  onPrimary: '#0b121e',
  hero: '#1a3352',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.2)',
  floatingShadow: 'rgba(0, 0, 0, 0.5)',
  neutral: '#9fb2c4',
  neutralTint: '#263548',
  primary: '#7dbcf0',
  primaryTint: '#1a3352',
  green: '#5ed69c',
  greenTint: '#0c3324',
  blue: '#7dbcf0',
  blueTint: '#15304f',
  violet: '#c4b5fd',
  violetTint: '#2a2150',
  amber: '#f0c04a',
  amberTint: '#33290a',
  red: '#fca5a5',
  redTint: '#3f1616',
};
