import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import {
  pressControl,
  renderAppOnTab,
  restartApp,
  setOffline,
} from '../support/renderApp';
import { createSubscribedDevice, setEntitlement } from '../support/testDevice';

it('shows Today in US gallons after Imperial is chosen', async () => {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, {
    name: 'Tent',
    dayNumber: 27,
    potCount: 1,
    potVolumeL: 11,
  });
  await renderAppOnTab(device, 'Settings');

  await pressControl('Units');
  await pressControl('Imperial', 'radio');
  await pressControl('Today', 'tab');

  expect(await screen.findByText('0.58 US gal')).toBeOnTheScreen();
});

it('keeps a choice after a restart', async () => {
  const device = await createSubscribedDevice();
  await renderAppOnTab(device, 'Settings');
  await pressControl('Region');
  await pressControl('Netherlands', 'radio');

  await restartApp(device);
  await pressControl('Settings', 'tab');

  expect(await screen.findByText('Netherlands')).toBeOnTheScreen();
});

it('shows the catalog credits and the educational notice in About', async () => {
  await renderAppOnTab(await createSubscribedDevice(), 'Settings');

  await pressControl('About Canoplan');

  expect(await screen.findByText('For education only')).toBeOnTheScreen();
  expect(screen.getByText(/Database by Shannon Goddard/)).toBeOnTheScreen();
  expect(screen.getByText(/© 2026 Loyal9 LLC/)).toBeOnTheScreen();
});

it('opens the source of a credit from About', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderAppOnTab(await createSubscribedDevice(), 'Settings');
  await pressControl('About Canoplan');

  await pressControl('Strains: GitHub');

  expect(openUrl).toHaveBeenCalledWith(
    'https://github.com/Shannon-Goddard/ci-strains-pro'
  );
});

it('deletes the account while the subscription is expired', async () => {
  const device = await createSubscribedDevice();
  setEntitlement(device, 'premium', 'expired');
  device.server.setRoute('DELETE /account', () => ({ status: 204 }));
  await renderAppOnTab(device, 'Settings');

  await pressControl('Delete account');
  await pressControl('Delete everything');

  expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  expect(screen.getByText('Sign in with your email')).toBeOnTheScreen();
});

it('sends no request when the deletion is cancelled', async () => {
  const device = await createSubscribedDevice();
  await renderAppOnTab(device, 'Settings');

  await pressControl('Delete account');
  await pressControl('Cancel');

  expect(device.server.listRequests('DELETE /account')).toEqual([]);
});

it('says that deleting the account needs a connection', async () => {
  await renderAppOnTab(await createSubscribedDevice(), 'Settings');
  await setOffline(true);

  await pressControl('Delete account');
  await pressControl('Delete everything');

  expect(await screen.findByText(/^Needs connection/)).toBeOnTheScreen();
});
