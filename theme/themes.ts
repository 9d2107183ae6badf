import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';
import { FONTS, TEXT_STYLES } from './typography';

export interface AppTheme {
  isDark: boolean;
  colors: ThemeColors;
  paper: MD3Theme;
  datePicker: MD3Theme;
  navigation: NavigationTheme;
}

function buildPaperTheme(base: MD3Theme, colors: ThemeColors): MD3Theme {
  const fonts = configureFonts({
    config: {
      fontFamily: FONTS.regular,
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  });
  const { card } = colors;
  return {
    ...base,
    fonts: {
      ...fonts,
      labelLarge: { ...fonts.labelLarge, fontFamily: FONTS.bold },
    },
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primaryTint,
      onPrimaryContainer: colors.primary,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryTint,
      onSecondaryContainer: colors.primary,
      tertiary: colors.accent,
      onTertiary: colors.onAccent,
      tertiaryContainer: colors.amberTint,
      onTertiaryContainer: colors.amber,
      error: colors.red,
      errorContainer: colors.redTint,
      onErrorContainer: colors.red,
      background: colors.page,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.neutralTint,
      onSurfaceVariant: colors.muted,
      outline: colors.fieldBorder,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: colors.snackbarAction,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

/** The date picker sets its days in `bodySmall`, and its month in a translucent `onSurfaceVariant`. */
function buildDatePickerTheme(paper: MD3Theme): MD3Theme {
  const { fonts, colors } = paper;
  return {
    ...paper,
    fonts: {
      ...fonts,
      bodySmall: { ...fonts.bodySmall, ...TEXT_STYLES.body },
      titleSmall: { ...fonts.titleSmall, ...TEXT_STYLES.section },
    },
    colors: { ...colors, onSurfaceVariant: colors.onSurface },
  };
}

function buildTheme(base: MD3Theme, colors: ThemeColors): AppTheme {
  const paper = buildPaperTheme(base, colors);
  return {
    isDark: base.dark,
    colors,
    paper,
    datePicker: buildDatePickerTheme(paper),
    navigation: {
      dark: base.dark,
      colors: {
        primary: colors.primary,
        background: colors.page,
        card: colors.card,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
      fonts: {
        regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
        medium: { fontFamily: FONTS.semibold, fontWeight: 'normal' },
        bold: { fontFamily: FONTS.bold, fontWeight: 'normal' },
        heavy: { fontFamily: FONTS.extraBold, fontWeight: 'normal' },
      },
    },
  };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, LIGHT_COLORS);
export const DARK_THEME = buildTheme(MD3DarkTheme, DARK_COLORS);
