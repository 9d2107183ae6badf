import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';
import { WriteGuard } from '@/components/billing/WriteGuard';
import {
  AppButton,
  AppText,
  Card,
  CheckCircle,
  Column,
  IconChip,
  QuantityText,
  Row,
} from '@/components/ui';
import type { Grow } from '@/domain/grows/grow';
import type { LocalDate } from '@/domain/localDate';
import { getWaterRangeL, type WateringPlan } from '@/domain/plan/watering';
import type { Stage } from '@/domain/stage';
import { useLogDueWatering } from '@/hooks/today/useTodayMutations';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/locales/formatter';
import { FeedMix } from './FeedMix';
import { StillWetButton } from './StillWetButton';
import { TASK_APPEARANCE } from './taskAppearance';

interface WateringCardProps {
  grow: Grow;
  watering: WateringPlan;
  stage: Stage;
  date: LocalDate;
}

export function WateringCard({
  grow,
  watering,
  stage,
  date,
}: WateringCardProps) {
  const { t } = useTranslation();
  const { formatQuantity, formatRelativeDate, formatPotName } = useFormatter();
  const today = useToday();
  const logWatering = useLogDueWatering(grow.id, watering);
  const { status, pots, lastWateredOn, nextDueDate } = watering;
  const action = watering.feed.doses.length > 0 ? 'feed' : 'water';
  const isToday = date === today;
  const canLog = isToday && status === 'due';

  function getTitle(): string {
    if (status === 'due')
      return t(`today.${action}.due`, { count: pots.length });
    if (status === 'done') return t(`today.${action}.done`);
    if (date < today) return t('today.watering.plannedAmount');
    if (nextDueDate === null) return t('today.watering.noneLeft');
    return t('today.watering.nextTitle', {
      date: formatRelativeDate(nextDueDate, today),
    });
  }

  const title = getTitle();
  const subtitle = joinDetails(
    pots.length > 1
      ? t('today.watering.perPot', {
          volume: formatQuantity(getWaterRangeL(watering), 'volume'),
        })
      : pots.map(({ pot }) => formatPotName(pot)).join(),
    status === 'done'
      ? nextDueDate &&
          t('today.watering.next', {
            date: formatRelativeDate(nextDueDate, today),
          })
      : isToday &&
          lastWateredOn &&
          t(`today.${action}.last`, {
            date: formatRelativeDate(lastWateredOn, today),
          })
  );

  return (
    <WriteGuard>
      <Card>
        <Row gap="md">
          {canLog || status === 'done' ? (
            <CheckCircle
              label={title}
              isChecked={!canLog}
              onPress={canLog ? logWatering.mutate : undefined}
            />
          ) : (
            <IconChip {...TASK_APPEARANCE.water} />
          )}
          <Column fill>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          </Column>
          <QuantityText
            variant="title"
            value={watering.totalWaterL}
            quantity="volume"
          />
        </Row>
        <Divider bold />
        <FeedMix
          watering={watering}
          stage={stage}
          hasRecipe={grow.recipe !== null}
        />
        {canLog && (
          <Row gap="sm" wrap>
            <AppButton
              fill
              icon="water"
              label={
                pots.length === 2
                  ? t(`today.${action}.logBoth`)
                  : t(`today.${action}.log`, { count: pots.length })
              }
              onPress={logWatering.mutate}
            />
            <StillWetButton pots={pots.map(({ pot }) => pot)} />
          </Row>
        )}
      </Card>
    </WriteGuard>
  );
}
