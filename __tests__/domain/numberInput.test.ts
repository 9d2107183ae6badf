import { NUMBER_RULES } from '@/domain/limits';
import { parseNumberInput } from '@/domain/numberInput';
import type { UnitPreferences } from '@/domain/units';

const METRIC: UnitPreferences = { unitSystem: 'metric', ecScale: 'mS' };
const IMPERIAL: UnitPreferences = { unitSystem: 'imperial', ecScale: 'ppm500' };

it.each([null, '', '  '])('reads %j as not measured', input => {
  expect(parseNumberInput(input, NUMBER_RULES.ph, METRIC)).toEqual({
    value: null,
    error: null,
  });
});

it('leaves an untouched value unconverted', () => {
  expect(parseNumberInput(11, NUMBER_RULES.potVolume, IMPERIAL).value).toBe(11);
});

it.each([
  ['temperature', '77', 25],
  ['temperature', '122', 50],
  ['ec', '1,200', 2.4],
] as const)('converts the imperial %s %j to %d', (ruleName, text, expected) => {
  expect(
    parseNumberInput(text, NUMBER_RULES[ruleName], IMPERIAL).value
  ).toBeCloseTo(expected);
});

it.each([
  ['ph', '6,2,1', 'notANumber'],
  ['ph', '15', 'outOfRange'],
  ['ph', '-1', 'outOfRange'],
  ['potCount', '2.5', 'notAnInteger'],
  ['ec', '11', 'outOfRange'],
  ['ec', '1400', 'ecInMicrosiemens'],
  ['ec', '14000', 'outOfRange'],
] as const)('rejects the %s %j as %s', (ruleName, text, error) => {
  expect(parseNumberInput(text, NUMBER_RULES[ruleName], METRIC)).toEqual({
    value: null,
    error,
  });
});

it.each([
  ['temperature', '123'],
  ['waterVolume', '27'],
  ['ec', '60000'],
] as const)(
  'rejects the imperial %s %j as out of range after conversion',
  (ruleName, text) => {
    expect(parseNumberInput(text, NUMBER_RULES[ruleName], IMPERIAL).error).toBe(
      'outOfRange'
    );
  }
);

it('rejects an EC in mS/cm that is typed into a ppm field', () => {
  expect(parseNumberInput('1.4', NUMBER_RULES.ec, IMPERIAL).error).toBe(
    'notAnInteger'
  );
});
