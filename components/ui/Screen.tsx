import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

/** The page below the status bar. Its body or footer clears the home indicator. */
export function Screen({ children }: PropsWithChildren) {
  const styles = useStyles(buildStyles);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: Math.max(top, SPACING.md) }]}>
      {children}
    </View>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
  });
