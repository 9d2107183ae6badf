import type { LocalDate } from '../localDate';
import type { FeedTargets } from '../plan/dosing';
import type { Dose } from '../recipes/recipe';

export const ENTRY_TYPES = [
  'watering',
  'feed',
  'climate',
  'height',
  'photo',
  'problem',
  'note',
] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const WATERING_ENTRY_TYPES: EntryType[] = ['watering', 'feed'];

/** A journal entry for one pot, or for the whole grow. Null means not measured. */
export interface Entry {
  id: string;
  growId: string;
  /** Null for the whole grow. A watering or feed always has a pot. */
  potId: string | null;
  /** Shared by the entries of one save, which the journal shows as one row. */
  batchId: string;
  type: EntryType;
  /** Milliseconds since the epoch. */
  loggedAt: number;
  /** The local date of `loggedAt` in the time zone where it was logged. */
  date: LocalDate;
  volumeL: number | null;
  ph: number | null;
  ecIn: number | null;
  runoffEc: number | null;
  runoffPh: number | null;
  tempC: number | null;
  rh: number | null;
  heightCm: number | null;
  note: string | null;
  /** Copied from the plan, so that later changes to it do not alter history. */
  doses: Dose[] | null;
  targets: FeedTargets | null;
}

export function getWateringEntryType(doses: Dose[]): EntryType {
  return doses.length > 0 ? 'feed' : 'watering';
}
