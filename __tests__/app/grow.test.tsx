import { screen } from '@testing-library/react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import {
  fillField,
  openGrow,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

async function openSection(section: string) {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, { name: 'Tent', dayNumber: 27 });
  await renderApp(device);
  await openGrow('Tent', section);
}

async function selectMenuItem(name: string) {
  await openSection('Today');
  await pressControl('Grow options');
  await pressControl(name);
}

it('opens a later day’s card from the calendar', async () => {
  await openSection('Plan');

  await pressControl('Wednesday 16 June · Prune or train');

  expect(await screen.findByText('Low-stress training')).toBeOnTheScreen();
});

it('starts the next stage today', async () => {
  await openSection('Plan');

  await pressControl('Start flowering today');

  expect(await screen.findByText('Day 27 · Flowering')).toBeOnTheScreen();
});

it('renames a grow', async () => {
  await selectMenuItem('Edit grow');

  await fillField('Name', 'Cellar');
  await pressControl('Save changes');

  expect(
    await screen.findByRole('heading', { name: 'Cellar' })
  ).toBeOnTheScreen();
});

it('finishes a grow', async () => {
  await selectMenuItem('Finish grow');

  expect(await screen.findByText('Finished on 12 June 2027')).toBeOnTheScreen();
});

it('deletes a grow after confirmation', async () => {
  await selectMenuItem('Delete grow');

  await pressControl('Delete');

  expect(await screen.findByText('Nothing growing yet')).toBeOnTheScreen();
});
