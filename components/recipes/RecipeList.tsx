import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { WriteGuard } from '@/components/billing/WriteGuard';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import {
  AppButton,
  AppList,
  Column,
  EmptyView,
  Fab,
  IconChip,
  ListCard,
  ListGap,
  ListRow,
  SectionHeader,
  type IconChipProps,
} from '@/components/ui';
import type { Medium } from '@/domain/medium';
import type { Recipe } from '@/domain/recipes/recipe';
import {
  groupRecipes,
  type RecipeFilter,
  type RecipeGroup,
} from '@/domain/recipes/recipeGroups';
import { useRecipeSummary } from '@/hooks/recipes/useRecipeSummary';
import { useContentPadding } from '@/hooks/useContentPadding';
import { joinDetails } from '@/locales/formatter';
import { searchAllRecipes } from '@/services/recipes/recipe.service';

const MEDIUM_APPEARANCE: Record<Medium | 'any', IconChipProps> = {
  soil: { icon: 'leaf-outline', tone: 'green' },
  mix: { icon: 'leaf-outline', tone: 'green' },
  coco: { icon: 'layers-outline', tone: 'amber' },
  hydro: { icon: 'water-outline', tone: 'blue' },
  any: { icon: 'flask-outline', tone: 'violet' },
};

function RecipeGroupCard({ brand, recipes }: RecipeGroup) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getSummary = useRecipeSummary();
  return (
    <Column gap="md">
      <SectionHeader title={brand ?? t('recipes.customRecipes')} />
      <ListCard>
        {recipes.map(recipe => (
          <ListRow
            key={recipe.id}
            title={recipe.program}
            subtitle={joinDetails(
              brand === null && recipe.brand,
              getSummary(recipe)
            )}
            leading={
              <IconChip {...MEDIUM_APPEARANCE[recipe.medium ?? 'any']} />
            }
            onPress={() =>
              navigation.navigate('Recipe', { recipeId: recipe.id })
            }
          />
        ))}
      </ListCard>
    </Column>
  );
}

interface RecipeListProps {
  customRecipes: Recipe[];
  query: string;
  filter: RecipeFilter;
  onReset: () => void;
}

export function RecipeList({
  customRecipes,
  query,
  filter,
  onReset,
}: RecipeListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('RecipeEditor', {});
  const padding = useContentPadding({ hasFab: true });
  const groups = groupRecipes(searchAllRecipes(customRecipes, query), filter);

  if (groups.length === 0) {
    const hasNoCustomRecipe = filter === 'custom' && customRecipes.length === 0;
    return (
      <EmptyView
        icon="search-outline"
        illustration={
          hasNoCustomRecipe ? (
            <SpotIllustration name="chart" size={156} />
          ) : null
        }
        title={t(hasNoCustomRecipe ? 'recipes.empty.title' : 'common.noMatch')}
        message={t(
          hasNoCustomRecipe ? 'recipes.empty.message' : 'recipes.noMatch'
        )}
      >
        <WriteGuard>
          <AppButton icon="add" label={t('recipes.new')} onPress={openEditor} />
        </WriteGuard>
        {!hasNoCustomRecipe && (
          <AppButton
            variant="tonal"
            label={t('recipes.showAll')}
            onPress={onReset}
          />
        )}
      </EmptyView>
    );
  }
  return (
    <>
      <AppList
        key={filter}
        data={groups}
        keyExtractor={group => group.brand ?? 'custom'}
        renderItem={({ item }) => <RecipeGroupCard {...item} />}
        ItemSeparatorComponent={ListGap}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={padding}
      />
      <WriteGuard>
        <Fab label={t('recipes.new')} onPress={openEditor} />
      </WriteGuard>
    </>
  );
}
