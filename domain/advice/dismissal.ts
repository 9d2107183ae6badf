import type { LocalDate } from '../localDate';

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

/** The last day on which the grower dismissed one kind of advice for a grow. */
export interface AdviceDismissal {
  kind: AdviceKind;
  dismissedOn: LocalDate;
}
