import fc from 'fast-check';
import { BLANK_READINGS } from '@/domain/journal/entryForm';
import {
  buildTrendPoints,
  downsamplePoints,
  type Reading,
} from '@/domain/journal/trend';
import { buildGrow, getDateOfDay } from '../../support/builders';

const today = getDateOfDay(60);

function buildReading(dayNumber: number, fields: Partial<Reading>): Reading {
  return {
    ...BLANK_READINGS,
    targets: null,
    date: getDateOfDay(dayNumber),
    loggedAt: dayNumber,
    ...fields,
  };
}

it('compares each humidity reading to the stage that it was taken in', () => {
  const readings = [buildReading(30, { rh: 60 }), buildReading(50, { rh: 60 })];
  expect(buildTrendPoints(buildGrow(), readings, 'rh', today)).toMatchObject([
    { target: { min: 55, max: 70 }, status: 'inRange' },
    { target: { min: 40, max: 50 }, status: 'high' },
  ]);
});

it('shows the VPD band without a status for the reading', () => {
  expect(
    buildTrendPoints(
      buildGrow(),
      [buildReading(50, { tempC: 25, rh: 60 })],
      'vpd',
      today
    )
  ).toMatchObject([
    {
      value: expect.closeTo(0.91),
      target: { min: 1.2, max: 1.5 },
      status: null,
    },
  ]);
});

it('has no climate band outdoors', () => {
  expect(
    buildTrendPoints(
      buildGrow({ setting: 'outdoor' }),
      [buildReading(30, { tempC: 12 })],
      'tempC',
      today
    )
  ).toMatchObject([{ target: null }]);
});

it('follows the tallest plant of each day', () => {
  const readings = [
    buildReading(20, { heightCm: 14 }),
    buildReading(20, { heightCm: 9 }),
    buildReading(27, { heightCm: 22 }),
  ];
  expect(
    buildTrendPoints(buildGrow(), readings, 'heightCm', today).map(
      point => point.value
    )
  ).toEqual([14, 22]);
});

it('downsamples to at most 60 points and keeps the ends and extremes', () => {
  const summarizeValues = (values: number[]) => [
    values[0],
    values.at(-1),
    Math.min(...values),
    Math.max(...values),
  ];
  fc.assert(
    fc.property(
      fc.array(fc.integer(), { minLength: 1, maxLength: 2000, size: 'max' }),
      values => {
        const keptValues = downsamplePoints(
          values.map(value => ({ value }))
        ).map(point => point.value);
        expect(keptValues.length).toBeLessThanOrEqual(60);
        expect(summarizeValues(keptValues)).toEqual(summarizeValues(values));
      }
    )
  );
});
