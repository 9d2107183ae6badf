import { useTranslation } from 'react-i18next';
import { AppText, Column, Notice } from '@/components/ui';
import { groupStageWarnings, type Problem } from '@/domain/diagnosis';
import type { Region } from '@/domain/settings';
import { joinDetails } from '@/locales/formatter';
import { TreatmentRow } from './TreatmentRow';

const TEXT_FIELDS = ['howToConfirm', 'firstAction'] as const;

interface ProblemDetailsProps {
  problem: Problem;
  region: Region;
}

export function ProblemDetails({ problem, region }: ProblemDetailsProps) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {TEXT_FIELDS.filter(field => problem[field]).map(field => (
        <Column key={field} gap="xs">
          <AppText variant="overline" color="muted">
            {t(`ai.diagnosis.${field}`)}
          </AppText>
          <AppText selectable>{problem[field]}</AppText>
        </Column>
      ))}
      {problem.treatments.length > 0 && (
        <Column gap="sm">
          <AppText variant="overline" color="muted">
            {joinDetails(
              t('ai.diagnosis.treatments'),
              t(`settings.region.labels.${region}`)
            )}
          </AppText>
          {problem.treatments.map((treatment, index) => (
            <TreatmentRow key={index} treatment={treatment} />
          ))}
          {groupStageWarnings(problem.treatments).map(
            ({ warning, treatmentNames }) => (
              <Notice
                key={warning}
                title={joinDetails(...treatmentNames)}
                message={t(`ai.diagnosis.warnings.${warning}`)}
              />
            )
          )}
        </Column>
      )}
    </Column>
  );
}
