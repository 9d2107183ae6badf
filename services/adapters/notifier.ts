import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { i18n } from '@/locales/i18n';
import type { Unsubscribe } from './listenerSet';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationContent {
  title: string;
  body: string;
}

/** The screen that a tap opens. A scheduled notification opens Today. */
export type NotificationTarget = 'today' | 'inventory';
export type TapListener = (target: NotificationTarget) => void;

/** Local notifications. */
export interface Notifier {
  /** Returns the id to pass to `cancel`. */
  schedule(time: Date, content: NotificationContent): Promise<string>;
  cancel(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  notifyNow(
    content: NotificationContent,
    target: NotificationTarget
  ): Promise<void>;
  /** Never prompts the user. Android reports `denied` before the first prompt too. */
  getPermissionStatus(): Promise<NotificationPermission>;
  /** Prompts only if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Also reports the tap that launched the app. */
  addTapListener(listener: TapListener): Unsubscribe;
}

const CHANNEL_ID = 'reminders';

export class ExpoNotifier implements Notifier {
  constructor() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  }

  async schedule(time: Date, content: NotificationContent): Promise<string> {
    await this.createChannel();
    return Notifications.scheduleNotificationAsync({
      content,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  }

  cancel(id: string): Promise<void> {
    return Notifications.cancelScheduledNotificationAsync(id);
  }

  async listScheduledIds(): Promise<string[]> {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(request => request.identifier);
  }

  async notifyNow(
    content: NotificationContent,
    target: NotificationTarget
  ): Promise<void> {
    await this.createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { ...content, data: { target } },
      trigger: { channelId: CHANNEL_ID },
    });
  }

  async getPermissionStatus(): Promise<NotificationPermission> {
    return (await Notifications.getPermissionsAsync()).status;
  }

  async requestPermission(): Promise<NotificationPermission> {
    // Android 13 shows the prompt only once a channel exists.
    await this.createChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  }

  openSystemSettings(): Promise<void> {
    return Linking.openSettings();
  }

  addTapListener(listener: TapListener): Unsubscribe {
    const handleTap = ({
      notification,
    }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      const target = notification.request.content.data?.['target'];
      listener(target === 'inventory' ? target : 'today');
    };
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  }

  private async createChannel(): Promise<void> {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('reminders.channelName'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}
