import { findMinBy } from '../collections';
import { countDaysBetween, type LocalDate } from '../localDate';
import { isSoilless } from '../medium';
import { getRangeStatus } from '../range';
import type { Pot } from '../room/room';
import {
  filterByPot,
  filterRecent,
  type AdviceContext,
  type AdviceReading,
} from './context';
import type { BaseAdvice } from './dismissal';

const MAX_EC_RISE = { soil: 1, soilless: 0.5 };
const REDUCED_STRENGTH_PCT = 75;

interface MeasuredFeed {
  date: LocalDate;
  ecIn: number;
  runoffEc: number;
}

export interface RunoffEcAdvice extends BaseAdvice<'runoffEc'> {
  /** Of the pots with high runoff, the one measured last. */
  pot: Pot;
  /** Oldest first. */
  feeds: MeasuredFeed[];
  maxEcRise: number;
  feedStrengthPct: number;
}

/** Returns one pot's last two measured feeds, unless either, or a later runoff, is within `maxEcRise`. */
function findHighFeeds(
  readings: AdviceReading[],
  maxEcRise: number
): [previous: MeasuredFeed, latest: MeasuredFeed] | null {
  // Runoff always exceeds plain water, so only feeds count.
  const [latest, previous] = readings.flatMap(({ type, date, ecIn, value }) =>
    type === 'feed' && ecIn !== null ? { date, ecIn, runoffEc: value } : []
  );
  const [lastRunoff] = readings;
  if (!latest || !previous || !lastRunoff) return null;

  const isHigh = [
    previous,
    latest,
    { ecIn: latest.ecIn, runoffEc: lastRunoff.value },
  ].every(
    ({ ecIn, runoffEc }) =>
      getRangeStatus(runoffEc, { min: 0, max: ecIn + maxEcRise }) === 'high'
  );
  return isHigh ? [previous, latest] : null;
}

export function findRunoffEcAdvice({
  state: { grow, pots },
  dayPlan: { date: today, watering },
  readings,
}: AdviceContext): RunoffEcAdvice | null {
  const feedKind = watering?.feed.kind;
  if (feedKind !== 'recipe' && feedKind !== 'quarterDose') return null;
  if (grow.feedStrengthPct <= REDUCED_STRENGTH_PCT) return null;

  const maxEcRise = MAX_EC_RISE[isSoilless(grow.medium) ? 'soilless' : 'soil'];
  const recentReadings = filterRecent(readings.runoffEc, today);
  const candidates = pots.flatMap((pot): RunoffEcAdvice | [] => {
    const feeds = findHighFeeds(filterByPot(recentReadings, pot.id), maxEcRise);
    if (!feeds) return [];
    return {
      kind: 'runoffEc',
      observedOn: feeds[1].date,
      pot,
      feeds,
      maxEcRise,
      feedStrengthPct: REDUCED_STRENGTH_PCT,
    };
  });
  return findMinBy(candidates, ({ observedOn }) =>
    countDaysBetween(observedOn, today)
  );
}
