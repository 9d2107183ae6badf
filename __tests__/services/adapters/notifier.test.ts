import * as Notifications from 'expo-notifications';
import { ExpoNotifier } from '@/services/adapters/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [
    { identifier: 'first' },
    { identifier: 'second' },
  ],
  getLastNotificationResponse: jest.fn(() => ({
    notification: { request: { content: { data: { target: 'inventory' } } } },
  })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

beforeEach(() => jest.clearAllMocks());

it('schedules a date trigger on the reminder channel', async () => {
  const date = new Date('2027-06-12T08:00');
  const content = { title: '1 task today', body: 'Water 4 pots' };

  await new ExpoNotifier().schedule(date, content);

  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content,
    trigger: { type: 'date', date, channelId: 'reminders' },
  });
});

it('lists the ids that the system holds', async () => {
  expect(await new ExpoNotifier().listScheduledIds()).toEqual([
    'first',
    'second',
  ]);
});

it('creates the channel before it requests the permission', async () => {
  await new ExpoNotifier().requestPermission();

  expect(
    notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]
  ).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0]!
  );
});

it('reports and clears the tap that launched the app', () => {
  const listener = jest.fn();

  new ExpoNotifier().addTapListener(listener);

  expect(listener.mock.calls).toEqual([['inventory']]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('reports no tap after a launch from the home screen', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(null);
  const listener = jest.fn();

  new ExpoNotifier().addTapListener(listener);

  expect(listener).not.toHaveBeenCalled();
});
