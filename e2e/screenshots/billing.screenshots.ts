import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

const TRIAL_BUTTON = 'Start 7-day free trial';

test('first paywall', async ({ app }) => {
  await app.signIn();
  await expect(app.getControl(TRIAL_BUTTON)).toBeVisible();
  await captureScreen(app, 'paywall');
  await app.pressControl('Monthly', 'radio');
  await app.pressControl(/^Plus/, 'radio');
  await app.getText('Recipe import').scrollIntoViewIfNeeded();
  await captureScreen(app, 'paywall-plus');
  await app.getControl('Delete account').scrollIntoViewIfNeeded();
  await captureScreen(app, 'paywall-terms');
});

test('purchase outcomes', async ({ app }) => {
  await app.signIn();
  await app.pressControl('Restore purchases');
  await expect(app.getText('Nothing to restore')).toBeVisible();
  await captureScreen(app, 'paywall-nothing-to-restore');
  for (const [devAction, text, name] of [
    ['Purchases stay pending', 'Waiting for the store', 'pending'],
    ['Purchases are cancelled', 'Purchase cancelled', 'cancelled'],
    ['Purchases fail', 'did not go through', 'failed'],
  ] as const) {
    await app.runDevAction(devAction);
    await app.pressControl(TRIAL_BUTTON);
    await expect(app.getText(text)).toBeVisible();
    await captureScreen(app, `paywall-${name}`);
  }
});

test('store unavailable', async ({ app }) => {
  await app.signIn();
  await expect(app.getControl(TRIAL_BUTTON)).toBeVisible();
  await app.runDevAction('Go offline');
  await expect(app.getText('Prices could not be loaded')).toBeVisible();
  await captureScreen(app, 'paywall-offline');
});

test('subscription states', async ({ app }) => {
  await app.startWithSampleGrows();
  await captureScreen(app, 'subscription-trial');
  await app.runDevAction('Grace');
  await captureScreen(app, 'subscription-grace');
  await app.runDevAction('Expired');
  await captureScreen(app, 'subscription-expired');
  await app.pressControl('See plans');
  await expect(app.getControl('Subscribe to Premium yearly')).toBeVisible();
  await captureScreen(app, 'paywall-renew');
});

test('plan change', async ({ app }) => {
  await app.startTrial();
  await app.runDevAction('Plus');
  await app.pressControl('Settings', 'tab');
  await captureScreen(app, 'subscription-settings');
  await app.pressControl('Change plan');
  await expect(app.getControl('Switch to Premium yearly')).toBeVisible();
  await captureScreen(app, 'paywall-change');
  await app.pressControl('Close');
  await app.runDevAction('Grace');
  await captureScreen(app, 'subscription-settings-grace');
  await app.runDevAction('Expired');
  await captureScreen(app, 'subscription-settings-expired');
});
