import type { UseQueryResult } from '@tanstack/react-query';
import { listActiveGrows } from '@/database/grows/growState.repository';
import type { Grow } from '@/domain/grows/grow';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

/** The active grows whose room can hold a lamp. */
export function useIndoorGrows(): UseQueryResult<Grow[]> {
  const today = useToday();
  return useLocalQuery(['indoorGrows', today], database =>
    listActiveGrows(database, today).filter(grow => grow.setting === 'indoor')
  );
}
