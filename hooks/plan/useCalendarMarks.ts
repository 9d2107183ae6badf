import { useMemo } from 'react';
import { listWateredDates } from '@/database/plan/watering.repository';
import { getMonthStart, listDates, type LocalDate } from '@/domain/localDate';
import { buildCalendarMarks, type CalendarMark } from '@/domain/plan/calendar';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useLocalQuery } from '../useLocalQuery';
import { useToday } from '../useToday';

export function useCalendarMarks(
  state: GrowState,
  monthStart: LocalDate
): Map<LocalDate, CalendarMark[]> {
  const today = useToday();
  const growId = state.grow.id;
  const nextMonthStart = getMonthStart(monthStart, 1);
  const { data: wateredDates } = useLocalQuery(
    ['wateredDates', growId, monthStart],
    database => listWateredDates(database, growId, monthStart, nextMonthStart)
  );
  return useMemo(
    () =>
      buildCalendarMarks(
        state,
        listDates(monthStart, nextMonthStart),
        wateredDates ?? [],
        today
      ),
    [state, monthStart, nextMonthStart, wateredDates, today]
  );
}
