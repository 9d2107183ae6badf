import type { AdviceContext, AdviceReading } from '@/domain/advice/context';
import type { GrowState } from '@/domain/plan/dayPlan';
import { buildGrowState, buildPlanOfDay, getDateOfDay } from './builders';

/** A reading of pot A on `dayNumber`, in a batch of its own, with the pH range of soil. */
export function buildReading(
  dayNumber: number,
  value: number,
  fields: Partial<AdviceReading> = {}
): AdviceReading {
  return {
    potId: 'pot-A',
    batchId: `batch-${dayNumber}`,
    type: 'feed',
    date: getDateOfDay(dayNumber),
    ecIn: null,
    targets: {
      ph: { min: 6, max: 7, isTypical: true },
      ec: null,
      isEcAdded: false,
    },
    value,
    ...fields,
  };
}

interface ContextFields extends Partial<
  Omit<AdviceContext, 'state' | 'dayPlan' | 'readings'>
> {
  state?: Partial<GrowState>;
  readings?: Partial<AdviceContext['readings']>;
}

export function buildAdviceContext(
  dayNumber: number,
  { state, readings, ...fields }: ContextFields = {}
): AdviceContext {
  return {
    state: buildGrowState(state),
    dayPlan: buildPlanOfDay(dayNumber, state),
    readings: { ph: [], runoffEc: [], rh: [], heightCm: [], ...readings },
    waterings: [],
    postponements: [],
    inventoryItems: [],
    otherStates: [],
    ...fields,
  };
}
