import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AppButton } from '@/components/ui';
import type { Pot } from '@/domain/room/room';

const BUTTONS = {
  watering: { icon: 'water-outline', variant: 'primary', fill: false },
  photo: { icon: 'camera-outline', variant: 'tonal', fill: true },
  problem: { icon: 'warning-outline', variant: 'tonal', fill: true },
} as const;

interface PotEntryButtonProps {
  pot: Pot;
  type: keyof typeof BUTTONS;
}

/** Opens a new journal entry of `type` for `pot`. */
export function PotEntryButton({ pot, type }: PotEntryButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <WriteGuard>
      <AppButton
        {...BUTTONS[type]}
        label={t(`room.pot.actions.${type}`)}
        onPress={() =>
          navigation.navigate('EntryEditor', {
            growId: pot.growId,
            potId: pot.id,
            type,
          })
        }
      />
    </WriteGuard>
  );
}
