import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface EmptyViewProps extends PropsWithChildren {
  title: string;
  message: string;
  icon?: IconName;
  illustration?: ReactNode;
}

/** A screen or list with nothing to show. `children` are the buttons for the next step. */
export function EmptyView({
  title,
  message,
  icon,
  illustration,
  children,
}: EmptyViewProps) {
  const styles = useStyles(buildStyles);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={[styles.circle, illustration ? styles.largeCircle : null]}>
        {illustration ??
          (icon && <Icon name={icon} size={44} color="primary" />)}
      </View>
      <Column gap="sm" style={styles.text}>
        <AppText variant="value" role="heading" align="center">
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </Column>
      <Column gap="sm">{children}</Column>
    </ScrollView>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 20,
      padding: SPACING.xl,
    },
    circle: {
      width: 104,
      height: 104,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.primaryTint,
    },
    largeCircle: { width: 200, height: 200 },
    text: { maxWidth: 320 },
  });
