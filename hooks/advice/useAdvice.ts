import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AdviceKind } from '@/domain/advice/dismissal';
import {
  listAdvice,
  type Advice,
  type PlanAdvice,
} from '@/domain/advice/rules';
import type { Grow } from '@/domain/grows/grow';
import type { DayPlan, GrowState } from '@/domain/plan/dayPlan';
import {
  applyAdvice,
  dismissAdvice,
  readAdviceHistory,
} from '@/services/advice/advice.service';
import { useGrowStates } from '../grows/useGrowQueries';
import { useInventoryItems } from '../inventory/useInventory';
import { useUndoableMutation, type LocalMutation } from '../useLocalMutation';
import { useFocusedLocalQuery } from '../useLocalQuery';
import { usePlanChangeText } from './usePlanChangeText';

interface AdviceResult {
  /** Empty while loading. */
  adviceList: Advice[];
  isError: boolean;
  refetch: () => void;
}

/** `dayPlan` must be today's. The inventory and grow queries are shared by all cards. */
export function useAdvice(state: GrowState, dayPlan: DayPlan): AdviceResult {
  const growId = state.grow.id;
  const potCount = state.pots.length;
  const { stage } = dayPlan.progress;
  const historyQuery = useFocusedLocalQuery(
    ['adviceHistory', growId, potCount, stage, dayPlan.date],
    database =>
      readAdviceHistory(database, growId, potCount, stage, dayPlan.date)
  );
  const inventoryQuery = useInventoryItems();
  const statesQuery = useGrowStates('active');
  const queries = [historyQuery, inventoryQuery, statesQuery];

  const history = historyQuery.data;
  const inventoryItems = inventoryQuery.data;
  const activeStates = statesQuery.data;
  const adviceList = useMemo(() => {
    if (!history || !inventoryItems || !activeStates) return [];
    const otherStates = activeStates.filter(({ grow }) => grow.id !== growId);
    return listAdvice(
      { ...history, state, dayPlan, inventoryItems, otherStates },
      history.dismissals
    );
  }, [history, inventoryItems, activeStates, growId, state, dayPlan]);

  return {
    adviceList,
    isError: queries.some(query => query.isError),
    refetch: () => queries.forEach(query => void query.refetch()),
  };
}

export function useApplyAdvice(grow: Grow): LocalMutation<PlanAdvice> {
  const getPlanChangeText = usePlanChangeText();
  return useUndoableMutation({
    write: (scope, advice: PlanAdvice) => applyAdvice(scope, grow, advice),
    getMessage: advice => getPlanChangeText(advice, 'applied'),
  });
}

export function useDismissAdvice(growId: string): LocalMutation<AdviceKind> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: (scope, kind: AdviceKind) => dismissAdvice(scope, growId, kind),
    getMessage: () => t('advice.dismissed'),
  });
}
