import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { AppState } from 'react-native';
import type { Unsubscribe } from './listenerSet';

export interface Clock {
  getNow(): Date;
  /** Calls `listener` whenever the date or time zone may have changed. */
  addChangeListener(listener: () => void): Unsubscribe;
}

/** Reports a change at midnight and on return to the foreground. */
export const systemClock: Clock = {
  getNow: () => new Date(),

  addChangeListener(listener) {
    const startMidnightTimer = () =>
      setTimeout(handleChange, startOfTomorrow().getTime() - Date.now());
    let timer = startMidnightTimer();

    function handleChange(): void {
      clearTimeout(timer);
      timer = startMidnightTimer();
      listener();
    }

    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') handleChange();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
