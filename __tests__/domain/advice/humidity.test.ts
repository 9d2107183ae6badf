import type { AdviceReading } from '@/domain/advice/context';
import { findHumidityAdvice } from '@/domain/advice/humidity';
import type { Grow } from '@/domain/grows/grow';
import { buildAdviceContext, buildReading } from '../../support/adviceBuilders';
import { buildGrow } from '../../support/builders';

/** Flowering lasts from day 46 to 101, and curing from day 112 to 139. */
function findAdvice(
  dayNumber: number,
  rh: AdviceReading[],
  fields: Partial<Grow> = {}
) {
  const grow = buildGrow({
    confirmedStages: ['flowering', 'drying', 'curing'],
    ...fields,
  });
  return findHumidityAdvice(
    buildAdviceContext(dayNumber, { state: { grow }, readings: { rh } })
  );
}

it('returns null at 60 % in flowering', () => {
  expect(findAdvice(60, [buildReading(60, 60)])).toBeNull();
});

it('names the reading at 61 % in flowering', () => {
  expect(findAdvice(60, [buildReading(59, 61)])).toEqual({
    kind: 'humidity',
    observedOn: '2027-04-28',
    stage: 'flowering',
    rh: 61,
    maxRh: 60,
    target: { min: 40, max: 50 },
  });
});

it('returns null at 65 % in curing', () => {
  expect(findAdvice(120, [buildReading(120, 65)])).toBeNull();
});

it('returns advice at 66 % in curing', () => {
  expect(findAdvice(120, [buildReading(120, 66)])?.stage).toBe('curing');
});

it.each([30, 105, 145])(
  'returns null on day %i, in another stage',
  dayNumber => {
    expect(findAdvice(dayNumber, [buildReading(dayNumber, 80)])).toBeNull();
  }
);

it('returns null after a newer reading within the limit', () => {
  expect(
    findAdvice(60, [buildReading(60, 50), buildReading(59, 70)])
  ).toBeNull();
});

it('uses a reading that is 3 days old', () => {
  expect(findAdvice(60, [buildReading(57, 70)])?.rh).toBe(70);
});

it('ignores a reading that is 4 days old', () => {
  expect(findAdvice(60, [buildReading(56, 70)])).toBeNull();
});

it('ignores a reading from the previous stage', () => {
  expect(findAdvice(46, [buildReading(45, 70)])).toBeNull();
});

it('returns null for a grow that flowers outdoors', () => {
  expect(
    findAdvice(60, [buildReading(60, 90)], { setting: 'outdoor' })
  ).toBeNull();
});

it('covers the jars of an outdoor grow', () => {
  expect(
    findAdvice(120, [buildReading(120, 70)], { setting: 'outdoor' })?.rh
  ).toBe(70);
});

it('keeps a high jar after a reading of another jar', () => {
  const readings = [
    buildReading(120, 60, { potId: 'pot-B' }),
    buildReading(120, 70),
  ];
  expect(findAdvice(120, readings)?.rh).toBe(70);
});

it('clears a high jar after a reading for the whole grow', () => {
  const readings = [
    buildReading(120, 60, { potId: null }),
    buildReading(119, 70),
  ];
  expect(findAdvice(120, readings)).toBeNull();
});
