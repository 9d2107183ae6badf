import { screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { pressControl, renderApp, setOffline } from '../support/renderApp';
import { createSubscribedDevice, failStatements } from '../support/testDevice';

jest.mock('expo-splash-screen', () => ({
  hide: jest.fn(),
  preventAutoHideAsync: jest.fn(),
}));

beforeEach(() => jest.mocked(hideSplashScreen).mockClear());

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

it('keeps the splash screen until the database is migrated', async () => {
  const device = await createDeviceWithGrow();
  const getHideCount = () => jest.mocked(hideSplashScreen).mock.calls.length;
  let hideCountAtMigration;
  device.adapters.databaseStorage.onStatement = source => {
    if (source.includes('__drizzle_migrations'))
      hideCountAtMigration = getHideCount();
  };

  await renderApp(device);

  expect([hideCountAtMigration, getHideCount()]).toEqual([0, 1]);
});

it('hides the splash screen after a failed migration', async () => {
  const device = await createDeviceWithGrow();
  failStatements(device, /__drizzle_migrations/);

  await renderApp(device);

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

it('asks for an update when a newer version migrated the database', async () => {
  const device = await createDeviceWithGrow();
  device.scope.database.run(
    "INSERT INTO __drizzle_migrations (hash, created_at) SELECT '', max(created_at) + 1 FROM __drizzle_migrations"
  );

  await renderApp(device);

  expect(
    await screen.findByText(/^A newer version of Canoplan/)
  ).toBeOnTheScreen();
});
