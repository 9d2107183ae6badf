import { screen } from '@testing-library/react-native';
import { createSampleGrow, type SampleGrow } from '@/dev/samples/sampleGrow';
import type { UnitSystem } from '@/domain/units';
import { useSettingsStore } from '@/stores/settings.store';
import { buildRecipe } from '../support/builders';
import {
  fillField,
  openTool,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

const TENT: SampleGrow = {
  name: 'Tent',
  dayNumber: 27,
  potCount: 4,
  recipe: buildRecipe(),
};

async function openCalculator(
  title: string,
  grows: SampleGrow[] = [],
  unitSystem: UnitSystem = 'metric'
) {
  const device = await createSubscribedDevice();
  useSettingsStore.setState({ unitSystem });
  for (const grow of grows) createSampleGrow(device.scope, grow);
  await renderApp(device);
  await openTool(title);
}

it('takes and shows imperial units', async () => {
  await openCalculator('Dew point', [], 'imperial');

  await fillField('Air temperature', '68');

  expect(screen.getByText('53.6 °F')).toBeOnTheScreen();
});

it('names the cost calculator after the ounce in imperial units', async () => {
  await openCalculator('Cost per ounce', [], 'imperial');

  expect(
    screen.getByRole('heading', { name: 'Cost per ounce' })
  ).toBeOnTheScreen();
});

it('changes the verdict with the stage', async () => {
  await openCalculator('VPD');

  await pressControl('Flowering', 'radio');

  expect(screen.getByText('Too low')).toBeOnTheScreen();
  expect(
    screen.getByText('Flowering plants do best at 1.2–\u20601.5 kPa.')
  ).toBeOnTheScreen();
});

it('replaces the result with a sentence when a field is out of range', async () => {
  await openCalculator('VPD');

  await fillField('Humidity', '120');

  expect(screen.getByText('Enter 0 to 100 %')).toBeOnTheScreen();
  expect(
    screen.getByText('Enter a valid number in every field.')
  ).toBeOnTheScreen();
});

it('fills the reservoir mix from the only grow', async () => {
  await openCalculator('Reservoir mix', [TENT]);

  await pressControl('Fill from my grow');

  expect(screen.getByText('Filled in from Tent')).toBeOnTheScreen();
  expect(screen.getByRole('status')).toHaveTextContent(/17\.6 ml/);
});

it('offers only the grows that have a value for the calculator', async () => {
  await openCalculator('PPFD', [
    TENT,
    { ...TENT, name: 'Cabinet' },
    { ...TENT, name: 'Balcony', setting: 'outdoor' },
  ]);

  await pressControl('Fill from my grow');

  expect(await screen.findAllByText('Indoor · Soil')).toHaveLength(2);
  expect(screen.queryByText('Outdoor · Soil')).toBeNull();
});

it('doses a product that is added to the reservoir mix', async () => {
  await openCalculator('Reservoir mix');

  await pressControl('Add a product');
  await fillField('Product 3', '0,25');

  expect(screen.getByText('5 ml')).toBeOnTheScreen();
});

it('leaves a removed product out of the reservoir mix', async () => {
  await openCalculator('Reservoir mix');

  await pressControl('Remove Product 1');

  expect(screen.getByRole('status')).toHaveTextContent(/20 ml/);
});
