import type { UseQueryResult } from '@tanstack/react-query';
import {
  listGrowSummaries,
  type GrowSummary,
} from '@/database/grows/grow.repository';
import { findGrowState } from '@/database/grows/growState.repository';
import { findGrowReport } from '@/database/harvest/growReport.repository';
import {
  findGrowCosts,
  findLatestPricePerKwh,
  listHarvestWeights,
} from '@/database/harvest/harvest.repository';
import type { GrowReport } from '@/domain/harvest/growReport';
import type { GrowCosts, HarvestWeight } from '@/domain/harvest/harvest';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useFocusedLocalQuery, useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

export interface HarvestDetail {
  state: GrowState;
  weights: HarvestWeight[];
  /** Until costs are saved, a grow with lamps starts from the latest price of another grow. */
  costs: GrowCosts;
}

export function useHarvestDetail(
  growId: string
): UseQueryResult<HarvestDetail | null> {
  const today = useToday();
  return useLocalQuery(['harvestDetail', growId, today], database => {
    const state = findGrowState(database, growId, today);
    if (!state) return null;
    return {
      state,
      weights: listHarvestWeights(database, growId),
      costs: findGrowCosts(database, growId) ?? {
        pricePerKwh:
          state.lamps.length > 0 ? findLatestPricePerKwh(database) : null,
        otherCost: null,
      },
    };
  });
}

export function useHarvestWeights(
  growId: string
): UseQueryResult<HarvestWeight[]> {
  return useLocalQuery(['harvestWeights', growId], database =>
    listHarvestWeights(database, growId)
  );
}

export function useGrowReport(
  growId: string
): UseQueryResult<GrowReport | null> {
  const today = useToday();
  return useFocusedLocalQuery(['growReport', growId, today], database =>
    findGrowReport(database, growId, today)
  );
}

/** The data is null when one of the grows does not exist. */
export function useGrowReports(
  growIds: string[]
): UseQueryResult<GrowReport[] | null> {
  const today = useToday();
  return useFocusedLocalQuery(['growReports', growIds, today], database => {
    const reports = growIds.map(id => findGrowReport(database, id, today));
    return reports.every(report => report !== null) ? reports : null;
  });
}

/** Newest first. */
export function useOtherGrows(
  excludedGrowIds: string[]
): UseQueryResult<GrowSummary[]> {
  return useLocalQuery(['otherGrows', excludedGrowIds], database =>
    listGrowSummaries(database)
      .filter(grow => !excludedGrowIds.includes(grow.id))
      .reverse()
  );
}
