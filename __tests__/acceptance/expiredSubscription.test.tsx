import { screen } from '@testing-library/react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import type { Entitlement } from '@/domain/billing/entitlement';
import { openGrow, pressControl, renderApp } from '../support/renderApp';
import { createSubscribedDevice, setEntitlement } from '../support/testDevice';

async function renderExpiredApp(tier: Entitlement['tier'] = 'premium') {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, {
    name: 'Tent',
    dayNumber: 27,
    medium: 'soil',
    potCount: 1,
    potVolumeL: 11,
  });
  setEntitlement(device, tier, 'expired');
  await renderApp(device);
}

it("shows a grow's data with its create buttons disabled and a paywall link", async () => {
  await renderExpiredApp();

  await openGrow('Tent');

  expect(await screen.findByText('2.2 L')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Log' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'See plans' })).toBeEnabled();
});

it('enables the create buttons again after subscribing from the link', async () => {
  await renderExpiredApp();
  await pressControl('See plans');

  await pressControl('Subscribe to Premium yearly');

  expect(await screen.findByRole('button', { name: 'New grow' })).toBeEnabled();
});

it('opens stored grows read-only when the phone knows of no subscription', async () => {
  await renderExpiredApp('none');

  expect(await screen.findByText('Tent')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New grow' })).toBeDisabled();
});
