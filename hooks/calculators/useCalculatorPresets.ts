import type { UseQueryResult } from '@tanstack/react-query';
import {
  listGrowStates,
  type GrowFilter,
} from '@/database/grows/growState.repository';
import {
  findGrowCosts,
  listHarvestWeights,
} from '@/database/harvest/harvest.repository';
import { findLatestClimate } from '@/database/journal/reading.repository';
import {
  readGrowValues,
  readHarvestValues,
  type GrowValues,
} from '@/domain/calculators/growValues';
import type { Grow } from '@/domain/grows/grow';
import { addDays } from '@/domain/localDate';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

const MAX_READING_AGE_DAYS = 3;

export interface CalculatorPreset {
  grow: Grow;
  values: GrowValues;
}

/** The calculator values of each grow that matches one of `filters`. */
export function useCalculatorPresets(
  filters: GrowFilter[]
): UseQueryResult<CalculatorPreset[]> {
  const today = useToday();
  const sinceDate = addDays(today, -MAX_READING_AGE_DAYS);
  return useLocalQuery(['calculatorPresets', filters, today], database =>
    filters
      .flatMap(filter => listGrowStates(database, filter, today))
      .map(state => {
        const reading = findLatestClimate(
          database,
          state.grow.id,
          sinceDate,
          today
        );
        return {
          grow: state.grow,
          values: {
            ...readGrowValues(state, reading, today),
            ...readHarvestValues(
              state,
              listHarvestWeights(database, state.grow.id),
              findGrowCosts(database, state.grow.id),
              today
            ),
          },
        };
      })
  );
}
