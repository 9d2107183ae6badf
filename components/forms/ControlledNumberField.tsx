import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField, type NumberFieldProps } from '@/components/ui';
import type { NumberInput } from '@/domain/numberInput';

interface ControlledNumberFieldProps<
  Input extends FieldValues,
  Output,
> extends Omit<NumberFieldProps, 'value' | 'onChange'> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, NumberInput>;
}

/** `rule` must be the one that the form's schema uses for `name`. */
export function ControlledNumberField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlledNumberFieldProps<Input, Output>) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <NumberField
      {...fieldProps}
      ref={ref}
      value={value}
      onChange={onChange}
      onBlur={onBlur}
      isValidationDeferred={!error}
      error={
        error?.message === 'required'
          ? t('errors.fields.required')
          : fieldProps.error
      }
    />
  );
}
