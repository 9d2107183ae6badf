import { ScrollBody } from '@/components/ui';
import type { GrowState } from '@/domain/plan/dayPlan';
import { DayCard } from './DayCard';

interface TodaySectionProps {
  state: GrowState;
}

export function TodaySection({ state }: TodaySectionProps) {
  return (
    <ScrollBody>
      <DayCard state={state} />
    </ScrollBody>
  );
}
