import { useTranslation } from 'react-i18next';
import {
  AppText,
  Column,
  HeroCard,
  Notice,
  Row,
  StatusChip,
} from '@/components/ui';
import type { Recipe } from '@/domain/recipes/recipe';
import { useActiveGrows } from '@/hooks/grows/useGrowQueries';
import { useRecipeSummary } from '@/hooks/recipes/useRecipeSummary';
import { joinDetails } from '@/locales/formatter';
import { programCatalog } from '@/services/catalog/catalog.service';

interface RecipeOverviewProps {
  recipe: Recipe;
}

/** The recipe's name, its origin and the grows that use it. */
export function RecipeOverview({ recipe }: RecipeOverviewProps) {
  const { t } = useTranslation();
  const getSummary = useRecipeSummary();
  const program = programCatalog.findById(recipe.id);
  const origin =
    recipe.source === 'official' ? program?.provenance : recipe.source;
  const { data: grows = [] } = useActiveGrows();

  return (
    <Column gap="sm">
      <HeroCard>
        <Column gap="xs">
          {recipe.brand ? (
            <AppText variant="overline" color="onHeroMuted">
              {recipe.brand}
            </AppText>
          ) : null}
          <AppText variant="value" color="onHero" role="heading">
            {recipe.program}
          </AppText>
          <AppText variant="caption" color="onHeroMuted">
            {joinDetails(
              getSummary(recipe),
              t('recipes.weekCount', { count: recipe.weeks.length })
            )}
          </AppText>
        </Column>
        <Row gap="sm" wrap>
          {origin && (
            <StatusChip
              tone={origin === 'secondary' ? 'amber' : 'green'}
              label={t(`recipes.sources.${origin}`)}
            />
          )}
          {program && (
            <StatusChip
              tone="neutral"
              label={
                program.chartEdition
                  ? t('recipes.edition', { edition: program.chartEdition })
                  : t('recipes.undated')
              }
            />
          )}
        </Row>
      </HeroCard>
      {program && (
        <Notice
          tone="primary"
          message={t(`recipes.checkBottle.${program.provenance}`)}
        />
      )}
      {grows
        .filter(grow => grow.recipe?.id === recipe.id)
        .map(({ id, name, recipe: growRecipe }) =>
          JSON.stringify(growRecipe?.weeks) === JSON.stringify(recipe.weeks) ? (
            <Notice
              key={id}
              tone="green"
              message={t('recipes.usedBy', { name })}
            />
          ) : (
            <Notice
              key={id}
              message={t('recipes.usedByEarlierVersion', { name })}
            />
          )
        )}
    </Column>
  );
}
