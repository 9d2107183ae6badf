import * as z from 'zod/v3';
import {
  parseNumberInput,
  type NumberInput,
  type NumberRule,
} from './numberInput';
import type { UnitPreferences } from './units';

// An issue's message is a code, which the field components translate.

export function buildOptionalNumberSchema(
  rule: NumberRule,
  preferences: UnitPreferences
): z.ZodType<number | null, z.ZodTypeDef, NumberInput> {
  return z.custom<NumberInput>().transform((input, context) => {
    const { value, error } = parseNumberInput(input, rule, preferences);
    // `fatal` skips the checks that compare this field to others.
    if (error)
      context.addIssue({ code: 'custom', message: error, fatal: true });
    return value;
  });
}

export function buildNumberSchema(
  rule: NumberRule,
  preferences: UnitPreferences
): z.ZodType<number, z.ZodTypeDef, NumberInput> {
  return buildOptionalNumberSchema(rule, preferences).pipe(
    z.number({ message: 'required' })
  );
}

/** Trims the text. Blank gives an empty string. */
export function buildOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, 'tooLong');
}

export function buildTextSchema(maxLength: number): z.ZodString {
  return buildOptionalTextSchema(maxLength).min(1, 'required');
}
