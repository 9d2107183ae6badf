import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { RecipeForm } from '@/components/recipeEditor/RecipeForm';
import { QueryView, Screen, ScreenHeader } from '@/components/ui';
import { toRecipeDraft } from '@/domain/recipes/recipeDraft';
import { useRecipe } from '@/hooks/recipes/useRecipeQueries';
import type { RootScreenProps } from '@/types/navigation';

interface StoredRecipeFormProps {
  recipeId: string;
}

function StoredRecipeForm({ recipeId }: StoredRecipeFormProps) {
  return (
    <QueryView query={useRecipe(recipeId)}>
      {recipe => <RecipeForm recipe={recipe} draft={toRecipeDraft(recipe)} />}
    </QueryView>
  );
}

export function RecipeEditorScreen({ route }: RootScreenProps<'RecipeEditor'>) {
  const { recipeId, draft } = route.params;
  const { t } = useTranslation();
  const newTitle = t(
    draft?.source === 'ai_import' ? 'recipes.review.title' : 'recipes.new'
  );
  return (
    <Screen>
      <ScreenHeader isModal title={recipeId ? t('recipes.edit') : newTitle} />
      <SubscriptionBanner />
      {recipeId ? (
        <StoredRecipeForm recipeId={recipeId} />
      ) : (
        <RecipeForm recipe={null} draft={draft} />
      )}
    </Screen>
  );
}
