import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { environment } from '@/config/environment';
import { useDevStore } from '@/dev/dev.store';
import { listSentProofs } from '../support/billingRoutes';
import { pressControl, renderApp, setOffline } from '../support/renderApp';
import { createTestDevice, signInOnDevice } from '../support/testDevice';

const TRIAL_BUTTON = 'Start 7-day free trial';

async function renderPaywall() {
  const device = await createTestDevice();
  await signInOnDevice(device);
  await renderApp(device);
  return device;
}

it("shows the store's prices, the yearly saving and the renewal terms", async () => {
  await renderPaywall();

  expect(
    await screen.findByRole('radio', { name: 'Premium', checked: true })
  ).toHaveTextContent(/€59.99 \/ year.*€5.00 a month/);
  expect(screen.getByText('Save 37%')).toBeOnTheScreen();
  expect(
    screen.getByText('Then €59.99 a year. Renews until you cancel.')
  ).toBeOnTheScreen();
});

it('buys the selected plan and opens the grow list', async () => {
  const device = await renderPaywall();
  await pressControl('Monthly', 'radio');
  await pressControl('Plus', 'radio');

  await pressControl(TRIAL_BUTTON);

  expect(await screen.findByText('Nothing growing yet')).toBeOnTheScreen();
  expect(listSentProofs(device)).toEqual([
    'fake:plus:monthly:trial:account-grower',
  ]);
});

it('opens the store once for a double tap', async () => {
  const { adapters } = await renderPaywall();
  const purchase = jest.spyOn(adapters.billing, 'purchase');
  const button = await screen.findByRole('button', { name: TRIAL_BUTTON });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByText('Nothing growing yet');
  expect(purchase).toHaveBeenCalledTimes(1);
});

it.each([
  ['pending', /Waiting for the store/],
  ['cancelled', /You were not charged/],
  ['failed', /The purchase did not go through/],
] as const)('explains a %s purchase', async (purchaseOutcome, expectedText) => {
  useDevStore.setState({ purchaseOutcome });
  await renderPaywall();

  await pressControl(TRIAL_BUTTON);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the grow list after a restore', async () => {
  const { adapters } = await renderPaywall();
  await screen.findByRole('button', { name: TRIAL_BUTTON });
  adapters.billing.setEntitlement({
    tier: 'plus',
    period: 'yearly',
    status: 'active',
  });

  await pressControl('Restore purchases');

  expect(await screen.findByText('Nothing growing yet')).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await renderPaywall();

  await pressControl('Restore purchases');

  expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
});

it('loads the prices when the connection returns', async () => {
  await renderPaywall();
  await setOffline(true);
  await screen.findByText('Prices could not be loaded');

  await setOffline(false);

  expect(
    await screen.findByRole('button', { name: TRIAL_BUTTON })
  ).toBeEnabled();
});

it('links to the configured terms', async () => {
  jest.replaceProperty(environment, 'termsUrl', 'https://example.com/terms');
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderPaywall();

  await pressControl('Terms of use');

  expect(openUrl).toHaveBeenCalledWith('https://example.com/terms');
});

it.each(['Sign out', 'Delete account'])(
  'offers "%s" without a subscription',
  async name => {
    await renderPaywall();

    expect(await screen.findByRole('button', { name })).toBeEnabled();
  }
);
