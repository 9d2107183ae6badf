import { useController, useFormContext, type Control } from 'react-hook-form';
import type { GrowFormInput, GrowFormValues } from '@/domain/grows/growForm';

export function useGrowFormControl(): Control<
  GrowFormInput,
  unknown,
  GrowFormValues
> {
  return useFormContext<GrowFormInput, unknown, GrowFormValues>().control;
}

/** One field of the grow editor, in the shape of `useState`. */
export function useGrowFormField<Name extends keyof GrowFormInput>(
  name: Name
): [GrowFormInput[Name], (value: GrowFormInput[Name]) => void] {
  const { field } = useController({ name });
  return [field.value, field.onChange];
}
