import { ListenerSet, type Unsubscribe } from '@/services/adapters/listenerSet';
import type {
  NotificationContent,
  NotificationPermission,
  Notifier,
} from '@/services/adapters/notifier';
import { randomUUID } from 'expo-crypto';

/** Records the calls and shows nothing. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  readonly scheduled = new Map<string, NotificationContent & { time: Date }>();
  readonly delivered: NotificationContent[] = [];
  private readonly tapListeners = new ListenerSet();

  async schedule(time: Date, content: NotificationContent): Promise<string> {
    const id = randomUUID();
    this.scheduled.set(id, { ...content, time });
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async notifyNow(content: NotificationContent): Promise<void> {
    this.delivered.push(content);
  }

  async getPermissionStatus(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return this.permission;
  }

  addTapListener(listener: () => void): Unsubscribe {
    return this.tapListeners.add(listener);
  }

  tapNotification(): void {
    this.tapListeners.notify();
  }
}
