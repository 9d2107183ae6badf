import { useTranslation } from 'react-i18next';
import type { DiagnosisDetails } from '@/database/ai/diagnosis.repository';
import type { Problem } from '@/domain/ai/diagnosis';
import { joinDetails } from '@/locales/formatter';
import { useFormatter } from '../useFormatter';

interface DiagnosisLabels {
  /** "Powdery mildew", or "Looks healthy". */
  headline: string;
  /** "Pot B", or null for the whole grow. */
  potName: string | null;
  /** "Cabinet · Pot B" */
  subject: string;
  /** "Flowering, week 5" */
  stageWeek: string;
  journalNote: string;
  formatConfidence: (problem: Problem) => string;
}

export function useDiagnosisLabels({
  result,
  growName,
  potLabel,
  stage,
  week,
}: DiagnosisDetails): DiagnosisLabels {
  const { t } = useTranslation();
  const { formatPotName, formatQuantity } = useFormatter();
  const formatConfidence = ({ confidence }: Problem) =>
    formatQuantity(confidence * 100, 'percent');
  const [problem] = result.problems;
  const potName = potLabel === null ? null : formatPotName({ label: potLabel });

  return {
    headline:
      problem?.name ??
      t(
        `ai.diagnosis.outcomes.${result.outcome === 'healthy' ? 'healthy' : 'cannot_tell'}`
      ),
    potName,
    subject: joinDetails(growName, potName),
    stageWeek: t('ai.stageWeek', { stage: t(`common.stages.${stage}`), week }),
    journalNote: problem
      ? t('ai.diagnosis.noteProblem', {
          problem: problem.name,
          confidence: formatConfidence(problem),
          howToConfirm: problem.howToConfirm,
          firstAction: problem.firstAction,
        })
      : t('ai.diagnosis.noteSummary', { summary: result.summary }),
    formatConfidence,
  };
}
