import { screen } from '@testing-library/react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { pressControl, renderApp, setOffline } from '../support/renderApp';
import { createSubscribedDevice, failStatements } from '../support/testDevice';

async function createDeviceWithGrow() {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, { name: 'Tent', dayNumber: 27 });
  return device;
}

it('opens the grows offline with an expired access token', async () => {
  const device = await createDeviceWithGrow();
  device.adapters.clock.setNow(new Date('2100-01-02'));
  await setOffline(true);

  await renderApp(device);

  expect(await screen.findByText('Tent')).toBeOnTheScreen();
});

it('opens the same data on retry after a failed migration', async () => {
  const device = await createDeviceWithGrow();
  failStatements(device, /__drizzle_migrations/);
  await renderApp(device);
  await screen.findByText('Your grows could not be opened');
  device.adapters.databaseStorage.onStatement = null;

  await pressControl('Try again');

  expect(await screen.findByText('Tent')).toBeOnTheScreen();
});
