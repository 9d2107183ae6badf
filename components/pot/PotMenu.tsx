import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import {
  AppIconButton,
  IconChip,
  ListCard,
  ListRow,
  Sheet,
} from '@/components/ui';
import type { Pot } from '@/domain/room/room';
import { useFormatter } from '@/hooks/useFormatter';

interface PotMenuProps {
  pot: Pot;
  canAddTask: boolean;
  onRemove: () => void;
}

export function PotMenu({ pot, canAddTask, onRemove }: PotMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPotName } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function openEditor(
    routeName: 'PotEditor' | 'Transplant' | 'CustomTaskEditor'
  ): void {
    setIsOpen(false);
    navigation.navigate(routeName, { growId: pot.growId, potId: pot.id });
  }

  return (
    <>
      <AppIconButton
        icon="ellipsis-vertical"
        label={t('room.pot.options')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={formatPotName(pot)} onClose={() => setIsOpen(false)}>
          <WriteGuard>
            <ListCard>
              <ListRow
                title={t('room.pot.edit')}
                subtitle={t('room.pot.editHint')}
                leading={<IconChip icon="create-outline" tone="primary" />}
                onPress={() => openEditor('PotEditor')}
              />
              <ListRow
                title={t('room.transplant.title')}
                subtitle={t('room.transplant.hint')}
                leading={
                  <IconChip icon="swap-horizontal-outline" tone="green" />
                }
                onPress={() => openEditor('Transplant')}
              />
              {canAddTask && (
                <ListRow
                  title={t('customTasks.add')}
                  subtitle={t('customTasks.addForPot')}
                  leading={<IconChip icon="bookmark-outline" tone="primary" />}
                  onPress={() => openEditor('CustomTaskEditor')}
                />
              )}
              <ListRow
                title={t('room.pot.remove')}
                subtitle={t('room.pot.removeHint')}
                titleColor="red"
                leading={<IconChip icon="trash-outline" tone="red" />}
                onPress={() => {
                  setIsOpen(false);
                  onRemove();
                }}
              />
            </ListCard>
          </WriteGuard>
        </Sheet>
      )}
    </>
  );
}
