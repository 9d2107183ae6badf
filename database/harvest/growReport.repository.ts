import { and, eq, isNotNull, sum } from 'drizzle-orm';
import {
  buildGrowReport,
  type GrowReport,
  type MixTotal,
} from '@/domain/harvest/growReport';
import type { LocalDate } from '@/domain/localDate';
import type { Photo } from '@/domain/photos/photo';
import type { Database } from '../connection';
import { findGrowState } from '../grows/growState.repository';
import { listReadings } from '../journal/reading.repository';
import { findNewestPhoto, findOldestPhoto } from '../photos/photo.repository';
import { entries } from '../schema/entries';
import { findGrowCosts, listHarvestWeights } from './harvest.repository';

function listMixTotals(database: Database, growId: string): MixTotal[] {
  return database
    .select({
      doses: entries.doses,
      volumeL: sum(entries.volumeL).mapWith(Number),
    })
    .from(entries)
    .where(and(eq(entries.growId, growId), isNotNull(entries.volumeL)))
    .groupBy(entries.doses)
    .all();
}

function listFirstAndLastPhoto(database: Database, growId: string): Photo[] {
  const first = findOldestPhoto(database, growId);
  const last = findNewestPhoto(database, growId);
  if (!first || !last) return [];
  return first.id === last.id ? [first] : [first, last];
}

export function findGrowReport(
  database: Database,
  growId: string,
  today: LocalDate
): GrowReport | null {
  const state = findGrowState(database, growId, today);
  if (!state) return null;
  return buildGrowReport(
    {
      state,
      weights: listHarvestWeights(database, growId),
      costs: findGrowCosts(database, growId),
      mixTotals: listMixTotals(database, growId),
      listReadings: metric => listReadings(database, { growId }, metric),
      photos: listFirstAndLastPhoto(database, growId),
    },
    today
  );
}
