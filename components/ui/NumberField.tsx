import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { parseDecimalInput } from '@/domain/decimalInput';
import {
  MICROSIEMENS_PER_MILLISIEMENS,
  parseNumberInput,
  type NumberInput,
  type NumberRule,
} from '@/domain/numberInput';
import { getUnit, roundRangeInward } from '@/domain/units';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';
import { FONTS } from '@/theme/typography';
import { AppText } from './AppText';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange'
> {
  rule: NumberRule;
  value: NumberInput;
  onChange: (text: string) => void;
  /** Replaces the quantity's symbol, for a unit that is a word, such as "days". */
  unitLabel?: string | undefined;
  /** Holds back the message for invalid input, for example until the field loses focus. */
  isValidationDeferred?: boolean;
}

/** iOS's decimal pad has no minus sign. */
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Shows `value` in the user's unit, and says why it breaks `rule` when it does. */
export function NumberField({
  rule,
  value,
  onChange,
  unitLabel,
  isValidationDeferred,
  error,
  ...fieldProps
}: NumberFieldProps) {
  const { t } = useTranslation();
  const preferences = useUnitPreferences();
  const {
    formatEditableValue,
    formatNumber,
    formatValue,
    formatQuantity,
    getFieldSymbol,
  } = useFormatter();
  const unit = getUnit(rule.quantity, preferences);
  const text =
    typeof value === 'number'
      ? formatEditableValue(value, rule.quantity)
      : (value ?? '');
  const unsignedKeyboard = rule.isInteger ? 'number-pad' : 'decimal-pad';

  function getValidationMessage(): string | undefined {
    const code = parseNumberInput(value, rule, preferences).error;
    if (code === null || isValidationDeferred) return undefined;
    if (code === 'ecInMicrosiemens') {
      const ec = (parseDecimalInput(text) ?? 0) / MICROSIEMENS_PER_MILLISIEMENS;
      return t('errors.fields.ecInMicrosiemens', {
        value: formatValue(ec, 'ec'),
      });
    }
    if (code !== 'outOfRange') return t(`errors.fields.${code}`);
    const { min, max } = roundRangeInward(rule, unit);
    if (rule.quantity === 'ph')
      return t('errors.fields.phOutOfRange', {
        min: formatNumber(min, unit.decimals),
        max: formatNumber(max, unit.decimals),
      });
    return t('errors.fields.outOfRange', {
      min: formatValue(min, rule.quantity),
      max: formatQuantity(max, rule.quantity),
    });
  }

  return (
    <TextField
      {...fieldProps}
      value={text}
      onChangeText={onChange}
      error={error ?? getValidationMessage()}
      keyboardType={rule.min < 0 ? SIGNED_KEYBOARD : unsignedKeyboard}
      // Android also selects on the next layout, which must not catch typed digits.
      selectTextOnFocus={typeof value === 'number'}
      style={styles.input}
      trailing={
        <AppText variant="label" color="muted" style={styles.unit}>
          {unitLabel ?? getFieldSymbol(rule.quantity)}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.semibold, fontSize: 17 },
  unit: { flexShrink: 0 },
});
