import { findGrow } from '@/database/grows/grow.repository';
import { listInventoryItems } from '@/database/inventory/inventory.repository';
import { findRecipe } from '@/database/recipes/recipe.repository';
import { entries } from '@/database/schema/entries';
import { createSampleGrow, type SampleGrow } from '@/dev/samples/sampleGrow';
import { saveSampleItem } from '@/dev/samples/sampleInventory';
import { createSampleRecipe } from '@/dev/samples/sampleRecipes';
import { toRecipeDraft, toRecipeFormInput } from '@/domain/recipes/recipeDraft';
import {
  buildEmptyWeek,
  buildRecipeFormSchema,
  EMPTY_CELL,
} from '@/domain/recipes/recipeForm';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { changeGrow } from '@/services/grows/grow.service';
import { logDueWatering } from '@/services/plan/watering.service';
import {
  assignRecipe,
  removeRecipe,
  saveRecipe,
} from '@/services/recipes/recipe.service';
import { buildRecipe, TODAY } from '../../support/builders';
import {
  createSubscribedDevice,
  failStatements,
} from '../../support/testDevice';

const ORIGINAL_DOSES = [{ product: 'Grow', mlPerL: 2 }];
const EDITED_DOSES = [{ product: 'Vega', mlPerL: 3 }];

async function setUpRecipe(growFields: Partial<SampleGrow> = {}) {
  const device = await createSubscribedDevice();
  const { scope } = device;
  const recipe = createSampleRecipe(scope, buildRecipe());
  const growId = createSampleGrow(scope, {
    name: 'Tent',
    dayNumber: 27,
    potCount: 1,
    recipe,
    ...growFields,
  });
  saveSampleItem(scope, { product: { brand: '', name: 'Grow' } });
  const values = buildRecipeFormSchema(DEFAULT_SETTINGS).parse({
    ...toRecipeFormInput(toRecipeDraft(recipe)),
    products: [{ name: 'Vega', initialName: 'Grow' }],
    weeks: [
      {
        ...buildEmptyWeek('vegetative', 1),
        doses: [{ ...EMPTY_CELL, min: '3' }],
      },
    ],
  });
  const getGrow = () => findGrow(scope.database, growId)!;
  return {
    device,
    scope,
    recipe,
    getGrow,
    getGrowDoses: () => getGrow().recipe?.weeks[0]?.doses,
    getLoggedDoses: () => scope.database.select().from(entries).get()?.doses,
    getLinkedName: () =>
      listInventoryItems(scope.database)[0]?.productLink?.name,
    saveEdit: ({ shouldUpdateGrows = true } = {}) =>
      saveRecipe(scope, {
        id: recipe.id,
        source: 'manual',
        values,
        shouldUpdateGrows,
      }),
  };
}

describe('saveRecipe', () => {
  it('gives an active grow the new version on request', async () => {
    const { saveEdit, getGrowDoses } = await setUpRecipe();
    saveEdit();
    expect(getGrowDoses()).toEqual(EDITED_DOSES);
  });

  it('leaves an active grow unchanged otherwise', async () => {
    const { saveEdit, getGrowDoses } = await setUpRecipe();
    saveEdit({ shouldUpdateGrows: false });
    expect(getGrowDoses()).toEqual(ORIGINAL_DOSES);
  });

  it('leaves a finished grow unchanged', async () => {
    const { scope, saveEdit, getGrow, getGrowDoses } = await setUpRecipe();
    changeGrow(scope, getGrow(), { finishedOn: TODAY });
    saveEdit();
    expect(getGrowDoses()).toEqual(ORIGINAL_DOSES);
  });

  it('leaves a grow with another recipe unchanged', async () => {
    const { saveEdit, getGrowDoses } = await setUpRecipe({
      recipe: buildRecipe(undefined, { id: 'other' }),
    });
    saveEdit();
    expect(getGrowDoses()).toEqual(ORIGINAL_DOSES);
  });

  it('leaves logged doses unchanged', async () => {
    const { scope, saveEdit, getGrow, getLoggedDoses } = await setUpRecipe();
    logDueWatering(scope, getGrow().id);
    saveEdit();
    expect(getLoggedDoses()).toEqual(ORIGINAL_DOSES);
  });

  it('keeps a renamed product switched off', async () => {
    const { saveEdit, getGrow } = await setUpRecipe({
      disabledProducts: ['Grow'],
    });
    saveEdit();
    expect(getGrow().disabledProducts).toEqual(['Vega']);
  });

  it('moves an inventory link to the renamed product', async () => {
    const { saveEdit, getLinkedName } = await setUpRecipe();
    saveEdit();
    expect(getLinkedName()).toBe('Vega');
  });

  it('keeps an inventory link that an active grow still doses', async () => {
    const { saveEdit, getLinkedName } = await setUpRecipe();
    saveEdit({ shouldUpdateGrows: false });
    expect(getLinkedName()).toBe('Grow');
  });

  it.each([
    /^insert into "recipes"/,
    /^update "grows"/,
    /^update "inventory_items"/,
  ])('saves nothing when %s fails', async pattern => {
    const { device, scope, recipe, saveEdit, getGrowDoses } =
      await setUpRecipe();
    failStatements(device, pattern);
    expect(saveEdit).toThrow();
    expect(findRecipe(scope.database, recipe.id)).toEqual(recipe);
    expect(getGrowDoses()).toEqual(ORIGINAL_DOSES);
  });
});

it('keeps the doses of a grow whose recipe is deleted', async () => {
  const { scope, recipe, getGrowDoses } = await setUpRecipe();
  removeRecipe(scope, recipe);
  expect(findRecipe(scope.database, recipe.id)).toBeNull();
  expect(getGrowDoses()).toEqual(ORIGINAL_DOSES);
});

it('doses from the stored edition when the catalog has other figures for the program', async () => {
  const recipe = buildRecipe(undefined, {
    id: 'canna-terra',
    source: 'official',
  });
  const { scope, getGrow, getLoggedDoses } = await setUpRecipe({ recipe });
  logDueWatering(scope, getGrow().id);
  expect(getLoggedDoses()).toEqual(ORIGINAL_DOSES);
});

describe('assignRecipe', () => {
  const ADJUSTMENTS = { feedStrengthPct: 50, disabledProducts: ['Grow'] };

  it('resets strength and product switches for another recipe', async () => {
    const { scope, recipe, getGrow } = await setUpRecipe(ADJUSTMENTS);
    assignRecipe(scope, getGrow(), { ...recipe, id: 'other' });
    expect(getGrow()).toMatchObject({
      feedStrengthPct: 100,
      disabledProducts: [],
    });
  });

  it('keeps them for another version of the same recipe', async () => {
    const { scope, recipe, getGrow } = await setUpRecipe(ADJUSTMENTS);
    assignRecipe(scope, getGrow(), { ...recipe, program: 'Renamed' });
    expect(getGrow()).toMatchObject(ADJUSTMENTS);
  });
});
