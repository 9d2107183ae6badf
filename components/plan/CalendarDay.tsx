import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Icon,
  Row,
  Touchable,
  type IconChipProps,
} from '@/components/ui';
import { useAppTheme } from '@/contexts/AppThemeContext';
import type { LocalDate } from '@/domain/localDate';
import type { CalendarMark } from '@/domain/plan/calendar';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/locales/formatter';
import type { Tone } from '@/theme/colors';
import { CONTROL_HEIGHT, RADIUS } from '@/theme/metrics';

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
  /** The band behind the number: the stage's tone, and whether the band starts or ends here. */
  band: { tone: Tone; isStart: boolean; isEnd: boolean } | null;
  isToday: boolean;
  onPress: () => void;
}

export function CalendarDay({
  date,
  marks,
  band,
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
      style={styles.day}
    >
      <View
        style={[
          band && { backgroundColor: colors[`${band.tone}Tint`] },
          band?.isStart && styles.bandStart,
          band?.isEnd && styles.bandEnd,
        ]}
      >
        <View
          style={[
            styles.number,
            isToday && { backgroundColor: colors.primary },
          ]}
        >
          <AppText
            variant={isToday ? 'bodyStrong' : 'body'}
            color={isToday ? 'onPrimary' : 'text'}
          >
            {formatDate(date, 'dayOfMonth')}
          </AppText>
        </View>
      </View>
      <Row wrap justify="center">
        {marks?.map(mark => (
          <Icon
            key={mark}
            name={MARK_APPEARANCE[mark].icon}
            color={MARK_APPEARANCE[mark].tone}
            size={12}
          />
        ))}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: { gap: 2, minHeight: CONTROL_HEIGHT },
  bandStart: {
    borderTopLeftRadius: RADIUS.card,
    borderBottomLeftRadius: RADIUS.card,
  },
  bandEnd: {
    borderTopRightRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  number: {
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: RADIUS.card,
  },
});
