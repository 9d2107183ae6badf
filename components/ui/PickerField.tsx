import { StyleSheet } from 'react-native';
import { useStyles } from '@/contexts/AppThemeContext';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { buildFieldStyles, FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  value: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a sheet or picker. */
export function PickerField({
  value,
  placeholder,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: PickerFieldProps) {
  const fieldStyles = useStyles(buildFieldStyles);
  const text = value ?? placeholder ?? '';
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[
          fieldStyles.box,
          !!fieldProps.warning && fieldStyles.warning,
          !!fieldProps.error && fieldStyles.error,
        ]}
      >
        <AppText
          color={value === undefined ? 'muted' : 'text'}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon name={icon} size={18} color="muted" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, fontSize: 16, paddingVertical: SPACING.sm },
});
