import { useTranslation } from 'react-i18next';
import { AppText, Column, Notice } from '@/components/ui';
import type { DiagnosisDetails } from '@/database/ai/diagnosis.repository';
import { groupStageWarnings, type Problem } from '@/domain/ai/diagnosis';
import { useDiagnosisLabels } from '@/hooks/ai/useDiagnosisLabels';
import { joinDetails } from '@/locales/formatter';
import { TreatmentRow } from './TreatmentRow';

const TEXT_FIELDS = ['howToConfirm', 'firstAction'] as const;

interface ProblemDetailsProps {
  problem: Problem;
  diagnosis: DiagnosisDetails;
}

export function ProblemDetails({ problem, diagnosis }: ProblemDetailsProps) {
  const { t } = useTranslation();
  const { stageWeek } = useDiagnosisLabels(diagnosis);
  const warnings = groupStageWarnings(problem.treatments).map(
    ({ warning, treatmentNames }) =>
      t(`ai.diagnosis.warnings.${warning}`, {
        treatments: treatmentNames.join(', '),
      })
  );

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
              t(`settings.region.labels.${diagnosis.region}`)
            )}
          </AppText>
          {problem.treatments.map((treatment, index) => (
            <TreatmentRow key={index} treatment={treatment} />
          ))}
          {warnings.length > 0 && (
            <Notice title={stageWeek} message={warnings.join('\n')} />
          )}
        </Column>
      )}
    </Column>
  );
}
