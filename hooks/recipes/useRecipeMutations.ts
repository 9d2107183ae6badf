import { useTranslation } from 'react-i18next';
import { useConfirmDialog } from '@/contexts/ConfirmDialogContext';
import { listActiveGrows } from '@/database/grows/growState.repository';
import type { Grow } from '@/domain/grows/grow';
import type { Recipe } from '@/domain/recipes/recipe';
import { getToday } from '@/services/accountScope';
import {
  assignRecipe,
  removeRecipe,
  saveRecipe,
  type RecipeSave,
} from '@/services/recipes/recipe.service';
import {
  useLocalMutation,
  useUndoableMutation,
  type LocalMutation,
} from '../useLocalMutation';

type RecipeEdit = Omit<RecipeSave, 'shouldUpdateGrows'>;

/** Asks first whether the active grows that use the recipe should get the new version. */
export function useSaveRecipe(
  onSaved: (recipe: Recipe) => void
): LocalMutation<RecipeEdit> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  return useLocalMutation({
    write: async (scope, edit: RecipeEdit) => {
      const growNames = listActiveGrows(scope.database, getToday(scope))
        .filter(grow => grow.recipe?.id === edit.id)
        .map(grow => grow.name);
      const count = growNames.length;
      const shouldUpdateGrows =
        count > 0 &&
        (await requestConfirmation({
          title: t('recipes.updateGrows.title', { count }),
          message: t('recipes.updateGrows.message', {
            count,
            names: growNames.join(', '),
          }),
          confirmLabel: t('recipes.updateGrows.confirm', { count }),
          cancelLabel: t('recipes.updateGrows.cancel'),
        }));
      return saveRecipe(scope, { ...edit, shouldUpdateGrows });
    },
    getMessage: () => t('recipes.editor.saved'),
    onSuccess: onSaved,
  });
}

export function useDeleteRecipe(onDeleted: () => void): LocalMutation<Recipe> {
  const { t } = useTranslation();
  return useLocalMutation({
    write: removeRecipe,
    getMessage: () => t('recipes.delete.done'),
    onSuccess: onDeleted,
  });
}

export function useAssignRecipe(
  recipe: Recipe,
  onAssigned: () => void
): LocalMutation<Grow> {
  const { t } = useTranslation();
  return useUndoableMutation({
    write: (scope, grow: Grow) => assignRecipe(scope, grow, recipe),
    getMessage: grow => t('recipes.use.done', { name: grow.name }),
    onSuccess: onAssigned,
  });
}
