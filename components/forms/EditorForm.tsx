import type { PropsWithChildren } from 'react';
import {
  FormProvider,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppButton, FormBody } from '@/components/ui';

interface EditorFormProps<
  Input extends FieldValues,
  Values,
> extends PropsWithChildren {
  form: UseFormReturn<Input, unknown, Values>;
  saveLabel: string;
  isSaved: boolean;
  onSave: (values: Values) => void;
}

/** Provides `form` to the fields in `children`, above a Save button. */
export function EditorForm<Input extends FieldValues, Values>({
  form,
  saveLabel,
  isSaved,
  onSave,
  children,
}: EditorFormProps<Input, Values>) {
  return (
    <FormProvider {...form}>
      <FormBody
        footer={
          <WriteGuard>
            <AppButton
              label={saveLabel}
              isDisabled={isSaved}
              onPress={form.handleSubmit(onSave)}
            />
          </WriteGuard>
        }
      >
        {children}
      </FormBody>
    </FormProvider>
  );
}
