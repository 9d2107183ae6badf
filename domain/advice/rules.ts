import { listCurrentPots } from '../room/room';
import type { AdviceContext } from './context';
import { findDimmerAdvice, type DimmerAdvice } from './dimmer';
import {
  ADVICE_KINDS,
  isAdviceDismissed,
  type AdviceDismissal,
  type AdviceKind,
} from './dismissal';
import { findEarlyFlipAdvice, type EarlyFlipAdvice } from './earlyFlip';
import { findHumidityAdvice, type HumidityAdvice } from './humidity';
import { findPhAdvice, type PhAdvice } from './ph';
import { findRunoffEcAdvice, type RunoffEcAdvice } from './runoffEc';
import { findStockAdvice, type StockAdvice } from './stock';
import {
  findWateringIntervalAdvice,
  type WateringIntervalAdvice,
} from './wateringInterval';

/** Advice whose action changes the grow. */
export type PlanAdvice =
  EarlyFlipAdvice | RunoffEcAdvice | WateringIntervalAdvice | DimmerAdvice;

export type Advice = PlanAdvice | HumidityAdvice | PhAdvice | StockAdvice;

const MAX_ADVICE_COUNT = 2;

const RULES: Record<AdviceKind, (context: AdviceContext) => Advice | null> = {
  humidity: findHumidityAdvice,
  earlyFlip: findEarlyFlipAdvice,
  runoffEc: findRunoffEcAdvice,
  ph: findPhAdvice,
  wateringInterval: findWateringIntervalAdvice,
  dimmer: findDimmerAdvice,
  stock: findStockAdvice,
};

/** Returns the advice for today's card, most urgent first. */
export function listAdvice(
  context: AdviceContext,
  dismissals: AdviceDismissal[]
): Advice[] {
  if (context.dayPlan.progress.daysUntilStart > 0) return [];
  const state = { ...context.state, pots: listCurrentPots(context.state.pots) };
  return ADVICE_KINDS.flatMap(kind => RULES[kind]({ ...context, state }) ?? [])
    .filter(advice => !isAdviceDismissed(advice, dismissals))
    .slice(0, MAX_ADVICE_COUNT);
}
