import { getWateringEntryType, type EntryType } from '../journal/entry';
import { getRangeStatus, type Range, type RangeStatus } from '../range';
import {
  filterRecent,
  type AdviceContext,
  type AdviceReading,
} from './context';
import type { BaseAdvice } from './dismissal';

export interface PhAdvice extends BaseAdvice<'ph'> {
  status: Exclude<RangeStatus, 'inRange'>;
  /** Oldest first. */
  readings: AdviceReading[];
  /** Today's range. */
  target: Range;
  /** The type of entry in which today's mix is logged. */
  entryType: EntryType;
}

/** Compares the water going in, which all pots of a batch share, to the range of its own week. */
export function findPhAdvice({
  dayPlan: { date: today, watering },
  readings,
}: AdviceContext): PhAdvice | null {
  const [latest, ...olderReadings] = filterRecent(readings.ph, today);
  const previous = olderReadings.find(
    reading => reading.batchId !== latest?.batchId
  );
  if (!watering || !latest || !previous) return null;

  const target = watering.feed.targets.ph;
  const status = getRangeStatus(latest.value, target);
  if (status === 'inRange') return null;

  const lastReadings = [previous, latest];
  const isRepeated = lastReadings.every(
    ({ value, targets }) =>
      targets !== null && getRangeStatus(value, targets.ph) === status
  );
  if (!isRepeated) return null;

  return {
    kind: 'ph',
    observedOn: latest.date,
    status,
    readings: lastReadings,
    target,
    entryType: getWateringEntryType(watering.feed.doses),
  };
}
