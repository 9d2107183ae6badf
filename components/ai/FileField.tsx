import { StyleSheet } from 'react-native';
import {
  AppText,
  FieldFrame,
  IconChip,
  Touchable,
  type IconName,
} from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

export const FILE_FIELD_HEIGHT = 190;

export interface FileFieldProps {
  icon: IconName;
  label: string;
  hint: string;
  error: string | undefined;
  onPress: () => void;
}

/** A large target that opens a picker. */
export function FileField({
  icon,
  label,
  hint,
  error,
  onPress,
}: FileFieldProps) {
  const styles = useStyles(buildStyles);
  return (
    <FieldFrame isLabelHidden label={label} error={error}>
      <Touchable
        aria-label={label}
        accessibilityHint={hint}
        onPress={onPress}
        style={[styles.target, !!error && styles.error]}
      >
        <IconChip icon={icon} tone="primary" size={52} />
        <AppText variant="bodyStrong" align="center" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {hint}
        </AppText>
      </Touchable>
    </FieldFrame>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    target: {
      alignItems: 'center',
      justifyContent: 'center',
      minHeight: FILE_FIELD_HEIGHT,
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    error: { borderColor: colors.red },
    label: { marginTop: SPACING.sm },
  });
