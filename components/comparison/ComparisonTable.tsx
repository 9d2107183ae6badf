import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportPhotos } from '@/components/report/ReportPhotos';
import { ListCard, Notice, ScrollBody, SectionHeader } from '@/components/ui';
import {
  FIGURE_QUANTITIES,
  isPartlyWeighed,
  type GrowReport,
} from '@/domain/harvest/growReport';
import { isGrowFinished } from '@/domain/plan/progress';
import { ACTIVE_STAGES } from '@/domain/stage';
import { useFigureLabel } from '@/hooks/harvest/useFigureLabel';
import { useToday } from '@/hooks/useToday';
import { ComparisonBarRow } from './ComparisonBarRow';
import { SetupComparison } from './SetupComparison';

const FIGURE_GROUPS = [
  {
    group: 'yield',
    names: ['dryWeightG', 'dryWeightPerPotG', 'gramsPerWatt', 'wetWeightG'],
  },
  { group: 'costs', names: ['costPerGram', 'energyCost', 'otherCost'] },
  { group: 'care', names: ['onTargetPct', 'waterL', 'lampWatts', 'energyKwh'] },
] as const;

interface ComparisonTableProps {
  reports: GrowReport[];
}

export function ComparisonTable({ reports }: ComparisonTableProps) {
  const { t } = useTranslation();
  const today = useToday();
  const getFigureLabel = useFigureLabel();
  const products = new Set(
    reports.flatMap(report => [...report.nutrientMlByProduct.keys()])
  );

  function renderCaveat(report: GrowReport) {
    const { grow } = report.state;
    const isActive = !isGrowFinished(grow, today);
    if (!isActive && !isPartlyWeighed(report)) return null;
    return (
      <Notice
        key={grow.id}
        tone="primary"
        message={t(
          `harvest.comparison.${isActive ? 'running' : 'partlyWeighed'}`,
          { name: grow.name }
        )}
      />
    );
  }

  return (
    <ScrollBody>
      {reports.map(renderCaveat)}
      {FIGURE_GROUPS.map(({ group, names }) => (
        <Fragment key={group}>
          <SectionHeader title={t(`harvest.comparison.groups.${group}`)} />
          <ListCard>
            {names.map(name => (
              <ComparisonBarRow
                key={name}
                label={getFigureLabel(name)}
                reports={reports}
                quantity={FIGURE_QUANTITIES[name]}
                getValue={report => report.figures[name]}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      <SectionHeader title={t('harvest.report.stageDays')} />
      <ListCard>
        {ACTIVE_STAGES.map(stage => (
          <ComparisonBarRow
            key={stage}
            label={t(`common.stages.${stage}`)}
            reports={reports}
            quantity="count"
            getValue={report => report.daysByStage.get(stage) ?? null}
          />
        ))}
      </ListCard>
      <SetupComparison reports={reports} />
      <ReportPhotos
        title={t('harvest.comparison.lastPhoto')}
        photos={reports.map(report => report.photos.at(-1))}
      />
      {products.size > 0 && (
        <>
          <SectionHeader title={t('harvest.report.nutrients')} />
          <ListCard>
            {[...products].map(product => (
              <ComparisonBarRow
                key={product}
                label={product}
                reports={reports}
                quantity="millilitres"
                getValue={report =>
                  report.nutrientMlByProduct.get(product) ?? null
                }
              />
            ))}
          </ListCard>
        </>
      )}
    </ScrollBody>
  );
}
