import { countDaysBetween, type LocalDate } from '../localDate';

/** Most urgent first. */
export const ADVICE_KINDS = [
  'humidity',
  'earlyFlip',
  'runoffEc',
  'ph',
  'wateringInterval',
  'dimmer',
  'stock',
] as const;
export type AdviceKind = (typeof ADVICE_KINDS)[number];

export interface BaseAdvice<Kind extends AdviceKind = AdviceKind> {
  kind: Kind;
  /** The date of the newest reading behind it, or today where it uses none. */
  observedOn: LocalDate;
}

/** The last day on which the grower dismissed one kind of advice for a grow. */
export interface AdviceDismissal {
  kind: AdviceKind;
  dismissedOn: LocalDate;
}

/** Dismissed advice returns when it is observed again at least this many days later. */
const DISMISSAL_DAYS: Record<AdviceKind, number> = {
  humidity: 1,
  earlyFlip: 3,
  runoffEc: 7,
  ph: 7,
  wateringInterval: 7,
  dimmer: 14,
  stock: 7,
};

export function isAdviceDismissed(
  { kind, observedOn }: BaseAdvice,
  dismissals: AdviceDismissal[]
): boolean {
  return dismissals.some(
    dismissal =>
      dismissal.kind === kind &&
      countDaysBetween(dismissal.dismissedOn, observedOn) < DISMISSAL_DAYS[kind]
  );
}
