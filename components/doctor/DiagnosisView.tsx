import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { WriteGuard } from '@/components/billing/WriteGuard';
import {
  AppIconButton,
  AppText,
  Card,
  CollapsibleCard,
  FooterBar,
  ScreenHeader,
  ScrollBody,
  SectionHeader,
} from '@/components/ui';
import type { DiagnosisDetails } from '@/database/ai/diagnosis.repository';
import { useDeleteDiagnosis } from '@/hooks/ai/useDiagnoses';
import { useDiagnosisLabels } from '@/hooks/ai/useDiagnosisLabels';
import { joinDetails } from '@/locales/formatter';
import { DiagnosisAction } from './DiagnosisAction';
import { DiagnosisHeadline } from './DiagnosisHeadline';
import { DiagnosisPhoto } from './DiagnosisPhoto';
import { PhotoTips } from './PhotoTips';
import { ProblemDetails } from './ProblemDetails';

interface DiagnosisViewProps {
  diagnosis: DiagnosisDetails;
}

export function DiagnosisView({ diagnosis }: DiagnosisViewProps) {
  const { t } = useTranslation();
  const labels = useDiagnosisLabels(diagnosis);
  const deleteDiagnosis = useDeleteDiagnosis(diagnosis);
  const { result } = diagnosis;
  const [likeliestProblem, ...otherProblems] = result.problems;
  const hasTreatment = result.problems.some(
    problem => problem.treatments.length > 0
  );

  return (
    <>
      <ScreenHeader
        title={t('ai.diagnosis.title')}
        subtitle={joinDetails(labels.subject, labels.stageWeek)}
      >
        <WriteGuard>
          <AppIconButton
            icon="trash-outline"
            label={t('ai.diagnosis.delete')}
            onPress={deleteDiagnosis}
          />
        </WriteGuard>
      </ScreenHeader>
      <SubscriptionBanner />
      <ScrollBody>
        <Card>
          <DiagnosisHeadline diagnosis={diagnosis} />
          <Divider bold />
          {result.summary ? (
            <AppText selectable>{result.summary}</AppText>
          ) : null}
          {likeliestProblem && (
            <ProblemDetails problem={likeliestProblem} diagnosis={diagnosis} />
          )}
        </Card>
        {otherProblems.map((problem, index) => (
          <CollapsibleCard
            key={index}
            title={problem.name}
            summary={labels.formatConfidence(problem)}
          >
            <ProblemDetails problem={problem} diagnosis={diagnosis} />
          </CollapsibleCard>
        ))}
        {result.outcome === 'healthy' && (
          <DiagnosisPhoto diagnosis={diagnosis} />
        )}
        {result.outcome === 'cannot_tell' && (
          <>
            <SectionHeader title={t('ai.doctor.tipsTitle')} />
            <PhotoTips />
          </>
        )}
        <AppText variant="caption" color="muted">
          {t('ai.diagnosis.disclaimer')}
        </AppText>
        {hasTreatment && (
          <AppText variant="caption" color="muted">
            {t('ai.diagnosis.badgeNote')}
          </AppText>
        )}
      </ScrollBody>
      <FooterBar>
        <DiagnosisAction diagnosis={diagnosis} />
      </FooterBar>
    </>
  );
}
