import { estimatePpfdAt, type LightTargets } from '../plan/light';
import { getRangeStatus, type RangeStatus } from '../range';
import type { Lamp, Pot } from './room';

export interface PotLight {
  ppfd: number;
  status: RangeStatus | 'unlit';
}

/** Returns null where there is nothing to compare: no lamp, no light target, or a removed pot. */
export function estimatePotLight(
  pot: Pot,
  lamps: Lamp[],
  targets: LightTargets | null
): PotLight | null {
  if (!targets || lamps.length === 0 || pot.removedOn) return null;
  const ppfd = Math.round(estimatePpfdAt(pot, lamps));
  return {
    ppfd,
    status: ppfd === 0 ? 'unlit' : getRangeStatus(ppfd, targets.ppfd),
  };
}
