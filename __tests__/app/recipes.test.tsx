import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { findGrow } from '@/database/grows/grow.repository';
import { listRecipes } from '@/database/recipes/recipe.repository';
import { createSampleGrow, type SampleGrow } from '@/dev/samples/sampleGrow';
import { createSampleRecipe } from '@/dev/samples/sampleRecipes';
import { buildRecipe, buildRecipeWeek } from '../support/builders';
import {
  fillField,
  openGrow,
  openTool,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

const DOSES = [
  { product: 'Vega', mlPerL: 2 },
  { product: 'Zyme', mlPerL: 3 },
];
const RECIPE = buildRecipe([
  buildRecipeWeek({ doses: DOSES, phMin: 6, phMax: 6.4 }),
]);

/** Starts the app with one custom recipe and one soil grow. */
async function startApp(growFields: Partial<SampleGrow> = {}) {
  const device = await createSubscribedDevice();
  const { database } = device.scope;
  createSampleRecipe(device.scope, RECIPE);
  const growId = createSampleGrow(device.scope, {
    name: 'Tent',
    dayNumber: 27,
    potCount: 1,
    ...growFields,
  });
  await renderApp(device);
  return {
    getGrowRecipe: () => findGrow(database, growId)?.recipe,
    getWeeks: (name = RECIPE.program) =>
      listRecipes(database).find(recipe => recipe.program === name)?.weeks,
  };
}

async function openRecipe(query: string, name: RegExp) {
  await openTool('Recipes');
  await fillField('Search recipes and brands', query);
  await pressControl(name);
}

async function openCustomRecipe() {
  await openRecipe('test recipe', /^Test recipe/);
}

async function openEditor() {
  await openCustomRecipe();
  await pressControl('Edit recipe');
}

async function saveRecipe() {
  await pressControl('Save recipe');
  await screen.findByRole('button', { name: 'Use in a grow' });
}

async function openGrowEditor() {
  await openGrow('Tent');
  await pressControl('Grow options');
  await pressControl('Edit grow');
}

describe('a brand’s program', () => {
  it('shows its edition and that it is a transcription', async () => {
    await startApp();
    await openRecipe('canna aqua', /^Aqua/);

    expect(await screen.findByText('2026 edition')).toBeOnTheScreen();
    expect(screen.getByText('Second-hand copy')).toBeOnTheScreen();
  });

  it('is assigned to a grow in another medium after a warning', async () => {
    const { getGrowRecipe } = await startApp();
    await openRecipe('canna aqua', /^Aqua/);

    await pressControl('Use in a grow');
    await pressControl(/^Tent/);
    await pressControl('Use anyway');

    await screen.findByText('Tent uses this recipe.');
    expect(getGrowRecipe()?.id).toBe('canna-aqua');
  });

  it('is copied to a custom recipe', async () => {
    const { getWeeks } = await startApp();
    await openRecipe('canna terra', /^Terra/);

    await pressControl('Copy and edit');
    await saveRecipe();

    expect(await screen.findByText('My recipe')).toBeOnTheScreen();
    expect(getWeeks('Terra (my version)')).toHaveLength(11);
  });
});

describe('the recipe editor', () => {
  it('saves a typed recipe and shows it in the week table', async () => {
    await startApp();
    await openTool('Recipes');

    await pressControl('New recipe');
    await fillField('Name', 'Schedule');
    await fillField('Product 1', 'Bloom');
    await fillField('Bloom', '1,5');
    await saveRecipe();

    expect(
      screen.getByLabelText(/^Bloom, week 1: 1\.5.ml\/L$/)
    ).toBeOnTheScreen();
  });

  it('copies doses and targets with "Same as last week"', async () => {
    const { getWeeks } = await startApp();
    await openEditor();

    await pressControl('Add vegetative week');
    await pressControl('Same as last week');
    await fillField('Zyme', '4');
    await saveRecipe();

    expect(getWeeks()).toMatchObject([
      { week: 1, doses: DOSES },
      { week: 2, phMin: 6, phMax: 6.4, doses: [{ mlPerL: 2 }, { mlPerL: 4 }] },
    ]);
  });

  it('keeps each dose with its product when products are added and removed', async () => {
    const { getWeeks } = await startApp();
    await openEditor();

    await pressControl(/^Week 1/);
    await pressControl('Add product');
    await fillField('Product 3', 'Boost');
    await fillField('Boost', '1');
    await pressControl('Remove product 1');
    await pressControl('Remove');
    await saveRecipe();

    expect(getWeeks()?.[0]?.doses).toEqual([
      { product: 'Zyme', mlPerL: 3 },
      { product: 'Boost', mlPerL: 1 },
    ]);
  });

  it.each(['seedling', 'flowering'])(
    'keeps the other weeks when a %s week is added and removed',
    async stage => {
      const { getWeeks } = await startApp();
      await openEditor();

      await pressControl(`Add ${stage} week`);
      await fillField('Vega', '9');
      await pressControl('Remove week');
      await pressControl('Remove');
      await saveRecipe();

      expect(getWeeks()).toEqual(RECIPE.weeks);
    }
  );

  it('edits the right week after an earlier one is removed', async () => {
    const { getWeeks } = await startApp();
    await openEditor();

    await pressControl('Add seedling week');
    await pressControl('Remove week');
    await pressControl(/^Week 1/);
    await fillField('Zyme', '4');
    await saveRecipe();

    expect(getWeeks()).toMatchObject([
      { stage: 'vegetative', doses: [{ mlPerL: 2 }, { mlPerL: 4 }] },
    ]);
  });

  it('reopens a collapsed week with an invalid figure instead of saving', async () => {
    const { getWeeks } = await startApp();
    await openEditor();

    await pressControl(/^Week 1/);
    await fillField('pH to', '5');
    await pressControl(/^Week 1/);
    await pressControl('Save recipe');

    expect(
      await screen.findByText('Enter the higher figure here')
    ).toBeOnTheScreen();
    expect(getWeeks()).toEqual(RECIPE.weeks);
  });

  it.each([
    ['Update grow', 5],
    ['Save recipe only', 2],
  ])(
    'after "%s" leaves the active grow at %d ml/L',
    async (answer, expected) => {
      const { getGrowRecipe } = await startApp({ recipe: RECIPE });
      await openEditor();

      await pressControl(/^Week 1/);
      await fillField('Vega', '5');
      await pressControl('Save recipe');
      await pressControl(answer);

      await screen.findByLabelText(/^Vega, week 1: 5/);
      expect(getGrowRecipe()?.weeks[0]?.doses[0]?.mlPerL).toBe(expected);
    }
  );
});

it('deletes a custom recipe after confirmation', async () => {
  const { getWeeks } = await startApp();
  await openCustomRecipe();

  await pressControl('Delete recipe');
  await pressControl('Delete');

  await screen.findByText('No match');
  expect(getWeeks()).toBeUndefined();
});

describe('the grow editor', () => {
  it('offers a custom recipe', async () => {
    await startApp();
    await openGrowEditor();

    await pressControl(/^Recipe:/);
    await pressControl(/^Test recipe/, 'radio');
    await pressControl('Save changes');

    expect(await screen.findByText('4.4 ml')).toBeOnTheScreen();
  });

  it('halves the doses at a feed strength of 50 %', async () => {
    await startApp({ recipe: RECIPE });
    await openGrowEditor();

    await pressControl('Strength and products');
    await fillField('Feed strength', '50');
    await pressControl('Save changes');

    expect(await screen.findByText('3.3 ml')).toBeOnTheScreen();
  });

  it('drops a product that is switched off from the day’s mix', async () => {
    await startApp({ recipe: RECIPE });
    await openGrowEditor();

    await pressControl('Strength and products');
    await act(async () =>
      fireEvent(screen.getByLabelText('Zyme'), 'valueChange', false)
    );
    await pressControl('Save changes');

    await screen.findByText('4.4 ml');
    await waitFor(() => expect(screen.queryByText('Zyme')).toBeNull());
  });
});
