import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

test('inventory item editor', async ({ app }) => {
  await app.startTrial();
  await app.pressControl('Tools', 'tab');
  await app.pressControl(/Inventory/);
  await captureScreen(app, 'inventory-empty');
  await app.pressControl('Add your first item');
  await app.pressControl('Save item');
  await captureScreen(app, 'inventory-editor-errors');
  await app.fillField('In stock', '1000');
  await app.fillField('Alert me at', '150');
  await app.pressControl(/^Deduct when I feed/);
  await app.fillField('Search products', 'zucchini');
  await captureScreen(app, 'inventory-product-no-match');
  await app.fillField('Search products', 'bloom a');
  await captureScreen(app, 'inventory-product');
  await app.pressControl('Bloom A Athena', 'radio');
  await captureScreen(app, 'inventory-editor');
});

test('inventory list', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.pressControl('Tools', 'tab');
  await app.pressControl(/Inventory/);
  await captureScreen(app, 'inventory');
  await app.pressControl('Restock Cannaboost');
  await captureScreen(app, 'inventory-restock');
  await app.pressControl('Close');
  await app.runDevAction('Expired');
  await captureScreen(app, 'inventory-read-only');
});
