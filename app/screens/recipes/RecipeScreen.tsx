import { useTranslation } from 'react-i18next';
import { SubscriptionBanner } from '@/components/billing/SubscriptionBanner';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { AssignRecipeButton } from '@/components/recipes/AssignRecipeButton';
import { RecipeActions } from '@/components/recipes/RecipeActions';
import { RecipeChart } from '@/components/recipes/RecipeChart';
import { FooterBar, QueryView, Screen, ScreenHeader } from '@/components/ui';
import { useRecipe } from '@/hooks/recipes/useRecipeQueries';
import type { RootScreenProps } from '@/types/navigation';

export function RecipeScreen({ route }: RootScreenProps<'Recipe'>) {
  const { t } = useTranslation();
  const recipeQuery = useRecipe(route.params.recipeId);
  return (
    <Screen>
      <ScreenHeader title={t('recipes.detailTitle')}>
        <WriteGuard>
          {recipeQuery.data && <RecipeActions recipe={recipeQuery.data} />}
        </WriteGuard>
      </ScreenHeader>
      <SubscriptionBanner />
      <QueryView query={recipeQuery}>
        {recipe => (
          <>
            <RecipeChart recipe={recipe} />
            <FooterBar>
              <WriteGuard>
                <AssignRecipeButton recipe={recipe} />
              </WriteGuard>
            </FooterBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
