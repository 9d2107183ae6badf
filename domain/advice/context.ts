import type { InventoryItem } from '../inventory/inventory';
import type { Entry } from '../journal/entry';
import { countDaysBetween, type LocalDate } from '../localDate';
import type { DayPlan, GrowState } from '../plan/dayPlan';

export type AdviceField = 'ph' | 'runoffEc' | 'rh' | 'heightCm';

/** One entry's measured `value` of an `AdviceField`. */
export interface AdviceReading extends Pick<
  Entry,
  'potId' | 'batchId' | 'type' | 'date' | 'ecIn' | 'targets'
> {
  value: number;
}

export type PotEvent = Pick<Entry, 'potId' | 'date'>;

/** A grow's recent journal. Each list is newest first and ends today. */
export interface AdviceHistory {
  readings: Record<AdviceField, AdviceReading[]>;
  waterings: PotEvent[];
  /** The "Still wet" reports. */
  postponements: PotEvent[];
}

/** Everything that the rules read. */
export interface AdviceContext extends AdviceHistory {
  state: GrowState;
  /** Today's plan. */
  dayPlan: DayPlan;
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
