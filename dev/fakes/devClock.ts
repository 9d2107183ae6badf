import { systemClock, type Clock } from '@/services/adapters/clock';
import type { Unsubscribe } from '@/services/adapters/listenerSet';
import { addDays } from 'date-fns/addDays';
import { subscribeToDevField, useDevStore } from '../dev.store';

/** The system clock, moved by the dev menu's day offset. */
export class DevClock implements Clock {
  /** Makes every subscribing effect throw, which reaches the app's error boundary. */
  isFailing = false;

  getNow(): Date {
    return addDays(systemClock.getNow(), useDevStore.getState().dayOffset);
  }

  addChangeListener(listener: () => void): Unsubscribe {
    if (this.isFailing) throw new Error('DevClock.isFailing is true');
    const subscriptions = [
      systemClock.addChangeListener(listener),
      subscribeToDevField('dayOffset', listener),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }
}
