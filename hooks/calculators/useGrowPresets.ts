import type { UseQueryResult } from '@tanstack/react-query';
import { listGrowStates } from '@/database/growState.repository';
import { findLatestClimate } from '@/database/reading.repository';
import {
  readGrowValues,
  type GrowValues,
} from '@/domain/calculators/growValues';
import type { Grow } from '@/domain/grow';
import { addDays } from '@/domain/localDate';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

const MAX_READING_AGE_DAYS = 3;

export interface GrowPreset {
  grow: Grow;
  values: GrowValues;
}

/** The calculator values of each active grow. */
export function useGrowPresets(): UseQueryResult<GrowPreset[]> {
  const today = useToday();
  const sinceDate = addDays(today, -MAX_READING_AGE_DAYS);
  return useLocalQuery(['growPresets', today], database =>
    listGrowStates(database, 'active', today).map(state => {
      const reading = findLatestClimate(
        database,
        state.grow.id,
        sinceDate,
        today
      );
      return {
        grow: state.grow,
        values: readGrowValues(state, reading, today),
      };
    })
  );
}
