import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ControlledNumberField } from '@/components/forms/ControlledNumberField';
import { READING_RULES, type ReadingField } from '@/domain/journal/entryForm';
import { parseNumberInput } from '@/domain/numberInput';
import { getRangeStatus, type Range } from '@/domain/range';
import { useEntryFormControl } from '@/hooks/journal/useEntryFormControl';
import { useFormatter } from '@/hooks/useFormatter';
import { useUnitPreferences } from '@/hooks/useUnitPreferences';

interface ReadingInputProps {
  name: ReadingField;
  /** A value outside it shows amber and can still be saved. */
  target?: Range | null | undefined;
}

/** Goes inside a `Row`. */
export function ReadingInput({ name, target }: ReadingInputProps) {
  const { t } = useTranslation();
  const { formatValue } = useFormatter();
  const control = useEntryFormControl();
  const rule = READING_RULES[name];
  const { value } = parseNumberInput(
    useWatch({ control, name }),
    rule,
    useUnitPreferences()
  );
  const range = target ? formatValue(target, rule.quantity) : '';
  const status =
    target && value !== null ? getRangeStatus(value, target) : 'inRange';

  return (
    <ControlledNumberField
      fill
      control={control}
      name={name}
      rule={rule}
      label={t(`journal.editor.fields.${name}`)}
      hint={target ? t('journal.editor.target', { range }) : undefined}
      warning={
        status === 'inRange'
          ? undefined
          : t(`journal.editor.warnings.${status}`, { range })
      }
    />
  );
}
