import { screen } from '@testing-library/react-native';
import { logDueWatering } from '@/services/plan/watering.service';
import { useSettingsStore } from '@/stores/settings.store';
import { openRoom } from '../support/openRoom';
import {
  fillField,
  openGrow,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { createTestRoom } from '../support/testRoom';

async function choosePotOption(name: string) {
  await pressControl(/^Pot A/);
  await pressControl('Pot options');
  await pressControl(name);
}

it('adds a named pot', async () => {
  await openRoom();
  await pressControl('Add pot');
  await fillField('Plant name', 'Late starter');
  await pressControl('Save pot');
  expect(await screen.findByText('Pot C · Late starter')).toBeOnTheScreen();
});

it('moves a pot without dragging', async () => {
  const { readPot } = await openRoom();
  await choosePotOption('Edit pot');
  await fillField('From the back', '20,5');
  await pressControl('Save pot');
  await screen.findByText('Pot A saved');
  expect(readPot()).toMatchObject({ xCm: 25, yCm: 20.5 });
});

it('changes no untouched value when a pot is saved in imperial units', async () => {
  const { device, readPot } = await createTestRoom();
  const pot = readPot();
  useSettingsStore.setState({ unitSystem: 'imperial' });
  await renderApp(device);
  await openGrow('Tent', 'Room');
  await choosePotOption('Edit pot');
  await pressControl('Save pot');
  await screen.findByText('Pot A saved');
  expect(readPot()).toEqual(pot);
});

it('shows a pot’s next watering with the amount of the stage that it falls in', async () => {
  const { device, scope, growId } = await createTestRoom({ dayNumber: 45 });
  logDueWatering(scope, growId);
  await renderApp(device);
  await openGrow('Tent', 'Room');
  await pressControl(/^Pot A/);
  expect(await screen.findByText('Due Monday')).toBeOnTheScreen();
  expect(screen.getByText('2.75 L')).toBeOnTheScreen();
});

it('shows the larger amount after a transplant', async () => {
  await openRoom();
  await choosePotOption('Transplant');
  await fillField('New pot volume', '20');
  await pressControl('Save transplant');
  expect(
    await screen.findByText('Transplanted from 11 L on 12 Jun')
  ).toBeOnTheScreen();
  expect(screen.getByText('4 L')).toBeOnTheScreen();
});

it('puts a removed pot back from the list of removed pots', async () => {
  await openRoom();
  await choosePotOption('Remove pot');
  await pressControl('Back');
  await pressControl('Removed pots');
  await pressControl('Pot A');
  await pressControl('Put it back');
  expect(await screen.findByText('Next watering')).toBeOnTheScreen();
});

it('warns about the overlap after a custom lamp is added', async () => {
  await openRoom();
  await pressControl('Add lamp');
  await pressControl('Enter your own lamp');
  await fillField('Lit width', '30');
  await pressControl('Use this lamp');
  expect(
    await screen.findByText('Two lamps overlap by 30 cm. Watch for light burn.')
  ).toBeOnTheScreen();
});

it('halves each pot’s PPFD when the lamp is dimmed to 50 %', async () => {
  await openRoom();
  await pressControl('LED 200 W');
  await fillField('Dimmer', '50');
  await pressControl('Save lamp');
  expect(await screen.findAllByText('250 PPFD')).toHaveLength(2);
});

it('refuses a lamp height above the ceiling', async () => {
  await openRoom();
  await pressControl('LED 200 W');
  await fillField('Height above canopy', '250');
  await pressControl('Save lamp');
  expect(await screen.findByText('Enter 5 to 200 cm')).toBeOnTheScreen();
});

it('asks for a lamp once the last one is removed', async () => {
  await openRoom();
  await pressControl('LED 200 W');
  await pressControl('Remove lamp');
  expect(await screen.findByText(/^No lamp here/)).toBeOnTheScreen();
});

it('redraws the layout at a new room size', async () => {
  await openRoom();
  await pressControl('Room size');
  await fillField('Width', '60');
  await pressControl('Save size');
  expect(
    await screen.findByLabelText(/^Layout to scale, 60 × 100 cm/)
  ).toBeOnTheScreen();
});

it('shows nothing about lamps on an outdoor plot', async () => {
  await openRoom({ setting: 'outdoor' });
  expect(await screen.findByText('Plot size')).toBeOnTheScreen();
  expect(screen.queryAllByText(/lamp|PPFD/)).toEqual([]);
});
