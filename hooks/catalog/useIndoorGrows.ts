import type { UseQueryResult } from '@tanstack/react-query';
import { listGrowStates } from '@/database/growState.repository';
import type { Grow } from '@/domain/grow';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

/** The active grows whose room can hold a lamp. */
export function useIndoorGrows(): UseQueryResult<Grow[]> {
  const today = useToday();
  return useLocalQuery(['indoorGrows', today], database =>
    listGrowStates(database, 'active', today)
      .map(({ grow }) => grow)
      .filter(grow => grow.setting === 'indoor')
  );
}
