import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { Timeline } from '@/components/journal/Timeline';
import { PotEntryButton } from '@/components/pot/PotEntryButton';
import { PotFacts } from '@/components/pot/PotFacts';
import { PotHero } from '@/components/pot/PotHero';
import { PotMenu } from '@/components/pot/PotMenu';
import {
  Column,
  FooterBar,
  Notice,
  QueryView,
  Row,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { useSetPotRemoved } from '@/hooks/room/useRoomMutations';
import { usePotDetail, type PotDetail } from '@/hooks/room/useRoomQueries';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { useFormatter } from '@/hooks/useFormatter';
import type { RootScreenProps } from '@/types/navigation';

function PotDetailContent({ pot, state }: PotDetail) {
  const { t } = useTranslation();
  const { formatDate, formatPotName } = useFormatter();
  const dayPlan = useDayPlan(state);
  const setRemoved = useSetPotRemoved(pot);
  const { grow, lamps } = state;

  const summary = (
    <Column gap="md">
      <PotHero grow={grow} pot={pot} dayPlan={dayPlan} />
      {pot.removedOn === null ? (
        <Row wrap gap="sm" align="stretch">
          <PotEntryButton pot={pot} type="photo" />
          <PotEntryButton pot={pot} type="problem" />
        </Row>
      ) : (
        <WriteGuard>
          <Notice
            tone="primary"
            message={t('room.pot.removedNotice', {
              date: formatDate(pot.removedOn, 'full'),
            })}
            action={{
              label: t('room.pot.restore'),
              onPress: () => setRemoved.mutate(false),
            }}
          />
        </WriteGuard>
      )}
      <PotFacts grow={grow} pot={pot} lamps={lamps} dayPlan={dayPlan} />
    </Column>
  );

  return (
    <>
      <ScreenHeader title={formatPotName(pot)} subtitle={grow.name}>
        {pot.removedOn === null && (
          <PotMenu
            pot={pot}
            canAddTask={dayPlan.progress.stage !== 'finished'}
            onRemove={() => setRemoved.mutate(true)}
          />
        )}
      </ScreenHeader>
      <SubscriptionBanner />
      <Timeline growId={grow.id} potId={pot.id} header={summary} />
      {pot.removedOn === null && (
        <FooterBar>
          <PotEntryButton pot={pot} type="watering" />
        </FooterBar>
      )}
    </>
  );
}

export function PotDetailScreen({ route }: RootScreenProps<'PotDetail'>) {
  const { growId, potId } = route.params;
  return (
    <Screen>
      <QueryView
        query={usePotDetail(growId, potId)}
        fallbackHeader={<ScreenHeader />}
      >
        {detail => <PotDetailContent {...detail} />}
      </QueryView>
    </Screen>
  );
}
