import { StyleSheet, View } from 'react-native';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import type { LabelledAction } from './TextButton';
import { Touchable } from './Touchable';

/** A count after the label, hidden at 0. Screen readers get `label` instead. */
export interface PillBadge {
  count: number;
  label: string;
}

interface PillProps extends LabelledAction {
  isSelected: boolean;
  role?: 'radio' | 'checkbox' | 'tab' | 'button';
  icon?: IconName | undefined;
  badge?: PillBadge | undefined;
  /** Takes its side padding from the free width of its row. */
  fill?: boolean;
}

export function Pill({
  label,
  onPress,
  isSelected,
  role = 'checkbox',
  icon,
  badge,
  fill = false,
}: PillProps) {
  const styles = useStyles(buildStyles);
  const color = isSelected ? 'onPrimary' : 'muted';
  const hasBadge = badge !== undefined && badge.count > 0;
  const state =
    role === 'tab' || role === 'button'
      ? { 'aria-selected': isSelected }
      : { 'aria-checked': isSelected };
  return (
    <Touchable
      {...state}
      role={role}
      aria-label={hasBadge ? `${label}, ${badge.label}` : label}
      onPress={onPress}
      style={[styles.target, role === 'tab' && styles.tab, fill && styles.fill]}
    >
      <Row
        gap="xs"
        justify="center"
        style={[
          styles.pill,
          fill && styles.fillPill,
          isSelected && styles.selected,
        ]}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={role === 'tab' ? 1 : undefined}
        >
          {label}
        </AppText>
        {hasBadge && (
          <View style={styles.badge}>
            <AppText variant="small" color="onAccent" align="center">
              {badge.count}
            </AppText>
          </View>
        )}
      </Row>
    </Touchable>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    target: {
      minHeight: MIN_TOUCH_SIZE,
      minWidth: MIN_TOUCH_SIZE,
      flexShrink: 1,
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    // A long name leaves the next tab in view.
    tab: { maxWidth: 220, flexShrink: 0 },
    badge: {
      minWidth: 18,
      marginLeft: 2,
      marginRight: -SPACING.xs,
      paddingHorizontal: SPACING.xs,
      paddingVertical: 1.5,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.accent,
    },
    pill: {
      paddingHorizontal: SPACING.md,
      paddingVertical: 7,
      borderRadius: RADIUS.hero,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    fill: { flexGrow: 1 },
    fillPill: { paddingHorizontal: SPACING.sm },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
