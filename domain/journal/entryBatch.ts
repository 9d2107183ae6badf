import type { Grow } from '../grows/grow';
import { toLocalDate, type LocalDate } from '../localDate';
import type { Photo } from '../photos/photo';
import { buildFeedPlan, type FeedTargets } from '../plan/dosing';
import { getStageAtDate, resolveStagePlan } from '../plan/progress';
import { getRangeStatus, type Range, type RangeStatus } from '../range';
import { isGrowingStage } from '../stage';
import { WATERING_ENTRY_TYPES, type Entry, type EntryType } from './entry';

/** The fields that all entries of one save have in common. */
export type BatchFields = Omit<Entry, 'id' | 'potId' | 'volumeL'>;

/** The entries of one save, which the grower sees as one entry. */
export interface EntryBatch extends BatchFields {
  entries: Entry[];
  photos: Photo[];
  /** The measurement before it, when the batch is the height of one plant or of the whole grow. */
  previousHeight: Pick<Entry, 'date' | 'heightCm'> | null;
}

export type EntryTime = Pick<Entry, 'loggedAt' | 'date'>;

/** The readings of the water going in, which are the only ones that turn an entry amber. */
const INFLOW_FIELDS = ['ph', 'ecIn'] as const;
export type InflowField = (typeof INFLOW_FIELDS)[number];

interface ReadingAlert {
  field: InflowField;
  status: Exclude<RangeStatus, 'inRange'>;
}

export function isWateringType(type: EntryType): boolean {
  return WATERING_ENTRY_TYPES.includes(type);
}

export function toEntryTime(instant: Date): EntryTime {
  return { loggedAt: instant.getTime(), date: toLocalDate(instant) };
}

export function listBatchPotIds(batch: EntryBatch): string[] {
  return batch.entries.flatMap(entry => entry.potId ?? []);
}

/** Returns null when there is no range that a reading can be compared to. */
export function getInflowTarget(
  targets: FeedTargets | null,
  field: InflowField
): Range | null {
  if (!targets) return null;
  if (field === 'ph') return targets.ph;
  return targets.isEcAdded ? null : targets.ec;
}

export function listReadingAlerts(
  entry: Pick<Entry, InflowField | 'targets'>
): ReadingAlert[] {
  return INFLOW_FIELDS.flatMap(field => {
    const value = entry[field];
    const target = getInflowTarget(entry.targets, field);
    if (value === null || !target) return [];
    const status = getRangeStatus(value, target);
    return status === 'inRange' ? [] : { field, status };
  });
}

/**
 * Returns the doses and targets that an entry copies from the plan. An edit of
 * `previous` keeps its doses, and its targets unless the date changes.
 */
export function buildPlanSnapshot(
  grow: Grow,
  { type, date }: Pick<Entry, 'type' | 'date'>,
  today: LocalDate,
  previous: BatchFields | null
): Pick<Entry, 'doses' | 'targets'> {
  if (!isWateringType(type)) return { doses: null, targets: null };
  const retained = previous?.type === type ? previous : null;
  if (retained?.date === date)
    return { doses: retained.doses, targets: retained.targets };

  const stagePlan = resolveStagePlan(grow, today);
  const stage = getStageAtDate(stagePlan, date);
  if (!isGrowingStage(stage))
    return { doses: retained?.doses ?? [], targets: null };

  const { doses, targets } = buildFeedPlan(grow, stage, date);
  if (type === 'feed') return { doses: retained?.doses ?? doses, targets };
  // The week's EC target describes its nutrient mix, so plain water has none.
  return {
    doses: [],
    targets: doses.length > 0 ? { ...targets, ec: null } : targets,
  };
}
