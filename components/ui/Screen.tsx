import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '@/contexts/AppThemeContext';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useContentPadding } from '@/hooks/useContentPadding';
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

interface ScrollBodyProps extends PropsWithChildren {
  hasFab?: boolean;
}

/** For text fields use `FormBody`, and for a long list a FlashList. */
export function ScrollBody({ children, hasFab = false }: ScrollBodyProps) {
  const styles = useStyles(buildStyles);
  const padding = useContentPadding({ hasFab });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, padding]}
    >
      {children}
    </ScrollView>
  );
}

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
    screen: { flex: 1, backgroundColor: colors.page },
    content: { flexGrow: 1, gap: SPACING.md },
    footer: {
      gap: SPACING.sm,
      paddingTop: SPACING.md,
      paddingHorizontal: SPACING.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.card,
    },
  });
