import type { UseQueryResult } from '@tanstack/react-query';
import {
  findGrowState,
  groupGrowIds,
  listActiveGrows,
  listGrowStates,
  type GrowFilter,
} from '@/database/grows/growState.repository';
import type { Grow } from '@/domain/grows/grow';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

export function useGrowIds(): UseQueryResult<Record<GrowFilter, string[]>> {
  const today = useToday();
  return useLocalQuery(['growIds', today], database =>
    groupGrowIds(database, today)
  );
}

export function useGrowStates(filter: GrowFilter): UseQueryResult<GrowState[]> {
  const today = useToday();
  return useLocalQuery(['growStates', filter, today], database =>
    listGrowStates(database, filter, today)
  );
}

/** The data is null when no grow has `growId`. */
export function useGrowState(growId: string): UseQueryResult<GrowState | null> {
  const today = useToday();
  return useLocalQuery(['growState', growId, today], database =>
    findGrowState(database, growId, today)
  );
}

export function useActiveGrows(): UseQueryResult<Grow[]> {
  const today = useToday();
  return useLocalQuery(['activeGrows', today], database =>
    listActiveGrows(database, today)
  );
}
