import { screen } from '@testing-library/react-native';
import { loadLongNameSamples } from '@/dev/samples/sampleLongNames';
import { useSettingsStore } from '@/stores/settings.store';
import {
  createJournalDevice,
  getTimeDaysAgo,
  type JournalDevice,
} from '../support/journalDevice';
import {
  fillField,
  openGrow,
  pressControl,
  renderApp,
  renderAppOnTab,
} from '../support/renderApp';
import { setEntitlement } from '../support/testDevice';

let device: JournalDevice;
beforeEach(async () => {
  device = await createJournalDevice();
});

async function openJournal() {
  await renderApp(device);
  await openGrow('Tent', 'Journal');
}

it('saves a feed above the EC range and shows it as one amber row', async () => {
  await openJournal();
  await pressControl('Log');
  await fillField('EC', '1,7');
  expect(screen.getByText('Above this week’s 1.0–\u20601.4')).toBeOnTheScreen();
  await pressControl('Save entry');

  expect(
    await screen.findByRole('button', { name: /^Feed · 2 pots/ })
  ).toHaveTextContent(/4\.4 L · EC 1\.7.*EC high/);
});

it('changes no untouched value when an entry is edited in imperial units', async () => {
  await device.addEntry({
    type: 'climate',
    tempC: 24.37,
    rh: 60,
    time: getTimeDaysAgo(2),
  });
  useSettingsStore.setState({ unitSystem: 'imperial' });
  await openJournal();
  await pressControl(/^Climate/);
  await fillField('Humidity', '55');
  await pressControl('Save entry');
  await screen.findByText('Entry saved');

  expect(device.listBatches()).toMatchObject([
    { tempC: 24.37, rh: 55, ...getTimeDaysAgo(2) },
  ]);
});

describe('a feed of 12 products', () => {
  beforeEach(async () => {
    loadLongNameSamples(device.scope);
    await renderApp(device);
    await openGrow(/^The long tent/, 'Journal');
    await pressControl('Log');
    await screen.findByText(/^Base A ·/);
  });

  it('starts with its doses collapsed', () => {
    expect(screen.queryByText(/^Bloom booster ·/)).toBeNull();
  });

  it('shows the last dose once expanded', async () => {
    await pressControl('Show all 12 products');

    expect(screen.getByText(/^Bloom booster ·/)).toBeOnTheScreen();
  });
});

it('back-dates an entry to 00:30', async () => {
  await openJournal();
  await pressControl('Log');
  await pressControl('When: Today, 07:00');
  await pressControl('Time: 07:00');
  await pressControl('Hour: 0', 'radio');
  await pressControl('Minute: 30', 'radio');
  await pressControl('Set to 00:30');
  await pressControl('Done');
  await pressControl('Save entry');

  expect(await screen.findByText('00:30')).toBeOnTheScreen();
});

it('deletes an entry and restores it with Undo', async () => {
  await device.addEntry({ type: 'note', note: 'New fan' });
  await openJournal();
  await pressControl(/^Note/);
  await pressControl('Delete entry');
  await screen.findByText('Nothing logged yet');
  await pressControl('Undo');

  expect(await screen.findByText('New fan')).toBeOnTheScreen();
});

it('offers to clear a filter that matches nothing', async () => {
  await device.addFeed();
  await openJournal();
  await pressControl('Type');
  await pressControl('Problem', 'radio');
  await pressControl('Clear filters');

  expect(await screen.findByText('Feed · 2 pots')).toBeOnTheScreen();
});

it('counts the readings of the chosen chart that are on target', async () => {
  await device.addFeed({ ph: 6.4, ecIn: 1.2, time: getTimeDaysAgo(7) });
  await device.addFeed({ ph: 6.4, ecIn: 1.2 });
  await openJournal();
  await pressControl('Chart: pH in');
  await pressControl('EC in', 'radio');

  expect(
    await screen.findByText('Target 1.0–\u20601.4 · 1 of 2 on target')
  ).toBeOnTheScreen();
});

it('shows a logged reading beside its target on Today', async () => {
  await renderAppOnTab(device, 'Today');
  await pressControl('Log a reading');
  await fillField('Temperature', '31');
  await pressControl('Save entry');

  expect(await screen.findByLabelText('31 °C, high')).toBeOnTheScreen();
});

it('shows an entry but allows no change after expiry', async () => {
  await device.addEntry({ type: 'note', note: 'New fan' });
  setEntitlement(device, 'plus', 'expired');
  await openJournal();
  await pressControl(/^Note/);

  expect(await screen.findByDisplayValue('New fan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save entry' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete entry' })).toBeDisabled();
});
