import fc from 'fast-check';
import { NUMBER_RULES } from '@/domain/limits';
import { parseNumberInput } from '@/domain/numberInput';
import { DEFAULT_SETTINGS, LANGUAGES } from '@/domain/settings';
import {
  EC_SCALES,
  getUnit,
  roundRangeInward,
  UNIT_SYSTEMS,
} from '@/domain/units';
import { createFormatter } from '@/locales/formatter';

const formatter = createFormatter('en', DEFAULT_SETTINGS);

it('writes the value of a field without digit grouping', () => {
  expect(formatter.formatEditableValue(1200, 'ppf')).toBe('1200');
});

it('drops the sign of a negative value that rounds to zero', () => {
  expect(formatter.formatValue(-0.04, 'temperature')).toBe('0');
});

describe('money', () => {
  const euro = { code: 'EUR', symbol: '€' };
  const euroFormatter = createFormatter('en', DEFAULT_SETTINGS, euro);

  it.each([
    ['en', '€0.65/g'],
    ['de', '0,65\u00a0€/g'],
    ['nl', '€\u00a00,65/g'],
  ] as const)('positions the currency symbol in %s', (language, expected) => {
    const { formatQuantity } = createFormatter(
      language,
      DEFAULT_SETTINGS,
      euro
    );
    expect(formatQuantity(0.65, 'weightPrice')).toBe(expected);
  });

  it('is a plain number without a currency', () => {
    expect(formatter.formatQuantity(0.65, 'weightPrice')).toBe('0.65\u00a0/g');
  });

  it('has no currency in the text of a field', () => {
    expect(euroFormatter.formatEditableValue(45, 'money')).toBe('45.00');
  });

  it('has the currency in the symbol of a field', () => {
    expect(euroFormatter.getFieldSymbol('energyPrice')).toBe('€/kWh');
  });
});

it('parses the text of a field limit back to that limit, in any language and unit', () => {
  const caseArbitrary = fc.record({
    rule: fc.constantFrom(...Object.values(NUMBER_RULES)),
    bound: fc.constantFrom('min', 'max'),
    language: fc.constantFrom(...LANGUAGES),
    unitSystem: fc.constantFrom(...UNIT_SYSTEMS),
    ecScale: fc.constantFrom(...EC_SCALES),
  });
  fc.assert(
    fc.property(caseArbitrary, ({ rule, bound, language, ...preferences }) => {
      const limit = roundRangeInward(rule, getUnit(rule.quantity, preferences))[
        bound
      ];
      const text = createFormatter(language, preferences).formatEditableValue(
        limit,
        rule.quantity
      );

      expect(parseNumberInput(text, rule, preferences)).toEqual({
        value: expect.closeTo(limit, 6),
        error: null,
      });
    }),
    { numRuns: 500 }
  );
});
