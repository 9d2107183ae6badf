import { buildDayPlan } from '@/domain/plan/dayPlan';
import { calculateWaterVolumeL } from '@/domain/plan/watering';
import {
  buildGrow,
  buildGrowState,
  buildPlanOfDay,
  buildPot,
  getDateOfDay,
} from '../../support/builders';

function buildPotWateredOnDay(dayNumber: number, label = 'A') {
  return buildPot({ label, lastWateredOn: getDateOfDay(dayNumber) });
}

it.each([
  ['seedling', 'soil', 1.1],
  ['vegetative', 'soil', 2.2],
  ['flowering', 'mix', 2.75],
  ['vegetative', 'coco', 2.64],
  ['flowering', 'hydro', 3.3],
] as const)('gives an 11 L pot in %s %s %d L', (stage, medium, expectedL) => {
  expect(calculateWaterVolumeL(11, stage, medium)).toBeCloseTo(expectedL);
});

it('counts coco runoff as part of the amount', () => {
  expect(
    buildPlanOfDay(27, { grow: buildGrow({ medium: 'coco' }) }).watering
      ?.runoffL
  ).toEqual({ min: expect.closeTo(0.264), max: expect.closeTo(0.528) });
});

it('makes a pot with no logged watering due today', () => {
  expect(buildPlanOfDay(27).watering?.status).toBe('due');
});

it.each([
  [24, 'due'],
  [25, 'notDue'],
  [27, 'done'],
])(
  'reports a soil pot watered on day %i as %s on day 27',
  (dayNumber, status) => {
    expect(
      buildPlanOfDay(27, { pots: [buildPotWateredOnDay(dayNumber)] }).watering
        ?.status
    ).toBe(status);
  }
);

it('uses the interval of today’s stage', () => {
  expect(
    buildPlanOfDay(46, { pots: [buildPotWateredOnDay(44)] }).watering?.status
  ).toBe('due');
});

it('uses the grow’s own interval', () => {
  const grow = buildGrow({ wateringIntervals: { vegetative: 5 } });

  expect(
    buildPlanOfDay(27, { grow, pots: [buildPotWateredOnDay(24)] }).watering
      ?.nextDueDate
  ).toBe('2027-03-29');
});

it('does not add up missed waterings', () => {
  expect(
    buildPlanOfDay(40, { pots: [buildPotWateredOnDay(20)] }).watering
      ?.totalWaterL
  ).toBeCloseTo(2.2);
});

it('mixes for the due pots only', () => {
  const pots = [buildPotWateredOnDay(24), buildPotWateredOnDay(26, 'B')];

  expect(buildPlanOfDay(27, { pots }).watering?.totalWaterL).toBeCloseTo(2.2);
});

it('mixes for all pots on a day when none is due', () => {
  const pots = [buildPotWateredOnDay(25), buildPotWateredOnDay(26, 'B')];

  expect(buildPlanOfDay(27, { pots }).watering?.totalWaterL).toBeCloseTo(4.4);
});

it('moves a pot that is still wet to tomorrow', () => {
  const pots = [buildPot({ lastPostponedOn: getDateOfDay(27) })];

  expect(buildPlanOfDay(27, { pots }).watering).toMatchObject({
    status: 'notDue',
    nextDueDate: '2027-03-28',
  });
});

it('projects later waterings from today', () => {
  const statuses = [28, 29, 30].map(
    dayNumber =>
      buildDayPlan(buildGrowState(), getDateOfDay(dayNumber), getDateOfDay(27))
        .watering?.status
  );

  expect(statuses).toEqual(['notDue', 'notDue', 'due']);
});

it('keeps watering while the harvest is overdue', () => {
  expect(buildPlanOfDay(110).watering?.status).toBe('due');
});

it.each([2, 105, 120])('plans no water on day %i', dayNumber => {
  expect(
    buildPlanOfDay(dayNumber, {
      grow: buildGrow({ confirmedStages: ['flowering', 'drying'] }),
    }).watering
  ).toBeNull();
});
