import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Icon, Row, StatusChip } from '@/components/ui';
import {
  getEarlierDate,
  getLaterDate,
  getMonthStart,
  type LocalDate,
} from '@/domain/localDate';
import { CALENDAR_MARKS, listMonthWeeks } from '@/domain/plan/calendar';
import type { GrowState } from '@/domain/plan/dayPlan';
import { getStageAtDate, resolveStagePlan } from '@/domain/plan/progress';
import { useCalendarMarks } from '@/hooks/plan/useCalendarMarks';
import { useToday } from '@/hooks/useToday';
import { SPACING } from '@/theme/metrics';
import { STAGE_TONES } from '@/theme/stageTones';
import { CalendarDay, MARK_APPEARANCE } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';

interface PlanCalendarProps {
  state: GrowState;
  onSelectDate: (date: LocalDate) => void;
}

export function PlanCalendar({ state, onSelectDate }: PlanCalendarProps) {
  const { t } = useTranslation();
  const today = useToday();
  const stagePlan = resolveStagePlan(state.grow, today);
  const { germination: startDate, finished: endDate } = stagePlan;
  const [monthStart, setMonthStart] = useState(() =>
    getMonthStart(getEarlierDate(getLaterDate(today, startDate), endDate))
  );
  const marksByDate = useCalendarMarks(state, monthStart);
  const weeks = listMonthWeeks(monthStart).map(dates =>
    dates.map(date => ({
      date,
      stage:
        date && marksByDate.has(date) ? getStageAtDate(stagePlan, date) : null,
    }))
  );
  const monthStages = new Set(weeks.flat().flatMap(({ stage }) => stage ?? []));

  return (
    <Card gap="none" style={styles.card}>
      <CalendarHeader monthStart={monthStart} onChangeMonth={setMonthStart} />
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} align="flex-start">
          {week.map(({ date, stage }, weekdayIndex) => (
            <Column key={weekdayIndex} fill>
              {date && (
                <CalendarDay
                  date={date}
                  marks={marksByDate.get(date)}
                  band={
                    stage && {
                      tone: STAGE_TONES[stage],
                      isStart: week[weekdayIndex - 1]?.stage !== stage,
                      isEnd: week[weekdayIndex + 1]?.stage !== stage,
                    }
                  }
                  isToday={date === today}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
      <Row wrap gap="xs" justify="center" style={styles.stages}>
        {[...monthStages].map(stage => (
          <StatusChip
            key={stage}
            tone={STAGE_TONES[stage]}
            label={t(`common.stages.${stage}`)}
          />
        ))}
      </Row>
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
  stages: { paddingTop: SPACING.xs },
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs, paddingTop: SPACING.sm },
});
