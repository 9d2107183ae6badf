import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import {
  Column,
  EmptyView,
  AppButton,
  IconChip,
  ListCard,
  ListGap,
  ListRow,
  SectionHeader,
  type IconChipProps,
} from '@/components/ui';
import { toRecipe } from '@/domain/catalog';
import type { Medium } from '@/domain/medium';
import { searchRecipes, type Recipe } from '@/domain/recipe';
import {
  groupRecipes,
  type RecipeFilter,
  type RecipeGroup,
} from '@/domain/recipeGroups';
import { useRecipeSummary } from '@/hooks/recipes/useRecipeSummary';
import { useContentPadding } from '@/hooks/useContentPadding';
import { joinDetails } from '@/locales/formatter';
import { programCatalog } from '@/services/catalog.service';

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
      <SectionHeader title={brand ?? t('recipes.ownRecipes')} />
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
  ownRecipes: Recipe[];
  query: string;
  filter: RecipeFilter;
  onReset: () => void;
}

export function RecipeList({
  ownRecipes,
  query,
  filter,
  onReset,
}: RecipeListProps) {
  const { t } = useTranslation();
  const padding = useContentPadding({ hasFab: true });
  const groups = groupRecipes(
    [
      ...searchRecipes(ownRecipes, query),
      ...programCatalog.search(query).map(toRecipe),
    ],
    filter
  );

  if (groups.length === 0) {
    const hasNoOwnRecipe = filter === 'own' && ownRecipes.length === 0;
    return (
      <EmptyView
        icon="search-outline"
        illustration={
          hasNoOwnRecipe ? <SpotIllustration name="chart" size={156} /> : null
        }
        title={t(hasNoOwnRecipe ? 'recipes.empty.title' : 'common.noMatch')}
        message={t(
          hasNoOwnRecipe ? 'recipes.empty.message' : 'recipes.noMatch'
        )}
      >
        <AppButton
          variant="tonal"
          label={t('recipes.showAll')}
          onPress={onReset}
        />
      </EmptyView>
    );
  }
  return (
    <FlashList
      key={filter}
      data={groups}
      keyExtractor={group => group.brand ?? 'own'}
      renderItem={({ item }) => <RecipeGroupCard {...item} />}
      ItemSeparatorComponent={ListGap}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={padding}
    />
  );
}
