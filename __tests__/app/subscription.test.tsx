import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useDevStore } from '@/dev/dev.store';
import type { Entitlement } from '@/domain/billing/entitlement';
import {
  addBillingRoutes,
  listSentProofs,
  rejectProofs,
} from '../support/billingRoutes';
import {
  pressControl,
  renderApp,
  restartApp,
  setDate,
  setOffline,
} from '../support/renderApp';
import {
  createSubscribedDevice,
  setEntitlement,
  type TestDevice,
} from '../support/testDevice';

const PREMIUM = { tier: 'premium', period: 'yearly' } as const;
const RENEWAL_PROOF = 'fake:premium:yearly:active:account-grower';

async function renderSubscriber(
  tier: Entitlement['tier'],
  status: Entitlement['status']
) {
  const device = await createSubscribedDevice();
  addBillingRoutes(device);
  setEntitlement(device, tier, status);
  await renderApp(device);
  await waitFor(() => expect(listSentProofs(device)).toHaveLength(1));
  return device;
}

async function reportPremiumPayment({ adapters }: TestDevice) {
  adapters.billing.setEntitlement({ ...PREMIUM, status: 'active' });
  await act(async () => adapters.billing.notifyListeners());
}

it('counts down the days of a trial', async () => {
  const device = await renderSubscriber('premium', 'trial');

  await setDate(device, '2027-06-16');

  expect(await screen.findByText('3 days left')).toBeOnTheScreen();
});

it('keeps access and shows a banner during the grace period', async () => {
  await renderSubscriber('premium', 'grace');

  expect(
    await screen.findByRole('button', { name: 'Create your first grow' })
  ).toBeEnabled();
  expect(screen.getByText(/Your last payment failed/)).toBeOnTheScreen();
});

it('becomes read-only on foreground after the subscription has ended', async () => {
  const device = await renderSubscriber('premium', 'trial');
  device.adapters.billing.setEntitlement({ ...PREMIUM, status: 'expired' });

  await setDate(device, '2027-06-20');

  expect(
    await screen.findByText(/Your subscription has ended/)
  ).toBeOnTheScreen();
});

it('keeps access after an offline restart past the renewal date', async () => {
  const device = await renderSubscriber('premium', 'trial');
  await setOffline(true);
  device.adapters.billing.setEntitlement({ ...PREMIUM, status: 'expired' });
  await setDate(device, '2027-06-20');

  await restartApp(device);

  expect(
    await screen.findByRole('button', { name: 'Create your first grow' })
  ).toBeEnabled();
});

it('sends the proof of an offline renewal on reconnection', async () => {
  const device = await renderSubscriber('premium', 'trial');
  await setOffline(true);
  await reportPremiumPayment(device);

  await setOffline(false);

  await waitFor(() => expect(listSentProofs(device)).toContain(RENEWAL_PROOF));
});

it('sends a proof again a minute after a server failure', async () => {
  const device = await renderSubscriber('premium', 'trial');
  rejectProofs(device, 503, 'store_unavailable');
  await reportPremiumPayment(device);

  await act(async () => jest.advanceTimersByTime(60_000));

  expect(listSentProofs(device).slice(1)).toEqual([
    RENEWAL_PROOF,
    RENEWAL_PROOF,
  ]);
});

it("opens the store's management page from Settings", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSubscriber('plus', 'active');
  await pressControl('Settings', 'tab');

  await pressControl('Manage in the store');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/subscriptions');
});

describe('a plan change', () => {
  async function switchToPremium() {
    const device = await renderSubscriber('plus', 'active');
    await pressControl('Settings', 'tab');
    await pressControl('Change plan');
    await pressControl('Switch to Premium yearly');
    return device;
  }

  it('returns to Settings with the new plan', async () => {
    await switchToPremium();

    expect(await screen.findByText('Premium yearly')).toBeOnTheScreen();
  });

  it('closes the paywall when its pending payment is approved', async () => {
    useDevStore.setState({ purchaseOutcome: 'pending' });
    const device = await switchToPremium();
    await screen.findByText('Waiting for the store');

    await reportPremiumPayment(device);

    expect(await screen.findByText('Premium yearly')).toBeOnTheScreen();
  });
});
