import type { AdviceReading } from '@/domain/advice/context';
import { findEarlyFlipAdvice } from '@/domain/advice/earlyFlip';
import type { GrowState } from '@/domain/plan/dayPlan';
import { buildAdviceContext, buildReading } from '../../support/adviceBuilders';
import { buildGrow, buildLamp, getDateOfDay } from '../../support/builders';

/** The switch is planned for day 46, and the limit is (200 − 30 − 30 − 24) ÷ 2 = 58 cm. */
function findAdvice(
  heightCm: AdviceReading[],
  state: Partial<GrowState> = {},
  dayNumber = 35
) {
  return findEarlyFlipAdvice(
    buildAdviceContext(dayNumber, { state, readings: { heightCm } })
  );
}

/** Growth of 2 cm a day, up to `heightCm` on day 35. */
function buildHeights(heightCm: number, fields: Partial<AdviceReading> = {}) {
  return [
    buildReading(35, heightCm, fields),
    buildReading(30, heightCm - 10, fields),
  ];
}

it('returns null when the limit is reached on the planned day', () => {
  expect(findAdvice(buildHeights(36))).toBeNull();
});

it('offers the day before the planned one for a plant 1 cm taller', () => {
  expect(findAdvice(buildHeights(37))).toMatchObject({
    flipDate: getDateOfDay(45),
    plannedDate: getDateOfDay(46),
    flipHeightCm: 58,
    readings: [{ value: 27 }, { value: 37 }],
  });
});

it('keeps the date on later days', () => {
  expect(findAdvice(buildHeights(37), {}, 40)?.flipDate).toBe(getDateOfDay(45));
});

it('offers tomorrow for one reading at the limit', () => {
  expect(findAdvice([buildReading(33, 58)])?.flipDate).toBe(getDateOfDay(36));
});

it('returns null for one reading below the limit', () => {
  expect(findAdvice([buildReading(35, 57)])).toBeNull();
});

it('returns null when the switch is planned for tomorrow', () => {
  expect(findAdvice([buildReading(45, 80)], {}, 45)).toBeNull();
});

it('takes the growth rate from readings 3 days apart', () => {
  expect(
    findAdvice([buildReading(35, 50), buildReading(32, 44)])?.flipDate
  ).toBe(getDateOfDay(39));
});

it('takes no growth rate from readings 2 days apart', () => {
  expect(findAdvice([buildReading(35, 50), buildReading(33, 44)])).toBeNull();
});

it('returns null after topping reduced the height', () => {
  expect(findAdvice([buildReading(35, 45), buildReading(30, 60)])).toBeNull();
});

it('follows the plant that reaches the limit first', () => {
  const heights = [...buildHeights(40, { potId: null }), ...buildHeights(50)];
  expect(findAdvice(heights)?.flipDate).toBe(getDateOfDay(39));
});

it('takes no growth rate from two different plants', () => {
  expect(
    findAdvice([buildReading(35, 50), buildReading(30, 20, { potId: 'pot-B' })])
  ).toBeNull();
});

it('uses a height that is 14 days old', () => {
  expect(findAdvice([buildReading(21, 60)])?.kind).toBe('earlyFlip');
});

it('ignores a height that is 15 days old', () => {
  expect(findAdvice([buildReading(20, 60)])).toBeNull();
});

it('lowers the limit for a tall strain', () => {
  const grow = buildGrow({
    strain: {
      id: null,
      name: 'Haze',
      floweringWeeks: null,
      heightClass: 'tall',
    },
  });
  expect(findAdvice(buildHeights(50), { grow })?.flipHeightCm).toBe(46.4);
});

it('lowers the limit under an HPS lamp', () => {
  const lamps = [buildLamp({ technology: 'hps' })];
  expect(findAdvice(buildHeights(50), { lamps })?.flipHeightCm).toBe(50.5);
});

it.each([
  ['an autoflower', buildGrow({ photoperiod: 'auto' })],
  ['an outdoor grow', buildGrow({ setting: 'outdoor' })],
  [
    'a room with no headroom',
    buildGrow({ room: { widthCm: 40, depthCm: 40, heightCm: 80 } }),
  ],
])('returns null for %s', (_description, grow) => {
  expect(findAdvice(buildHeights(90), { grow })).toBeNull();
});

it('returns null in flowering', () => {
  expect(findAdvice([buildReading(50, 90)], {}, 50)).toBeNull();
});
