import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { AppText, Column } from '@/components/ui';
import type { Recipe } from '@/domain/recipes/recipe';
import { buildRecipeTables } from '@/domain/recipes/recipeTable';
import { SPACING } from '@/theme/metrics';
import { RecipeOverview } from './RecipeOverview';
import { WeekTableBody, WeekTableHeader } from './WeekTable';

/** The page gutter and the table's padding, on both sides. */
const TABLE_INSET = 2 * (SPACING.lg + SPACING.md);
const MIN_COLUMN_WIDTH = 33;

interface RecipeChartProps {
  recipe: Recipe;
}

/** A table for each stage that fits the screen's width, with its week numbers pinned while it scrolls. */
export function RecipeChart({ recipe }: RecipeChartProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const maxColumnCount = Math.max(
    Math.floor((width - TABLE_INSET) / (MIN_COLUMN_WIDTH * fontScale)),
    1
  );
  const tables = buildRecipeTables(recipe.weeks, maxColumnCount);
  const footnotes = [
    recipe.weeks.some(week => week.doses.some(dose => dose.mlPerLMax)) &&
      t('recipes.notes.range'),
    recipe.ecBasis === 'added' && t('recipes.notes.ecAdded'),
    !recipe.weeks.some(week => week.stage === 'seedling') &&
      t('recipes.notes.noSeedling'),
    t('recipes.notes.lastWeek'),
    t('recipes.notes.order'),
  ].filter(note => note !== false);

  return (
    <ScrollView
      stickyHeaderIndices={tables.map((_, index) => 2 * index + 1)}
      contentContainerStyle={styles.content}
    >
      <View style={styles.overview}>
        <RecipeOverview recipe={recipe} />
      </View>
      {tables.flatMap((table, index) => {
        const isLabelInline = table.weeks.length * 2 < maxColumnCount;
        return [
          <WeekTableHeader
            key={`header-${index}`}
            table={table}
            isLabelInline={isLabelInline}
          />,
          <WeekTableBody
            key={`body-${index}`}
            table={table}
            isLabelInline={isLabelInline}
          />,
        ];
      })}
      <Column gap="xs">
        {footnotes.map(note => (
          <AppText key={note} variant="caption" color="muted">
            {note}
          </AppText>
        ))}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  overview: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
