import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';

interface ControlledTextFieldProps<
  Input extends FieldValues,
  Output,
> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  /** The schema's limit. Longer text is reported, not cut off, so pasted text is never lost. */
  characterLimit: number;
}

export function ControlledTextField<Input extends FieldValues, Output>({
  control,
  name,
  characterLimit,
  ...fieldProps
}: ControlledTextFieldProps<Input, Output>) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const message =
    error?.message === 'tooLong'
      ? t('errors.fields.tooLong', { max: formatNumber(characterLimit) })
      : t('errors.fields.required');

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && message}
    />
  );
}
