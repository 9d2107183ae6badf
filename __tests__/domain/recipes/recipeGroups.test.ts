import { groupRecipes, type RecipeFilter } from '@/domain/recipes/recipeGroups';
import { buildRecipe } from '../../support/builders';

const RECIPES = [
  buildRecipe(undefined, { id: 'custom', brand: 'CANNA' }),
  buildRecipe(undefined, {
    id: 'terra',
    source: 'official',
    brand: 'CANNA',
    medium: 'soil',
  }),
  buildRecipe(undefined, {
    id: 'coco',
    source: 'official',
    brand: 'CANNA',
    medium: 'coco',
  }),
];

function groupIds(filter: RecipeFilter) {
  return groupRecipes(RECIPES, filter).map(({ recipes }) =>
    recipes.map(({ id }) => id)
  );
}

it('groups custom recipes apart from the programs of their brand', () => {
  expect(groupIds('all')).toEqual([['custom'], ['terra', 'coco']]);
});

it('keeps recipes for any medium under a medium filter', () => {
  expect(groupIds('coco')).toEqual([['custom'], ['coco']]);
});

it('drops every program under the custom filter', () => {
  expect(groupIds('custom')).toEqual([['custom']]);
});
