import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/AppThemeContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import type { ThemeColors } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

/** Holds a screen's primary action within thumb reach. */
export function FooterBar({ children }: PropsWithChildren) {
  const styles = useStyles(buildStyles);
  return (
    <View
      style={[styles.footer, { paddingBottom: useBottomInset() + SPACING.md }]}
    >
      {children}
    </View>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    footer: {
      gap: SPACING.sm,
      paddingTop: SPACING.md,
      paddingHorizontal: SPACING.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
  });
