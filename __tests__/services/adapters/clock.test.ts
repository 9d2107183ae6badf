import { AppState } from 'react-native';
import { systemClock } from '@/services/adapters/clock';

const listener = jest.fn();
let unsubscribe: () => void;

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-06-12T23:59:00') });
  unsubscribe = systemClock.addChangeListener(listener);
});

afterEach(() => {
  unsubscribe();
  jest.useRealTimers();
});

it('reports midnight', () => {
  jest.advanceTimersByTime(60_000);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports a return to the foreground', () => {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

it('reports nothing after unsubscribing', () => {
  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(listener).not.toHaveBeenCalled();
});
