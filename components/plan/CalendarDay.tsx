import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';
import {
  AppText,
  Icon,
  Row,
  Touchable,
  type IconChipProps,
} from '@/components/ui';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { CalendarMark } from '@/domain/calendar';
import type { LocalDate } from '@/domain/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/metrics';

export const MARK_APPEARANCE: Record<CalendarMark, IconChipProps> = {
  water: { icon: 'water', tone: 'blue' },
  check: { icon: 'eye', tone: 'green' },
  train: { icon: 'cut', tone: 'violet' },
  stage: { icon: 'flag', tone: 'amber' },
  custom: { icon: 'bookmark', tone: 'primary' },
};

interface CalendarState {
  today: LocalDate;
  /** Holds only the days of the grow. */
  marksByDate: Map<LocalDate, CalendarMark[]>;
  onSelectDate: (date: LocalDate) => void;
}

/** The calendar library passes a day only its date; this carries the rest. */
export const CalendarContext = createContext<CalendarState | null>(null);

interface CalendarDayProps {
  date?: DateData;
}

export function CalendarDay({ date: dateData }: CalendarDayProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatter();
  const calendar = use(CalendarContext);
  if (!calendar || !dateData) return null;

  const date = dateData.dateString;
  const marks = calendar.marksByDate.get(date) ?? [];
  const isToday = date === calendar.today;
  return (
    <Touchable
      aria-label={joinDetails(
        formatDate(date, 'long'),
        ...marks.map(mark => t(`plan.marks.${mark}`))
      )}
      isDisabled={!calendar.marksByDate.has(date)}
      onPress={() => calendar.onSelectDate(date)}
      style={[
        styles.day,
        isToday && {
          backgroundColor: colors.primaryTint,
          borderColor: colors.primary,
        },
      ]}
    >
      <AppText variant={isToday ? 'bodyStrong' : 'body'}>
        {formatDate(date, 'dayOfMonth')}
      </AppText>
      <Row wrap justify="center">
        {marks.map(mark => (
          <Icon
            key={mark}
            name={MARK_APPEARANCE[mark].icon}
            color={MARK_APPEARANCE[mark].tone}
            size={11}
          />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
