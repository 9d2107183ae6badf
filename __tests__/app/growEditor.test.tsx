import { screen } from '@testing-library/react-native';
import { pots } from '@/database/schema/grows';
import { useSettingsStore } from '@/stores/settings.store';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

async function openEditor(name: string, settings = {}) {
  const device = await createSubscribedDevice();
  useSettingsStore.setState(settings);
  await renderApp(device);
  await pressControl('Create your first grow');
  await fillField('Name', name);
  return device;
}

it('creates a grow from a name alone', async () => {
  await openEditor('Tent');

  await pressControl('Create grow');

  expect(await screen.findByText('Check for the sprout')).toBeOnTheScreen();
});

it.each([
  ['  ', 'Fill this in'],
  ['x'.repeat(81), 'Use at most 80 characters'],
])('refuses the name %j', async (name, message) => {
  await openEditor(name);

  await pressControl('Create grow');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

it('takes the flowering time from a catalog strain', async () => {
  await openEditor('Tent');

  await pressControl(/^Strain:/);
  await fillField('Search strains', '24k gold');
  await pressControl('24K Gold', 'radio');

  expect(await screen.findByText('70 days')).toBeOnTheScreen();
});

it.each([
  ['Width', '32'],
  ['Height', '72'],
  ['Pot volume', '3'],
])('proposes a whole number for %s in imperial units', async (label, text) => {
  await openEditor('Tent', { unitSystem: 'imperial' });

  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

it('saves an untouched imperial field without rounding it', async () => {
  const { scope } = await openEditor('Tent', { unitSystem: 'imperial' });

  await pressControl('Create grow');
  await screen.findByText('Check for the sprout');

  expect(scope.database.select().from(pots).get()?.volumeL).toBeCloseTo(
    11.356235352,
    9
  );
});

it('asks before discarding typed text', async () => {
  await openEditor('Tent');

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
