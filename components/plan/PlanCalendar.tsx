import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Icon, Row } from '@/components/ui';
import { CALENDAR_MARKS, listMonthWeeks } from '@/domain/calendar';
import type { GrowState } from '@/domain/dayPlan';
import {
  getEarlierDate,
  getLaterDate,
  getMonthStart,
  type LocalDate,
} from '@/domain/localDate';
import { resolveStagePlan } from '@/domain/progress';
import { useCalendarMarks } from '@/hooks/plan/useCalendarMarks';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme/metrics';
import { CalendarDay, MARK_APPEARANCE } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

interface PlanCalendarProps {
  state: GrowState;
  onSelectDate: (date: LocalDate) => void;
}

export function PlanCalendar({ state, onSelectDate }: PlanCalendarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { germination: startDate, finished: endDate } = resolveStagePlan(
    state.grow,
    today
  );
  const [monthStart, setMonthStart] = useState(() =>
    getMonthStart(getEarlierDate(getLaterDate(today, startDate), endDate))
  );
  const marksByDate = useCalendarMarks(state, monthStart);

  return (
    <Card gap="none" style={styles.card}>
      <CalendarHeader monthStart={monthStart} onChangeMonth={setMonthStart} />
      {listMonthWeeks(monthStart).map((week, weekIndex) => (
        <Row key={weekIndex} align="flex-start" style={styles.week}>
          {week.map((date, weekdayIndex) => (
            <Column key={weekdayIndex} fill>
              {date && (
                <CalendarDay
                  date={date}
                  marks={marksByDate.get(date)}
                  isToday={date === today}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
      <Row wrap justify="center" style={styles.legend}>
        {CALENDAR_MARKS.map(mark => (
          <Row key={mark} gap="xs">
            <Icon
              name={MARK_APPEARANCE[mark].icon}
              color={MARK_APPEARANCE[mark].tone}
              size={12}
            />
            <AppText variant="small" color="muted">
              {t(`plan.marks.${mark}`)}
            </AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.xs },
  week: { marginVertical: 1 },
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs, paddingTop: SPACING.sm },
});
