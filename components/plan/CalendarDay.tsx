import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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

interface CalendarDayProps {
  date: LocalDate;
  /** Undefined for a day outside the grow. */
  marks: CalendarMark[] | undefined;
  isToday: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  marks,
  isToday,
  onPress,
}: CalendarDayProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatter();
  return (
    <Touchable
      aria-label={joinDetails(
        formatDate(date, 'long'),
        ...(marks ?? []).map(mark => t(`plan.marks.${mark}`))
      )}
      isDisabled={!marks}
      onPress={onPress}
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
        {marks?.map(mark => (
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
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingTop: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
