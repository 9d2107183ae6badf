import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { LampPickerSheet } from '@/components/catalog/LampPickerSheet';
import { AppButton, FooterBar, Row } from '@/components/ui';
import type { GrowState } from '@/domain/plan/dayPlan';
import { DEFAULT_LAMP } from '@/domain/room/lampForm';
import { useAddLamp } from '@/hooks/room/useRoomMutations';

interface RoomActionsProps {
  state: GrowState;
}

export function RoomActions({ state: { grow, lamps } }: RoomActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addLamp = useAddLamp(grow.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <FooterBar>
      <WriteGuard>
        <Row gap="sm" align="stretch">
          <AppButton
            fill
            icon="add"
            label={t('room.pot.add')}
            onPress={() =>
              navigation.navigate('PotEditor', { growId: grow.id })
            }
          />
          {grow.setting === 'indoor' && (
            <AppButton
              fill
              variant="tonal"
              icon="bulb-outline"
              label={t('room.lamp.add')}
              onPress={() => setIsPickerOpen(true)}
            />
          )}
        </Row>
      </WriteGuard>
      {isPickerOpen && (
        <LampPickerSheet
          lamp={lamps.at(-1) ?? DEFAULT_LAMP}
          onSelect={specification => {
            setIsPickerOpen(false);
            addLamp.mutate(specification);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FooterBar>
  );
}
