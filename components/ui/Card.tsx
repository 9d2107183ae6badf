import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING, type SpacingName } from '@/theme/metrics';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren {
  gap?: SpacingName;
  onPress?: (() => void) | undefined;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, gap = 'md', onPress, style }: CardProps) {
  const styles = useStyles(buildStyles);
  const cardStyle = [styles.card, { gap: SPACING[gap] }, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

/** A card of rows with a divider between them. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles(buildStyles);
  return (
    <Card gap="none" style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: {
      paddingHorizontal: SPACING.lg,
      paddingVertical: 14,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    list: { paddingVertical: 2 },
  });
