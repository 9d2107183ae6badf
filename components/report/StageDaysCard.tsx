import { useTranslation } from 'react-i18next';
import { Card, SectionHeader } from '@/components/ui';
import type { GrowReport } from '@/domain/harvest/growReport';
import { ACTIVE_STAGES } from '@/domain/stage';
import { STAGE_TONES } from '@/theme/stageTones';
import { BarRow } from './BarRow';

interface StageDaysCardProps {
  daysByStage: GrowReport['daysByStage'];
}

export function StageDaysCard({ daysByStage }: StageDaysCardProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('harvest.report.stageDays')} />
      <Card>
        {ACTIVE_STAGES.map(stage => (
          <BarRow
            key={stage}
            label={t(`common.stages.${stage}`)}
            value={daysByStage.get(stage) ?? null}
            maxValue={Math.max(...daysByStage.values())}
            color={STAGE_TONES[stage]}
            formatValue={count => t('common.dayCount', { count })}
            missingLabel={t('harvest.report.notReached')}
          />
        ))}
      </Card>
    </>
  );
}
