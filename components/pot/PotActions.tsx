import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppButton, FooterBar, Row } from '@/components/ui';
import type { EntryType } from '@/domain/entry';
import type { Pot } from '@/domain/room';

interface PotActionsProps {
  pot: Pot;
}

export function PotActions({ pot }: PotActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openEntryEditor(type: EntryType): void {
    navigation.navigate('EntryEditor', {
      growId: pot.growId,
      potId: pot.id,
      type,
    });
  }

  return (
    <WriteGuard>
      <FooterBar>
        <Row gap="sm" align="stretch">
          <AppButton
            fill
            variant="tonal"
            icon="camera-outline"
            label={t('room.pot.addPhoto')}
            onPress={() => openEntryEditor('photo')}
          />
          <AppButton
            fill
            variant="tonal"
            icon="warning-outline"
            label={t('room.pot.reportProblem')}
            onPress={() => openEntryEditor('problem')}
          />
        </Row>
        <AppButton
          icon="water-outline"
          label={t('room.pot.logWatering')}
          onPress={() => openEntryEditor('watering')}
        />
      </FooterBar>
    </WriteGuard>
  );
}
