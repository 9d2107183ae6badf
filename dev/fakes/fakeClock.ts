import type { Clock } from '@/services/adapters/clock';
import { ListenerSet, type Unsubscribe } from '@/services/adapters/listenerSet';

/** Stands still until `setNow` is called. */
export class FakeClock implements Clock {
  private readonly listeners = new ListenerSet();

  constructor(private now: Date) {}

  getNow(): Date {
    return this.now;
  }

  setNow(now: Date): void {
    this.now = now;
    this.listeners.notify();
  }

  addChangeListener(listener: () => void): Unsubscribe {
    return this.listeners.add(listener);
  }
}
