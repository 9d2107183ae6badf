import { screen, waitFor } from '@testing-library/react-native';
import { listInventoryItems } from '@/database/inventory/inventory.repository';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { saveSampleItem } from '@/dev/samples/sampleInventory';
import type { InventoryFormInput } from '@/domain/inventory/inventoryForm';
import { buildRecipe } from '../support/builders';
import {
  fillField,
  openTool,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { createSubscribedDevice, setEntitlement } from '../support/testDevice';

async function openInventory(...items: Partial<InventoryFormInput>[]) {
  const device = await createSubscribedDevice();
  for (const fields of items) saveSampleItem(device.scope, fields);
  await renderApp(device);
  await openTool('Inventory');
  return device;
}

it('creates an item in litres that takes its name from the linked product', async () => {
  const { scope } = await openInventory();

  await pressControl('Add your first item');
  await fillField('In stock', '1,5');
  await fillField('Alert me at', '0.25');
  await pressControl('L', 'radio');
  await pressControl(/^Deduct when I feed/);
  await fillField('Search products', 'rhizotonic');
  await pressControl(/^Rhizotonic/, 'radio');
  await pressControl('Save item');

  expect(await screen.findByText('1.5 L')).toBeOnTheScreen();
  expect(listInventoryItems(scope.database)).toMatchObject([
    {
      name: 'Rhizotonic',
      quantity: 1500,
      lowThreshold: 250,
      productLink: { brand: 'CANNA', name: 'Rhizotonic' },
    },
  ]);
});

it('clears the low flag after a restock', async () => {
  await openInventory({ name: 'Bloom', quantity: '50' });

  await pressControl('Restock Bloom');
  await fillField('Amount to add', '500');
  await pressControl('Add to stock');

  expect(await screen.findByText('550 ml')).toBeOnTheScreen();
  expect(screen.queryByText('Low')).toBeNull();
});

it('keeps a card in its position when a quick adjustment makes it low', async () => {
  await openInventory({ name: 'Bloom' }, { name: 'Zyme', quantity: '105' });

  await pressControl(/^Take 10.ml from Zyme/);

  await screen.findByText('Low');
  expect(
    screen.getAllByRole('button', { name: /^Restock / })[1]
  ).toHaveAccessibleName('Restock Zyme');
});

it('deletes an item after confirmation', async () => {
  await openInventory({ name: 'Bloom' });

  await pressControl(/^Bloom/);
  await pressControl('Delete item');
  await pressControl('Delete');

  expect(await screen.findByText('Nothing on the shelf yet')).toBeOnTheScreen();
});

it('notifies when the one-tap feed takes an item to its threshold', async () => {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, {
    name: 'Tent',
    dayNumber: 27,
    recipe: buildRecipe(),
    potCount: 1,
  });
  saveSampleItem(device.scope, {
    product: { brand: '', name: 'Grow' },
    quantity: '104.4',
  });
  await renderApp(device);

  await pressControl('Today', 'tab');
  await pressControl(/^Feed/, 'checkbox');

  await screen.findByText('Undo');
  await waitFor(() =>
    expect(device.adapters.notifier.delivered).toEqual([
      { title: 'Running low: Grow', body: 'You have 100\u00a0ml left.' },
    ])
  );
});

it('shows the stock with its controls disabled after the subscription expired', async () => {
  const device = await createSubscribedDevice();
  saveSampleItem(device.scope, { name: 'Bloom', quantity: '500' });
  setEntitlement(device, 'premium', 'expired');
  await renderApp(device);

  await openTool('Inventory');

  expect(await screen.findByText('500 ml')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restock Bloom' })).toBeDisabled();
});
