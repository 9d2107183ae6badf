import { buildWeightFormSchema } from '@/domain/harvest/harvestForms';
import type { NumberInput } from '@/domain/numberInput';
import type { UnitSystem } from '@/domain/units';

function parseWeights(
  wetWeightG: NumberInput,
  dryWeightG: NumberInput,
  unitSystem: UnitSystem = 'metric'
) {
  return buildWeightFormSchema({ unitSystem, ecScale: 'mS' }).safeParse({
    weights: [{ potId: 'pot', wetWeightG, dryWeightG }],
  });
}

it('reads a blank weight as not weighed', () => {
  expect(parseWeights('', '62,5').data?.weights).toEqual([
    { potId: 'pot', wetWeightG: null, dryWeightG: 62.5 },
  ]);
});

it('converts typed ounces and keeps an untouched weight', () => {
  expect(parseWeights(310, '2', 'imperial').data?.weights).toMatchObject([
    { wetWeightG: 310, dryWeightG: expect.closeTo(56.7) },
  ]);
});

it.each([
  ['100', '101', 'dryAboveWet'],
  ['', '-1', 'outOfRange'],
  ['', 'heavy', 'notANumber'],
])('refuses wet %j with dry %j', (wetWeight, dryWeight, message) => {
  expect(parseWeights(wetWeight, dryWeight).error?.issues).toMatchObject([
    { path: ['weights', 0, 'dryWeightG'], message },
  ]);
});
