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
import type { GrowState } from '@/domain/plan/dayPlan';
import { isGrowFinished } from '@/domain/plan/progress';
import {
  useDeleteGrow,
  useSetGrowFinished,
} from '@/hooks/grows/useGrowMutations';
import { useRepeatGrow } from '@/hooks/harvest/useRepeatGrow';
import { useDeletionPrompt } from '@/hooks/useDeletionPrompt';
import { useToday } from '@/hooks/useToday';

interface GrowMenuProps {
  state: GrowState;
}

export function GrowMenu({ state }: GrowMenuProps) {
  const { grow } = state;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const promptForDeletion = useDeletionPrompt();
  const isFinished = isGrowFinished(grow, useToday());
  const setFinished = useSetGrowFinished(grow);
  const deleteGrow = useDeleteGrow(grow.id, navigation.goBack);
  const repeatGrow = useRepeatGrow(state);
  const [isOpen, setIsOpen] = useState(false);

  function closeAndRun(action: () => void): void {
    setIsOpen(false);
    action();
  }

  function confirmDeletion(): Promise<void> {
    return promptForDeletion({
      title: t('grows.menu.deleteTitle'),
      message: t('grows.menu.deleteMessage', { name: grow.name }),
      onConfirm: deleteGrow.mutate,
    });
  }

  return (
    <>
      <AppIconButton
        icon="ellipsis-vertical"
        label={t('grows.menu.open')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={grow.name} onClose={() => setIsOpen(false)}>
          <ListCard>
            <ListRow
              title={t('harvest.report.title')}
              subtitle={t('harvest.report.summary')}
              leading={<IconChip icon="stats-chart-outline" tone="violet" />}
              onPress={() =>
                closeAndRun(() =>
                  navigation.navigate('GrowReport', { growId: grow.id })
                )
              }
            />
            <WriteGuard>
              <ListRow
                title={t('harvest.repeat.action')}
                subtitle={t('harvest.repeat.hint')}
                leading={<IconChip icon="repeat-outline" tone="blue" />}
                onPress={() => closeAndRun(repeatGrow)}
              />
            </WriteGuard>
          </ListCard>
          <WriteGuard>
            <ListCard>
              <ListRow
                title={t('grows.menu.edit')}
                leading={<IconChip icon="create-outline" tone="primary" />}
                onPress={() =>
                  closeAndRun(() =>
                    navigation.navigate('GrowEditor', { growId: grow.id })
                  )
                }
              />
              {!isFinished && (
                <ListRow
                  title={t('grows.menu.finish')}
                  subtitle={t('grows.menu.finishHint')}
                  leading={<IconChip icon="flag-outline" tone="green" />}
                  onPress={() => closeAndRun(() => setFinished.mutate(true))}
                />
              )}
              {grow.finishedOn !== null && (
                <ListRow
                  title={t('grows.menu.reopen')}
                  leading={<IconChip icon="refresh-outline" tone="green" />}
                  onPress={() => closeAndRun(() => setFinished.mutate(false))}
                />
              )}
              <ListRow
                title={t('grows.menu.delete')}
                titleColor="red"
                leading={<IconChip icon="trash-outline" tone="red" />}
                onPress={() => closeAndRun(confirmDeletion)}
              />
            </ListCard>
          </WriteGuard>
        </Sheet>
      )}
    </>
  );
}
