import { screen } from '@testing-library/react-native';
import { recipes } from '@/database/schema/recipes';
import { addDays } from '@/domain/localDate';
import { buildRecipe, buildRecipeWeek, TODAY } from '../support/builders';
import {
  fillField,
  pressControl,
  renderApp,
  setDate,
} from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

const TIMEOUT_MS = 360_000;

it(
  'takes a grow from day 1 to its report',
  async () => {
    const device = await createSubscribedDevice();
    device.scope.database
      .insert(recipes)
      .values(
        buildRecipe([
          buildRecipeWeek(),
          buildRecipeWeek({
            stage: 'flowering',
            doses: [{ product: 'Bloom', mlPerL: 4 }],
          }),
        ])
      )
      .run();
    await renderApp(device);

    async function advanceToDay(dayNumber: number, expectedHeader: string) {
      await setDate(device, addDays(TODAY, dayNumber - 1));
      await screen.findByText(expectedHeader);
    }

    await pressControl('Create your first grow');
    await fillField('Name', 'Tent');
    await pressControl(/^Recipe:/);
    await pressControl('Test recipe', 'radio');
    await fillField('Pots', '2');
    await pressControl('Create grow');
    await pressControl('Check for the sprout', 'checkbox');

    await advanceToDay(4, 'Day 4 · Seedling');
    await pressControl('Log water for both');
    await screen.findByText('Watering logged');

    await advanceToDay(27, 'Day 27 · Vegetative');
    await pressControl('Top above the fourth node', 'checkbox');
    await pressControl('Log');
    await fillField('pH', '6.4');
    await fillField('EC', '2.5');
    await pressControl('Save entry');
    await screen.findByText('Feed logged');

    await advanceToDay(46, 'Day 46 · Flowering');
    await pressControl('I switched');
    await pressControl('Log feed for both');
    await screen.findByText('Feed logged');

    await advanceToDay(104, 'Day 104 · Flowering');
    await pressControl('I harvested');
    await pressControl('Today');
    await fillField('Wet weight of pot A', '400');
    await fillField('Wet weight of pot B', '360');
    await pressControl('Save weights');
    await screen.findByText('760 g wet');

    await advanceToDay(114, 'Day 114 · Curing');
    await pressControl('It is in jars');
    await fillField('Dry weight of pot A', '95');
    await fillField('Dry weight of pot B', '85');
    await pressControl('Save weights');
    await screen.findByText('760 g wet · 180 g dry');

    await advanceToDay(142, '141 days · Finished');
    await pressControl('Edit costs');
    await fillField('Electricity price', '0.30');
    await fillField('Other costs', '45');
    await pressControl('Save costs');

    const expectedTexts = {
      dryWeight: '180 g',
      floweringDays: '58 days',
      water: '12.1 L',
      vegetativeNutrient: '8.8 ml',
      floweringNutrient: '22 ml',
      readings: '1 of 2 on target',
      yieldPerWatt: '0.90 g/W',
      electricity: '212.9 kWh',
      costPerGram: '0.60 /g',
    };
    for (const text of Object.values(expectedTexts))
      expect(await screen.findByText(text)).toBeOnTheScreen();
  },
  TIMEOUT_MS
);
