import { useMemo } from 'react';
import type { LocalDate } from '@/domain/localDate';
import {
  buildDayPlan,
  type DayPlan,
  type GrowState,
} from '@/domain/plan/dayPlan';
import { useToday } from '../useToday';

/** The plan of `date`, which defaults to today. */
export function useDayPlan(state: GrowState, date?: LocalDate): DayPlan {
  const today = useToday();
  return useMemo(
    () => buildDayPlan(state, date ?? today, today),
    [state, date, today]
  );
}
