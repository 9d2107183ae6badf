import { screen } from '@testing-library/react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { buildRecipe } from '../support/builders';
import {
  pressControl,
  renderApp,
  renderAppOnTab,
  setDate,
} from '../support/renderApp';
import { createSubscribedDevice, failStatements } from '../support/testDevice';

async function openTodayOnDay(dayNumber: number) {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, {
    name: 'Tent',
    dayNumber,
    potCount: 4,
    recipe: buildRecipe(),
  });
  await renderAppOnTab(device, 'Today');
  return device;
}

it('logs the feed for all due pots with one tap', async () => {
  await openTodayOnDay(27);

  await pressControl('Log feed for all 4');

  expect(await screen.findByText(/next due Tuesday/)).toBeOnTheScreen();
});

it('makes the pots due again on Undo', async () => {
  await openTodayOnDay(27);
  await pressControl('Feed 4 pots', 'checkbox');
  await screen.findByText('Feed logged');

  await pressControl('Undo');

  expect(await screen.findByText('Feed 4 pots')).toBeOnTheScreen();
});

it('says so when the feed cannot be saved', async () => {
  failStatements(await openTodayOnDay(27), /insert into "entries"/);

  await pressControl('Log feed for all 4');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
});

it('moves the watering to tomorrow on "Still wet"', async () => {
  await openTodayOnDay(27);

  await pressControl('Still wet');
  await pressControl('Ask again tomorrow');

  expect(await screen.findByText('Next watering: tomorrow')).toBeOnTheScreen();
});

it('completes a task', async () => {
  await openTodayOnDay(27);

  await pressControl('Top above the fourth node', 'checkbox');

  expect(
    await screen.findByRole('checkbox', {
      name: 'Top above the fourth node',
      checked: true,
    })
  ).toBeOnTheScreen();
});

it('rolls over to the next day', async () => {
  await setDate(await openTodayOnDay(27), '2027-06-13');

  expect(await screen.findByText('Day 28')).toBeOnTheScreen();
});

it('returns to the previous stage on "Not yet"', async () => {
  await openTodayOnDay(46);

  await pressControl('Not yet');

  expect(await screen.findByText('Vegetative, week 5 of 5')).toBeOnTheScreen();
});

it('asks for the day of a late stage change', async () => {
  await setDate(await openTodayOnDay(46), '2027-06-15');

  await pressControl('I switched');
  await pressControl('As planned');

  expect(await screen.findByText('Flowering since 12 Jun')).toBeOnTheScreen();
});

it('counts the completed weeks of flowering on the harvest day', async () => {
  await openTodayOnDay(102);

  expect(await screen.findByText('8 weeks in flower')).toBeOnTheScreen();
});

it('shows the card of the grow whose tab is pressed', async () => {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, { name: 'Tent', dayNumber: 27 });
  createSampleGrow(device.scope, { name: 'Cabinet', dayNumber: 2 });
  await renderAppOnTab(device, 'Today');
  await screen.findByText('Day 27');

  await pressControl('Cabinet, 1 task left', 'tab');

  expect(await screen.findByText('Day 2')).toBeOnTheScreen();
});

it('says that an outdoor grow germinates indoors', async () => {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, {
    name: 'Balcony',
    dayNumber: 1,
    setting: 'outdoor',
  });
  await renderApp(device);

  await pressControl('Today', 'tab');

  expect(await screen.findByText(/^Start the seed indoors/)).toBeOnTheScreen();
});

it('counts germination in days', async () => {
  await openTodayOnDay(2);

  expect(await screen.findByText('Germination, day 2 of 3')).toBeOnTheScreen();
});
