import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import {
  listConvertedUnits,
  type RecipeDraft,
} from '@/domain/recipes/recipeDraft';
import { useFormatter } from '@/hooks/useFormatter';

interface ImportNoticeProps {
  draft: RecipeDraft;
}

export function ImportNotice({ draft }: ImportNoticeProps) {
  const { t } = useTranslation();
  const { getUnitSymbol } = useFormatter();
  const conversionNotes = listConvertedUnits(draft).map(printedUnit =>
    t('recipes.review.converted', {
      printedUnit: t(`recipes.review.units.${printedUnit}`),
      unit: getUnitSymbol('doseRate'),
    })
  );
  return (
    <Notice
      tone="blue"
      icon="sparkles-outline"
      message={[t('recipes.review.message'), ...conversionNotes].join('\n')}
    />
  );
}
