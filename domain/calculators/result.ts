import { getRangeStatus, type Range, type RangeStatus } from '../range';
import { DEFAULT_SETTINGS } from '../settings';
import type { GrowingStage } from '../stage';
import { getUnit, type Quantity } from '../units';

export const OUTPUT_QUANTITIES = {
  ppfd: 'ppfd',
  requiredPpfd: 'ppfd',
  fullPowerPpfd: 'ppfd',
  litArea: 'area',
  dli: 'dli',
  dimmer: 'percent',
  leafVpd: 'vpd',
  airVpd: 'vpd',
  leafTemperature: 'temperature',
  dewPoint: 'temperature',
  dewPointMargin: 'temperatureDelta',
  co2Volume: 'gasVolume',
  co2Weight: 'gasWeight',
  roomVolume: 'roomVolume',
  totalWater: 'volume',
  waterPerPot: 'volume',
  runoff: 'volume',
  osmosisWater: 'volume',
  tapWater: 'volume',
  tapShare: 'percent',
  totalDose: 'doseVolume',
  dilutionWater: 'volume',
  dilutedVolume: 'volume',
  dryWeight: 'roundedWeight',
  flipHeight: 'roundedLength',
  finalHeight: 'roundedLength',
  energy: 'energy',
  energyCost: 'money',
  totalCost: 'money',
  dailyCost: 'money',
  costPerWeight: 'weightPrice',
} satisfies Record<string, Quantity>;

export interface Output {
  name: keyof typeof OUTPUT_QUANTITIES;
  /** In the stored unit. */
  value: number | Range;
}

export type Verdict =
  RangeStatus | 'tooWeak' | 'tooStrong' | 'condensation' | 'caution';

type MessageCode =
  | `${GrowingStage}Target`
  | 'invalidInput'
  | 'lampTooWeak'
  | 'lampTooStrong'
  | 'condensation'
  | 'dewPoint'
  | 'noHumidity'
  | 'co2Dose'
  | 'co2Caution'
  | 'co2Dangerous'
  | 'co2Reached'
  | 'waterPerPot'
  | 'blend'
  | 'blendOutOfRange'
  | 'tapNotAboveOsmosis'
  | 'mixOrder'
  | 'noDoses'
  | 'dilution'
  | 'dilutionNotNeeded'
  | 'dilutionImpossible'
  | 'harvestEstimate'
  | 'flipHeight'
  | 'noHeadroom'
  | 'energyCost'
  | 'ownCurrency';

export interface ResultMessage {
  code: MessageCode;
  /** The figure that the sentence quotes, in the stored unit. */
  amount?: { value: number | Range; quantity: Quantity };
}

export interface CalculatorResult {
  /** Null when the input has no answer; `message` then gives the reason. */
  main: Output | null;
  message: ResultMessage;
  verdict?: Verdict;
  details?: Output[];
  /** The amount for each row of the `doses` field. */
  doseAmountsMl?: number[];
}

export function buildErrorResult(message: ResultMessage): CalculatorResult {
  return { main: null, message };
}

/** Compares at display precision, so that the verdict agrees with the figures on screen. */
export function buildTargetResult(
  main: Output & { value: number },
  target: Range,
  stage: GrowingStage
): CalculatorResult {
  const quantity = OUTPUT_QUANTITIES[main.name];
  const { decimals } = getUnit(quantity, DEFAULT_SETTINGS);
  const roundValue = (value: number) => Number(value.toFixed(decimals));
  return {
    main,
    verdict: getRangeStatus(roundValue(main.value), {
      min: roundValue(target.min),
      max: roundValue(target.max),
    }),
    message: { code: `${stage}Target`, amount: { value: target, quantity } },
  };
}
