import { useFormContext, type Control } from 'react-hook-form';
import type {
  EntryFormInput,
  EntryFormValues,
} from '@/domain/journal/entryForm';

export function useEntryFormControl(): Control<
  EntryFormInput,
  unknown,
  EntryFormValues
> {
  return useFormContext<EntryFormInput, unknown, EntryFormValues>().control;
}
