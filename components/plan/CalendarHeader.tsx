import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIconButton, AppText, Column, Row } from '@/components/ui';
import { getMonthStart, listDates, type LocalDate } from '@/domain/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { SPACING } from '@/theme/metrics';

/** Any week from Monday to Sunday; only its weekday names are shown. */
const WEEK_DATES = listDates('2024-01-01', '2024-01-08');

interface CalendarHeaderProps {
  monthStart: LocalDate;
  onChangeMonth: (monthStart: LocalDate) => void;
}

export function CalendarHeader({
  monthStart,
  onChangeMonth,
}: CalendarHeaderProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Column>
      <Row justify="space-between">
        <AppIconButton
          icon="chevron-back"
          label={t('plan.previousMonth')}
          onPress={() => onChangeMonth(getMonthStart(monthStart, -1))}
        />
        <AppText variant="section" role="heading">
          {formatDate(monthStart, 'month')}
        </AppText>
        <AppIconButton
          icon="chevron-forward"
          label={t('plan.nextMonth')}
          onPress={() => onChangeMonth(getMonthStart(monthStart, 1))}
        />
      </Row>
      <Row aria-hidden>
        {WEEK_DATES.map(date => (
          <AppText
            key={date}
            variant="overline"
            color="muted"
            align="center"
            style={styles.weekday}
          >
            {formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, paddingVertical: SPACING.xs },
});
