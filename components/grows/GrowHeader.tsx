import { ChatButton } from '@/components/chat/ChatButton';
import { ScreenHeader } from '@/components/ui';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useGrowLabels } from '@/hooks/grows/useGrowLabels';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { joinDetails } from '@/locales/formatter';
import { GrowMenu } from './GrowMenu';

interface GrowHeaderProps {
  state: GrowState;
}

export function GrowHeader({ state }: GrowHeaderProps) {
  const labels = useGrowLabels(state.grow, useDayPlan(state));
  return (
    <ScreenHeader
      title={state.grow.name}
      subtitle={joinDetails(labels.day, labels.stage)}
    >
      <ChatButton growId={state.grow.id} />
      <GrowMenu state={state} />
    </ScreenHeader>
  );
}
