import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { AdviceKind } from '@/domain/advice/dismissal';
import type { Advice, PlanAdvice } from '@/domain/advice/rules';
import type { Grow } from '@/domain/grow';
import {
  applyAdvice,
  dismissAdvice,
  listGrowAdvice,
} from '@/services/advice.service';
import { useUndoableMutation, type LocalMutation } from '../useLocalMutation';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';
import { usePlanChangeText } from './useAdviceText';

export function useAdvice(growId: string): UseQueryResult<Advice[]> {
  const today = useToday();
  return useLocalQuery(['advice', growId, today], database =>
    listGrowAdvice(database, growId, today)
  );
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
