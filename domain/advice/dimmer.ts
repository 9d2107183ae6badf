import { findMinBy } from '../collections';
import { estimatePpfdAt } from '../plan/light';
import { clampToRange, getRangeStatus, type Range } from '../range';
import type { Pot } from '../room/room';
import type { AdviceContext } from './context';
import type { BaseAdvice } from './dismissal';

/** The share by which a pot's PPFD may lie beyond either end of the range. */
const PPFD_TOLERANCE = 0.2;

export interface DimmerAdvice extends BaseAdvice<'dimmer'> {
  pot: Pot;
  status: 'low' | 'high';
  ppfd: number;
  target: Range;
  dimmerPct: number;
  /** The pot's PPFD at `dimmerPct`. */
  adjustedPpfd: number;
}

function calculateDeviation(value: number, range: Range): number {
  return Math.abs(value - clampToRange(value, range));
}

/** Names the pot furthest from the range, among those that the suggested setting brings closer. */
export function findDimmerAdvice({
  state: { pots, lamps },
  dayPlan: { date: today, light },
}: AdviceContext): DimmerAdvice | null {
  if (!light?.dimmer) return null;
  const target = light.ppfd;
  const { dimmerPct } = light.dimmer;
  const adjustedLamps = lamps.map(lamp => ({ ...lamp, dimmerPct }));
  const toleratedRange = {
    min: target.min * (1 - PPFD_TOLERANCE),
    max: target.max * (1 + PPFD_TOLERANCE),
  };

  const candidates = pots.flatMap((pot): DimmerAdvice | [] => {
    const ppfd = estimatePpfdAt(pot, lamps);
    const status = getRangeStatus(ppfd, toleratedRange);
    const adjustedPpfd = estimatePpfdAt(pot, adjustedLamps);
    const isImproved =
      calculateDeviation(adjustedPpfd, target) <
      calculateDeviation(ppfd, target);
    if (status === 'inRange' || !isImproved) return [];
    return {
      kind: 'dimmer',
      observedOn: today,
      pot,
      status,
      ppfd,
      target,
      dimmerPct,
      adjustedPpfd,
    };
  });
  return findMinBy(candidates, ({ ppfd }) => -calculateDeviation(ppfd, target));
}
