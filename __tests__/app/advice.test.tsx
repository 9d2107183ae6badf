import { screen, waitFor } from '@testing-library/react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { saveSampleItem } from '@/dev/samples/sampleInventory';
import { createJournalDevice, getTimeDaysAgo } from '../support/journalDevice';
import {
  fillField,
  openGrow,
  pressControl,
  renderApp,
  renderAppOnTab,
} from '../support/renderApp';
import { failStatements, setEntitlement } from '../support/testDevice';

const RUNOFF_TITLE = 'Salts are building up';

async function createHighRunoffDevice() {
  const device = await createJournalDevice();
  await device.addFeed({ ecIn: 1.2, runoffEc: 2.4, time: getTimeDaysAgo(6) });
  await device.addFeed({ ecIn: 1.2, runoffEc: 2.6, time: getTimeDaysAgo(3) });
  return device;
}

async function expectRemoved(text: string | RegExp) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

it('names the readings behind the advice', async () => {
  await renderAppOnTab(await createHighRunoffDevice(), 'Today');

  expect(await screen.findByText('1.2 → 2.6')).toBeOnTheScreen();
});

it("lowers today's doses when the advice is applied", async () => {
  await renderAppOnTab(await createHighRunoffDevice(), 'Today');

  await pressControl('Feed at 75 %');

  expect(await screen.findByText(/^1\.5 ml\/L/)).toBeOnTheScreen();
});

it('restores dismissed advice on Undo', async () => {
  await renderAppOnTab(await createHighRunoffDevice(), 'Today');
  await pressControl(`Dismiss: ${RUNOFF_TITLE}`);
  await expectRemoved(RUNOFF_TITLE);

  await pressControl('Undo');

  expect(await screen.findByText(RUNOFF_TITLE)).toBeOnTheScreen();
});

it('removes the mould advice after a lower reading', async () => {
  const device = await createJournalDevice({ dayNumber: 60 });
  await device.addEntry({ type: 'climate', rh: 68, time: getTimeDaysAgo(1) });
  await renderAppOnTab(device, 'Today');

  await pressControl('Measure again');
  await fillField('Humidity', '48');
  await pressControl('Save entry');
  await screen.findByText('Day 60');

  await expectRemoved('Mould risk in the room');
});

it('removes the stock advice after a restock', async () => {
  const device = await createJournalDevice();
  saveSampleItem(device.scope, {
    product: { brand: '', name: 'Grow' },
    quantity: 40,
    lowThreshold: 5,
  });
  await renderAppOnTab(device, 'Today');
  await screen.findByText('Grow runs out on 24 Jun');

  await pressControl('Restock');
  await pressControl('Add to stock');
  await screen.findByRole('button', { name: 'Undo' });

  await expectRemoved(/^Grow runs out/);
});

it('counts every active grow against the stock', async () => {
  const device = await createJournalDevice();
  createSampleGrow(device.scope, {
    name: 'Second',
    dayNumber: 27,
    recipe: device.state.grow.recipe,
  });
  saveSampleItem(device.scope, {
    product: { brand: '', name: 'Grow' },
    quantity: 100,
    lowThreshold: 5,
  });
  await renderApp(device);

  await openGrow('Tent');

  // 7 feeds × 5 pots × 4.4 ml = 154 ml
  expect(await screen.findByText('54 ml')).toBeOnTheScreen();
});

it('disables the action after the subscription has expired', async () => {
  const device = await createHighRunoffDevice();
  setEntitlement(device, 'premium', 'expired');

  await renderAppOnTab(device, 'Today');

  expect(
    await screen.findByRole('button', { name: 'Feed at 75 %' })
  ).toBeDisabled();
});

it('shows an error when the advice cannot be read', async () => {
  const device = await createJournalDevice();
  failStatements(device, /from "advice_dismissals"/);

  await renderAppOnTab(device, 'Today');

  expect(
    await screen.findByText('Today’s advice could not be loaded.')
  ).toBeOnTheScreen();
});
