import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { Glow } from '../illustrations/Glow';
import { Touchable } from './Touchable';

interface HeroCardProps extends PropsWithChildren {
  /** Lights the top right corner, behind an illustration. */
  hasGlow?: boolean;
  onPress?: (() => void) | undefined;
}

/** The navy card that heads a screen. Text on it is `onHero` or `onHeroMuted`. */
export function HeroCard({
  hasGlow = false,
  onPress,
  children,
}: HeroCardProps) {
  const styles = useStyles(buildStyles);
  const content = (
    <>
      {hasGlow && <Glow size={210} style={styles.glow} />}
      {children}
    </>
  );
  if (!onPress) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.card}>
      {content}
    </Touchable>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: {
      gap: SPACING.sm,
      paddingHorizontal: 18,
      paddingVertical: SPACING.lg,
      borderRadius: RADIUS.hero,
      backgroundColor: colors.hero,
      overflow: 'hidden',
    },
    glow: { position: 'absolute', top: -50, right: -42 },
  });
