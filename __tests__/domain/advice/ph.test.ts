import type { AdviceReading } from '@/domain/advice/context';
import { findPhAdvice } from '@/domain/advice/ph';
import { buildAdviceContext, buildReading } from '../../support/adviceBuilders';
import {
  buildGrow,
  buildRecipe,
  buildRecipeWeek,
} from '../../support/builders';

/** On day 30 in soil, where the range is 6 to 7. */
function findAdvice(ph: AdviceReading[], grow = buildGrow()) {
  return findPhAdvice(
    buildAdviceContext(30, { state: { grow }, readings: { ph } })
  );
}

const HIGH_READINGS = [buildReading(30, 7.4), buildReading(27, 7.2)];

it.each([
  [7.01, 'high'],
  [5.99, 'low'],
])('reports pH %d twice as %s', (ph, status) => {
  expect(findAdvice([buildReading(30, ph), buildReading(27, ph)])?.status).toBe(
    status
  );
});

it.each([6, 7])('returns null for pH %d twice', ph => {
  expect(findAdvice([buildReading(30, ph), buildReading(27, ph)])).toBeNull();
});

it('names both readings, oldest first', () => {
  expect(findAdvice(HIGH_READINGS)?.readings).toMatchObject([
    { value: 7.2 },
    { value: 7.4 },
  ]);
});

it('counts the pots of one batch as one reading', () => {
  expect(
    findAdvice([
      buildReading(30, 7.4),
      buildReading(30, 7.4, { potId: 'pot-B' }),
    ])
  ).toBeNull();
});

it('returns null when the previous reading was in range', () => {
  expect(
    findAdvice([
      buildReading(30, 7.4),
      buildReading(27, 6.5),
      buildReading(24, 7.4),
    ])
  ).toBeNull();
});

it('returns null for readings on opposite sides', () => {
  expect(findAdvice([buildReading(30, 7.4), buildReading(27, 5.5)])).toBeNull();
});

it('returns null after a newer reading in range', () => {
  expect(
    findAdvice([
      buildReading(30, 6.5),
      buildReading(27, 7.4),
      buildReading(24, 7.4),
    ])
  ).toBeNull();
});

it('uses a reading that is 14 days old', () => {
  expect(
    findAdvice([buildReading(30, 7.4), buildReading(16, 7.4)])?.status
  ).toBe('high');
});

it('ignores a reading that is 15 days old', () => {
  expect(findAdvice([buildReading(30, 7.4), buildReading(15, 7.4)])).toBeNull();
});

it("returns null when today's range includes the latest reading", () => {
  const recipe = buildRecipe([buildRecipeWeek({ phMin: 7, phMax: 7.5 })]);
  expect(findAdvice(HIGH_READINGS, buildGrow({ recipe }))).toBeNull();
});

it('returns null for readings within the range of their own week', () => {
  const readings = [buildReading(30, 6.8), buildReading(27, 6.8)];
  expect(findAdvice(readings, buildGrow({ medium: 'coco' }))).toBeNull();
});

it.each([
  ['feed', buildRecipe()],
  ['watering', null],
])("offers a %s entry to match today's mix", (entryType, recipe) => {
  expect(findAdvice(HIGH_READINGS, buildGrow({ recipe }))?.entryType).toBe(
    entryType
  );
});
