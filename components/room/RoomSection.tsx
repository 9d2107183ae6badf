import { ListCard, ScrollBody } from '@/components/ui';
import type { GrowState } from '@/domain/dayPlan';
import { estimatePotLight } from '@/domain/potLight';
import { listCurrentPots } from '@/domain/room';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { PotRow } from './PotRow';

interface RoomSectionProps {
  state: GrowState;
}

export function RoomSection({ state }: RoomSectionProps) {
  const { light } = useDayPlan(state);
  return (
    <ScrollBody>
      <ListCard>
        {listCurrentPots(state.pots).map(pot => (
          <PotRow
            key={pot.id}
            pot={pot}
            light={estimatePotLight(pot, state.lamps, light)}
          />
        ))}
      </ListCard>
    </ScrollBody>
  );
}
