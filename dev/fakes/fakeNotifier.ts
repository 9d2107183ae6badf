import type { Unsubscribe } from '@/services/adapters/listenerSet';
import type {
  NotificationContent,
  NotificationPermission,
  NotificationTarget,
  Notifier,
  TapListener,
} from '@/services/adapters/notifier';
import { randomUUID } from 'expo-crypto';

/** Records the calls and shows nothing. */
export class FakeNotifier implements Notifier {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the permission prompt. */
  promptResult: NotificationPermission = 'granted';
  readonly scheduled = new Map<string, NotificationContent & { time: Date }>();
  readonly delivered: NotificationContent[] = [];
  settingsOpenCount = 0;
  private readonly tapListeners = new Set<TapListener>();

  async schedule(time: Date, content: NotificationContent): Promise<string> {
    const id = randomUUID();
    this.scheduled.set(id, { ...content, time });
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.scheduled.delete(id);
  }

  async listScheduledIds(): Promise<string[]> {
    return [...this.scheduled.keys()];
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

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  addTapListener(listener: TapListener): Unsubscribe {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  /** Delivers what the system would have shown by `now`. */
  deliverDueNotifications(now: Date): void {
    for (const [id, { time, ...content }] of this.scheduled) {
      if (time > now) continue;
      this.scheduled.delete(id);
      this.delivered.push(content);
    }
  }

  tapNotification(target: NotificationTarget): void {
    this.tapListeners.forEach(listener => listener(target));
  }
}
