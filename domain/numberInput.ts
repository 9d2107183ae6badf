import { parseDecimalInput } from './decimalInput';
import { getRangeStatus, type Range } from './range';
import {
  getUnit,
  toStoredValue,
  type Quantity,
  type UnitPreferences,
} from './units';

/** What a numeric field accepts. `min` and `max` are in the stored unit. */
export interface NumberRule extends Range {
  quantity: Quantity;
  isInteger?: boolean;
}

/**
 * The state of a numeric field. A number is an untouched value in the stored
 * unit, so it never takes a rounding trip through the display unit. A string is
 * what the user typed, in the display unit. Null is blank.
 */
export type NumberInput = number | string | null;

type NumberInputError =
  'notANumber' | 'notAnInteger' | 'outOfRange' | 'ecInMicrosiemens';

export type NumberInputResult =
  | { value: number | null; error: null }
  | { value: null; error: NumberInputError };

export const MICROSIEMENS_PER_MILLISIEMENS = 1000;
const MIN_PLAUSIBLE_MICROSIEMENS = 100;

/** Converts `input` to the stored unit, then validates it. Blank gives a null value. */
export function parseNumberInput(
  input: NumberInput,
  rule: NumberRule,
  preferences: UnitPreferences
): NumberInputResult {
  if (typeof input !== 'string') return { value: input, error: null };
  if (input.trim() === '') return { value: null, error: null };

  const unit = getUnit(rule.quantity, preferences);
  const typedValue = parseDecimalInput(input, unit.hasThousands);
  if (typedValue === null) return { value: null, error: 'notANumber' };
  // Meters show whole ppm, so a fraction is a reading in mS/cm.
  const isPpm = rule.quantity === 'ec' && preferences.ecScale !== 'mS';
  if ((rule.isInteger || isPpm) && !Number.isInteger(typedValue))
    return { value: null, error: 'notAnInteger' };

  const value = toStoredValue(typedValue, unit);
  if (getRangeStatus(value, rule) === 'inRange') return { value, error: null };

  const isMicrosiemens =
    rule.quantity === 'ec' &&
    preferences.ecScale === 'mS' &&
    value >= MIN_PLAUSIBLE_MICROSIEMENS &&
    value / MICROSIEMENS_PER_MILLISIEMENS <= rule.max;
  return {
    value: null,
    error: isMicrosiemens ? 'ecInMicrosiemens' : 'outOfRange',
  };
}
