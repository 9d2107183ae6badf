import { useTranslation } from 'react-i18next';
import { Notice, QueryView, ScrollBody } from '@/components/ui';
import type { GrowReport } from '@/domain/harvest/growReport';
import { isGrowFinished } from '@/domain/plan/progress';
import { useGrowReport } from '@/hooks/harvest/useHarvestQueries';
import { useToday } from '@/hooks/useToday';
import { CostCard } from './CostCard';
import { FigureTiles } from './FigureTiles';
import { NutrientCard } from './NutrientCard';
import { PotYieldCard } from './PotYieldCard';
import { ReadingScoreCard } from './ReadingScoreCard';
import { ReportActions } from './ReportActions';
import { ReportHero } from './ReportHero';
import { ReportPhotos } from './ReportPhotos';
import { StageDaysCard } from './StageDaysCard';

interface ReportContentProps {
  report: GrowReport;
}

function ReportContent({ report }: ReportContentProps) {
  const { t } = useTranslation();
  const { state, figures } = report;
  const [firstPhoto, lastPhoto] = report.photos;
  const isFinished = isGrowFinished(state.grow, useToday());
  return (
    <>
      <ScrollBody>
        <ReportHero report={report} />
        {!isFinished && (
          <Notice tone="primary" message={t('harvest.report.running')} />
        )}
        <FigureTiles growId={state.grow.id} figures={figures} />
        <ReportPhotos
          title={t('harvest.report.photos')}
          photos={[firstPhoto, lastPhoto]}
        />
        <PotYieldCard growId={state.grow.id} potYields={report.potYields} />
        <StageDaysCard daysByStage={report.daysByStage} />
        <ReadingScoreCard
          onTargetPct={figures.onTargetPct}
          scores={report.readingScores}
        />
        <NutrientCard mlByProduct={report.nutrientMlByProduct} />
        <CostCard growId={state.grow.id} figures={figures} />
      </ScrollBody>
      <ReportActions state={state} isPrimary={figures.dryWeightG !== null} />
    </>
  );
}

interface ReportSectionProps {
  growId: string;
}

export function ReportSection({ growId }: ReportSectionProps) {
  return (
    <QueryView query={useGrowReport(growId)}>
      {report => <ReportContent report={report} />}
    </QueryView>
  );
}
