import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton, Sheet } from '@/components/ui';
import {
  toLampSpecification,
  type CatalogLamp,
} from '@/domain/catalog/catalog';
import type { Grow } from '@/domain/grows/grow';
import { useAddCatalogLamp } from '@/hooks/catalog/useAddCatalogLamp';
import { LampRoomList } from './LampRoomList';

interface AddLampButtonProps {
  lamp: CatalogLamp;
  grows: Grow[];
}

/** Adds `lamp` to the room of one of `grows`, or starts a grow with it when there is none. */
export function AddLampButton({ lamp, grows }: AddLampButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const specification = toLampSpecification(lamp);
  const addLamp = useAddCatalogLamp(specification);

  if (grows.length === 0) {
    return (
      <AppButton
        icon="add"
        label={t('tools.lamps.startGrow')}
        onPress={() =>
          navigation.navigate('GrowEditor', { preset: { lamp: specification } })
        }
      />
    );
  }
  return (
    <>
      <AppButton
        icon="add"
        label={t('tools.lamps.addToRoom')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('tools.lamps.addToRoom')}
          onClose={() => setIsSheetOpen(false)}
        >
          <LampRoomList
            lamp={lamp}
            grows={grows}
            onSelect={grow => {
              setIsSheetOpen(false);
              addLamp.mutate(grow);
              navigation.navigate('Grow', { growId: grow.id, section: 'room' });
            }}
          />
        </Sheet>
      )}
    </>
  );
}
