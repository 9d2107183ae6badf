import { useTranslation } from 'react-i18next';
import type { Grow } from '@/domain/grows/grow';
import { addDays, countDaysBetween, type LocalDate } from '@/domain/localDate';
import type { DateStyle } from '@/locales/formatter';
import { useFormatter } from '../useFormatter';
import { useToday } from '../useToday';

/** Older dates include their year. */
const MAX_DAYS_WITHOUT_YEAR = 300;

interface DayLabels {
  /** "Today", "Yesterday", or the date in `style`. */
  formatDay: (date: LocalDate, style: DateStyle) => string;
  /** "Day 27", or null before the grow's start. */
  formatGrowDay: (grow: Grow, date: LocalDate) => string | null;
}

export function useDayLabels(): DayLabels {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  return {
    formatDay(date, style) {
      if (date === today) return t('common.today');
      if (date === addDays(today, -1)) return t('journal.yesterday');
      return formatDate(
        date,
        countDaysBetween(date, today) > MAX_DAYS_WITHOUT_YEAR ? 'full' : style
      );
    },
    formatGrowDay(grow, date) {
      const day = countDaysBetween(grow.stagePlan.germination, date) + 1;
      return day > 0 ? t('common.dayNumber', { day }) : null;
    },
  };
}
