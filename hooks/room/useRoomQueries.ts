import type { UseQueryResult } from '@tanstack/react-query';
import { findGrowState } from '@/database/grows/growState.repository';
import type { GrowState } from '@/domain/plan/dayPlan';
import type { PotState } from '@/domain/plan/watering';
import type { Lamp } from '@/domain/room/room';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

export interface PotDetail {
  pot: PotState;
  /** The grow with only this pot, so that its day plan is the pot's own. */
  state: GrowState;
}

/** The data is null when the grow has no pot with `potId`. */
export function usePotDetail(
  growId: string,
  potId: string
): UseQueryResult<PotDetail | null> {
  const today = useToday();
  return useLocalQuery(['potDetail', growId, potId, today], database => {
    const state = findGrowState(database, growId, today);
    const pot = state?.pots.find(({ id }) => id === potId);
    return state && pot ? { pot, state: { ...state, pots: [pot] } } : null;
  });
}

export interface LampDetail {
  lamp: Lamp;
  state: GrowState;
}

/** The data is null when the grow has no lamp with `lampId`. */
export function useLampDetail(
  growId: string,
  lampId: string
): UseQueryResult<LampDetail | null> {
  const today = useToday();
  return useLocalQuery(['lampDetail', growId, lampId, today], database => {
    const state = findGrowState(database, growId, today);
    const lamp = state?.lamps.find(({ id }) => id === lampId);
    return state && lamp ? { lamp, state } : null;
  });
}
