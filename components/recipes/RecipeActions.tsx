import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton, AppIconButton } from '@/components/ui';
import type { Recipe } from '@/domain/recipes/recipe';
import { toRecipeDraft } from '@/domain/recipes/recipeDraft';
import { useDeleteRecipe } from '@/hooks/recipes/useRecipeMutations';
import { useDeletionPrompt } from '@/hooks/useDeletionPrompt';

interface RecipeActionsProps {
  recipe: Recipe;
}

/** The header's buttons. A brand's program can only be copied. */
export function RecipeActions({ recipe }: RecipeActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const promptForDeletion = useDeletionPrompt();
  const deleteRecipe = useDeleteRecipe(navigation.goBack);

  function openCopy(): void {
    const program = t('recipes.copyName', { name: recipe.program });
    navigation.navigate('RecipeEditor', {
      draft: { ...toRecipeDraft(recipe), program },
    });
  }

  function confirmDeletion(): Promise<void> {
    return promptForDeletion({
      title: t('recipes.delete.title'),
      message: t('recipes.delete.message', { name: recipe.program }),
      onConfirm: () => deleteRecipe.mutate(recipe),
    });
  }

  if (recipe.source === 'official')
    return (
      <AppButton
        variant="text"
        icon="copy-outline"
        label={t('recipes.copy')}
        onPress={openCopy}
      />
    );
  return (
    <>
      <AppIconButton
        icon="create-outline"
        label={t('recipes.edit')}
        onPress={() =>
          navigation.navigate('RecipeEditor', { recipeId: recipe.id })
        }
      />
      <AppIconButton
        icon="copy-outline"
        label={t('recipes.copy')}
        onPress={openCopy}
      />
      <AppIconButton
        icon="trash-outline"
        label={t('recipes.delete.action')}
        onPress={confirmDeletion}
      />
    </>
  );
}
