import { screen, waitFor } from '@testing-library/react-native';
import { saveSampleItem } from '@/dev/samples/sampleInventory';
import {
  fillField,
  openTool,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

const NOTIFICATION = {
  title: 'Running low: Sticky traps',
  body: 'You have 1 piece left.',
};

/** Sets an item with quantity 5 and threshold 2 to 1, and waits for a notification. */
async function lowerQuantity() {
  const device = await createSubscribedDevice();
  saveSampleItem(device.scope, {
    name: 'Sticky traps',
    unit: 'count',
    quantity: '5',
    lowThreshold: '2',
  });
  await renderApp(device);
  await openTool('Inventory');
  await pressControl(/^Sticky traps/);
  await fillField('In stock', '1');
  await pressControl('Save item');
  await waitFor(() =>
    expect(device.adapters.notifier.delivered).not.toEqual([])
  );
  return device;
}

it('flags the item and sends one notification when quantity 5 with threshold 2 is set to 1', async () => {
  const { adapters } = await lowerQuantity();

  expect(await screen.findByText('Low')).toBeOnTheScreen();
  expect(adapters.notifier.delivered).toEqual([NOTIFICATION]);
});

it('sends no other notification when the quantity falls further after a restart', async () => {
  const device = await lowerQuantity();
  await restartApp(device);
  await openTool('Inventory');

  await pressControl('Take 1 piece from Sticky traps');

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
  expect(device.adapters.notifier.delivered).toEqual([NOTIFICATION]);
});
