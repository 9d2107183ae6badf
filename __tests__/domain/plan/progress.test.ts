import { buildDayPlan } from '@/domain/plan/dayPlan';
import { isGrowFinished } from '@/domain/plan/progress';
import { MANUAL_STAGES } from '@/domain/stage';
import {
  buildGrow,
  buildGrowState,
  buildPlanOfDay,
  getDateOfDay,
} from '../../support/builders';

const confirmedGrow = buildGrow({ confirmedStages: [...MANUAL_STAGES] });

it.each([
  [1, 'germination'],
  [3, 'germination'],
  [4, 'seedling'],
  [17, 'seedling'],
  [18, 'vegetative'],
  [45, 'vegetative'],
  [46, 'flowering'],
  [101, 'flowering'],
  [102, 'drying'],
  [111, 'drying'],
  [112, 'curing'],
  [139, 'curing'],
  [140, 'finished'],
])('puts day %i of the default plan in %s', (dayNumber, stage) => {
  expect(
    buildPlanOfDay(dayNumber, { grow: confirmedGrow }).progress.stage
  ).toBe(stage);
});

it.each([
  [24, 1],
  [25, 2],
])('puts day %i in vegetative week %i', (dayNumber, week) => {
  expect(buildPlanOfDay(dayNumber).progress.week).toBe(week);
});

it('starts an auto’s flowering on day 39', () => {
  expect(buildGrow({ photoperiod: 'auto' }).stagePlan.flowering).toBe(
    '2027-04-08'
  );
});

it('stops ageing a finished grow', () => {
  expect(buildPlanOfDay(400, { grow: confirmedGrow }).progress.dayNumber).toBe(
    139
  );
});

it('keeps flowering until the harvest is confirmed', () => {
  expect(buildPlanOfDay(200).progress.stage).toBe('flowering');
});

it('does not finish a grow whose harvest is unanswered', () => {
  expect(isGrowFinished(buildGrow(), getDateOfDay(200))).toBe(false);
});

it('does not finish a grow whose jarring is unanswered', () => {
  const grow = buildGrow({ confirmedStages: ['flowering', 'drying'] });

  expect(isGrowFinished(grow, getDateOfDay(140))).toBe(false);
});

it('plans nothing before the start date', () => {
  expect(buildPlanOfDay(-4)).toMatchObject({
    progress: { daysUntilStart: 5 },
    tasks: [],
    watering: null,
    stageChange: null,
  });
});

it('plans nothing after an early finish', () => {
  const grow = buildGrow({ finishedOn: getDateOfDay(50) });

  expect(buildPlanOfDay(50, { grow })).toMatchObject({
    progress: { stage: 'finished' },
    tasks: [],
    watering: null,
    stageChange: null,
  });
});

describe('stage change', () => {
  it('asks for the switch to 12/12 on flowering day 1', () => {
    expect(buildPlanOfDay(46).stageChange).toEqual({
      stage: 'flowering',
      kind: 'flip',
      dueDate: '2027-04-15',
    });
  });

  it('keeps asking the earliest unanswered one', () => {
    expect(buildPlanOfDay(150).stageChange?.kind).toBe('flip');
  });

  it.each([
    [112, undefined],
    [116, 'jar'],
  ])(
    'follows a harvest that is 3 days overdue on the card of day %i',
    (dayNumber, kind) => {
      const state = buildGrowState({
        grow: buildGrow({ confirmedStages: ['flowering'] }),
      });

      expect(
        buildDayPlan(state, getDateOfDay(dayNumber), getDateOfDay(105))
          .stageChange?.kind
      ).toBe(kind);
    }
  );

  it.each([{ photoperiod: 'auto' }, { setting: 'outdoor' }] as const)(
    'asks for first flowers with %j',
    fields => {
      expect(
        buildPlanOfDay(46, { grow: buildGrow(fields) }).stageChange?.kind
      ).toBe('firstFlowers');
    }
  );
});
