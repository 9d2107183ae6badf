import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { FileField } from '@/components/ai/FileField';
import { useAppScope } from '@/contexts/ScopeContext';
import type { PickedDocument } from '@/services/adapters/documentPicker';
import { PDF_MIME_TYPE } from '@/services/ai/recipeImport.service';

interface PdfFieldProps {
  value: PickedDocument | null;
  onChange: (pdf: PickedDocument) => void;
  isInvalid: boolean;
}

export function PdfField({ value, onChange, isInvalid }: PdfFieldProps) {
  const { t } = useTranslation();
  const { documentPicker } = useAppScope().adapters;
  const {
    mutate: pickPdf,
    isPending,
    isError,
  } = useMutation({
    mutationFn: () => documentPicker.pickDocument([PDF_MIME_TYPE]),
    onSuccess: pdf => pdf && onChange(pdf),
  });
  const validationError = isInvalid ? t('ai.import.pdfRequired') : undefined;

  return (
    <FileField
      icon={value ? 'document-text' : 'document-attach-outline'}
      label={value?.name ?? t('ai.import.addPdf')}
      hint={t(value ? 'ai.import.changePdf' : 'ai.import.pdfHint')}
      error={isError ? t('ai.import.pickFailed') : validationError}
      onPress={() => !isPending && pickPdf()}
    />
  );
}
