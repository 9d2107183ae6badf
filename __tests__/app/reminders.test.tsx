import { act, screen, waitFor } from '@testing-library/react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { TODAY } from '../support/builders';
import {
  fillField,
  pressControl,
  renderApp,
  renderAppOnTab,
  setDate,
} from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';
import { runInTimeZone } from '../support/timeZone';

async function createDeviceWithGrow() {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, { name: 'Tent', dayNumber: 25, potCount: 4 });
  return { device, notifier: device.adapters.notifier };
}

it('requests the permission only after the first grow is created', async () => {
  const device = await createSubscribedDevice();
  const { notifier } = device.adapters;
  await renderApp(device);
  await pressControl('Create your first grow');
  await fillField('Name', 'Tent');
  expect(notifier.permission).toBe('undetermined');

  await pressControl('Create grow');

  await waitFor(() => expect(notifier.permission).toBe('granted'));
});

it('offers the system settings when the permission is denied', async () => {
  const { device, notifier } = await createDeviceWithGrow();
  notifier.promptResult = 'denied';
  await renderAppOnTab(device, 'Today');

  await pressControl('Open phone settings');

  expect(notifier.settingsOpenCount).toBe(1);
});

it('schedules reminders on return from granting the permission', async () => {
  const { device, notifier } = await createDeviceWithGrow();
  notifier.promptResult = 'denied';
  await renderAppOnTab(device, 'Today');
  await screen.findByText(/^Notifications are off/);

  notifier.permission = 'granted';
  await setDate(device, TODAY);

  await waitFor(() =>
    expect(screen.queryByText(/^Notifications are off/)).not.toBeOnTheScreen()
  );
  await waitFor(() => expect(notifier.scheduled.size).toBe(30));
});

it('removes a logged watering from the reminder', async () => {
  const { device, notifier } = await createDeviceWithGrow();
  await renderAppOnTab(device, 'Today');

  await pressControl('Log water for all 4');

  await waitFor(() =>
    expect([...notifier.scheduled.values()][0]?.body).toBe(
      'Check under the leaves'
    )
  );
});

it('moves the reminder to 08:00 in a new time zone on return to the foreground', async () => {
  const { device, notifier } = await createDeviceWithGrow();
  const getFirstTime = () =>
    [...notifier.scheduled.values()][0]?.time.toISOString();
  await renderApp(device);
  await waitFor(() => expect(getFirstTime()).toBe('2027-06-12T15:00:00.000Z'));

  await runInTimeZone('Europe/Berlin', async () => {
    await setDate(device, TODAY);

    await waitFor(() =>
      expect(getFirstTime()).toBe('2027-06-12T06:00:00.000Z')
    );
  });
});

it('opens Today when a reminder is tapped on another screen', async () => {
  const { device, notifier } = await createDeviceWithGrow();
  await renderAppOnTab(device, 'Settings');
  await pressControl('About Canoplan');

  await act(async () => notifier.tapNotification('today'));

  expect(
    await screen.findByRole('tab', { name: 'Today', selected: true })
  ).toBeOnTheScreen();
});

it('opens Today when a reminder launches the app', async () => {
  const { device, notifier } = await createDeviceWithGrow();
  jest.spyOn(notifier, 'addTapListener').mockImplementationOnce(listener => {
    listener('today');
    return () => undefined;
  });

  await renderApp(device);

  expect(
    await screen.findByRole('button', { name: 'Log water for all 4' })
  ).toBeOnTheScreen();
});

it('opens the inventory when a low-stock notification is tapped', async () => {
  const { device, notifier } = await createDeviceWithGrow();
  await renderApp(device);

  await act(async () => notifier.tapNotification('inventory'));

  expect(
    await screen.findByRole('heading', { name: 'Inventory' })
  ).toBeOnTheScreen();
});

it('moves the reminder to the time picked in Settings', async () => {
  const { device, notifier } = await createDeviceWithGrow();
  await renderAppOnTab(device, 'Settings');
  await pressControl('Reminder time');

  await pressControl('Hour: 19', 'radio');
  await pressControl('Minute: 30', 'radio');
  await pressControl('Set to 19:30');

  await waitFor(() =>
    expect([...notifier.scheduled.values()][0]?.time).toEqual(
      new Date(`${TODAY}T19:30`)
    )
  );
});
