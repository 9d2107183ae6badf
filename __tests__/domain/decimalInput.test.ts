import fc from 'fast-check';
import { parseDecimalInput } from '@/domain/decimalInput';
import { LANGUAGES } from '@/domain/settings';

const decimalArbitrary = fc
  .integer({ min: -999_999_999, max: 999_999_999 })
  .map(hundredths => hundredths / 100);

it.each([
  ['6.2', 6.2],
  ['6,2', 6.2],
  [' 6,2 ', 6.2],
  [',5', 0.5],
  ['6.', 6],
  ['−3', -3],
  ['-0', 0],
  ['1,200', 1.2],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimalInput(text)).toBe(expected);
});

it.each([
  ['1,200', 1200],
  ['1.200', 1200],
  ['1 200', 1200],
  ['1,200.5', 1200.5],
  ['1.200,5', 1200.5],
  ['1,200,000', 1_200_000],
  ['01,200', 1200],
  ['0,125', 0.125],
  ['12,5', 12.5],
])('parses %j as %d where thousands are plausible', (text, expected) => {
  expect(parseDecimalInput(text, true)).toBe(expected);
});

it.each([
  '',
  '.',
  '-',
  '6,2,1',
  '6..2',
  '1,200,5',
  '6 2',
  '1e3',
  '0x10',
  'Infinity',
  '6 L',
])('rejects %j', text => {
  expect([parseDecimalInput(text), parseDecimalInput(text, true)]).toEqual([
    null,
    null,
  ]);
});

it('rejects a number that overflows to Infinity', () => {
  expect(parseDecimalInput('9'.repeat(400))).toBeNull();
});

it('parses a number with either decimal separator', () => {
  fc.assert(
    fc.property(
      decimalArbitrary,
      fc.constantFrom('.', ','),
      fc.boolean(),
      (value, separator, hasThousands) => {
        expect(
          parseDecimalInput(String(value).replace('.', separator), hasThousands)
        ).toBe(value);
      }
    )
  );
});

it('parses a grouped number as each supported language writes it', () => {
  fc.assert(
    fc.property(
      decimalArbitrary,
      fc.constantFrom(...LANGUAGES),
      (value, language) => {
        expect(parseDecimalInput(value.toLocaleString(language), true)).toBe(
          value
        );
      }
    )
  );
});

it('returns null or a finite number for any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0159.,+- e') });
  fc.assert(
    fc.property(textArbitrary, fc.boolean(), (text, hasThousands) => {
      expect(Number.isFinite(parseDecimalInput(text, hasThousands) ?? 0)).toBe(
        true
      );
    }),
    { numRuns: 1000 }
  );
});
