import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  IconChip,
  ListCard,
  ListRow,
  QueryView,
  Sheet,
} from '@/components/ui';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import type { Grow } from '@/domain/grows/grow';
import {
  formatRecipeName,
  isRecipeForMedium,
  type Recipe,
} from '@/domain/recipes/recipe';
import { useActiveGrows } from '@/hooks/grows/useGrowQueries';
import { useAssignRecipe } from '@/hooks/recipes/useRecipeMutations';
import { joinDetails } from '@/locales/formatter';

interface AssignRecipeButtonProps {
  recipe: Recipe;
}

/** Opens a sheet that gives `recipe` to an active grow or starts a new grow with it. */
export function AssignRecipeButton({ recipe }: AssignRecipeButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const growsQuery = useActiveGrows();
  const [isOpen, setIsOpen] = useState(false);
  const assignRecipe = useAssignRecipe(recipe, () => setIsOpen(false));

  async function selectGrow(grow: Grow): Promise<void> {
    const isConfirmed =
      !recipe.medium ||
      isRecipeForMedium(recipe, grow.medium) ||
      (await requestConfirmation({
        title: t('recipes.use.mismatchTitle'),
        message: t('growEditor.recipeMismatch', {
          medium: t(`common.mediums.${recipe.medium}`),
        }),
        confirmLabel: t('recipes.use.mismatchConfirm'),
      }));
    if (isConfirmed) assignRecipe.mutate(grow);
  }

  function startGrow(): void {
    setIsOpen(false);
    navigation.navigate('GrowEditor', {
      preset: { recipe, ...(recipe.medium && { medium: recipe.medium }) },
    });
  }

  return (
    <>
      <AppButton
        label={t('recipes.use.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('recipes.use.title')} onClose={() => setIsOpen(false)}>
          <QueryView query={growsQuery}>
            {grows => (
              <ListCard>
                {grows.map(grow => (
                  <ListRow
                    key={grow.id}
                    title={grow.name}
                    subtitle={joinDetails(
                      t(`common.mediums.${grow.medium}`),
                      grow.recipe
                        ? formatRecipeName(grow.recipe)
                        : t('common.waterOnly')
                    )}
                    leading={<IconChip icon="leaf-outline" tone="green" />}
                    onPress={() => selectGrow(grow)}
                  />
                ))}
                <ListRow
                  title={t('grows.new')}
                  leading={<IconChip icon="add" tone="primary" />}
                  onPress={startGrow}
                />
              </ListCard>
            )}
          </QueryView>
        </Sheet>
      )}
    </>
  );
}
