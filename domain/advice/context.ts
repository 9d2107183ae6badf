import type { DayPlan, GrowState } from '../dayPlan';
import type { Entry } from '../entry';
import type { InventoryItem } from '../inventory';
import { countDaysBetween, type LocalDate } from '../localDate';

export type AdviceField = 'ph' | 'runoffEc' | 'rh' | 'heightCm';

/** One entry's measured `value` of an `AdviceField`. */
export interface AdviceReading extends Pick<
  Entry,
  'potId' | 'batchId' | 'type' | 'date' | 'ecIn' | 'targets'
> {
  value: number;
}

export type PotEvent = Pick<Entry, 'potId' | 'date'>;

/** Everything that the rules read. Dated lists are newest first and end today. */
export interface AdviceContext {
  /** Without removed pots. */
  state: GrowState;
  /** Today's plan. */
  dayPlan: DayPlan;
  readings: Record<AdviceField, AdviceReading[]>;
  waterings: PotEvent[];
  /** The "Still wet" reports. */
  postponements: PotEvent[];
  inventoryItems: InventoryItem[];
  /** The other active grows, which use the same inventory. */
  otherStates: GrowState[];
}

export const MAX_READING_AGE_DAYS = 14;

export function filterRecent<Item extends { date: LocalDate }>(
  items: Item[],
  today: LocalDate,
  maxAgeDays: number = MAX_READING_AGE_DAYS
): Item[] {
  return items.filter(item => countDaysBetween(item.date, today) <= maxAgeDays);
}

export function filterByPot<Item extends PotEvent>(
  items: Item[],
  potId: string | null
): Item[] {
  return items.filter(item => item.potId === potId);
}
