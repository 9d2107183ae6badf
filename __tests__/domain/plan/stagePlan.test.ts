import fc from 'fast-check';
import { rescheduleForGenetics } from '@/domain/grows/growForm';
import { addDays } from '@/domain/localDate';
import { resolveStagePlan } from '@/domain/plan/progress';
import {
  buildMidGrowSchedule,
  confirmPastStages,
  getDefaultDurations,
  getEarliestStartDate,
  moveStageStart,
  type StageSchedule,
} from '@/domain/plan/stagePlan';
import { STAGES } from '@/domain/stage';
import { buildGrow, getDateOfDay, START_DATE } from '../../support/builders';

const durations = getDefaultDurations('photo', null);

describe('moveStageStart', () => {
  it('shifts the later stages by the same number of days', () => {
    const { stagePlan } = moveStageStart(
      buildGrow(),
      'flowering',
      '2027-04-20',
      START_DATE
    );

    expect(stagePlan).toMatchObject({
      vegetative: '2027-03-18',
      drying: '2027-06-15',
      finished: '2027-07-23',
    });
  });

  it('leaves a confirmed later stage where it is', () => {
    const grow = buildGrow({ confirmedStages: ['flowering'] });

    expect(
      moveStageStart(grow, 'vegetative', '2027-03-20', '2027-05-01').stagePlan
        .flowering
    ).toBe('2027-04-15');
  });

  it('shortens the estimated stages before a confirmed one', () => {
    const today = '2027-04-15';
    const schedule = buildMidGrowSchedule('flowering', today, durations, today);

    expect(
      moveStageStart(schedule, 'germination', '2027-04-01', today).stagePlan
    ).toMatchObject({ vegetative: '2027-04-14', flowering: '2027-04-15' });
  });

  it.each([
    ['curing', '2027-06-28'],
    ['finished', '2027-08-01'],
  ] as const)(
    'starts %s on the chosen date while the harvest is overdue',
    (stage, date) => {
      const today = '2027-06-13';
      const grow = buildGrow({ confirmedStages: ['flowering'] });
      const schedule = moveStageStart(grow, stage, date, today);

      expect(resolveStagePlan({ ...grow, ...schedule }, today)[stage]).toBe(
        date
      );
    }
  );

  it('keeps the stage lengths when a start moves past a confirmed stage and back', () => {
    const today = '2027-05-01';
    const grow = buildGrow({ confirmedStages: ['flowering'] });
    const schedule = moveStageStart(grow, 'germination', '2027-05-10', today);

    expect(
      moveStageStart(schedule, 'germination', START_DATE, today).stagePlan
    ).toMatchObject({ vegetative: '2027-03-18', flowering: '2027-04-15' });
  });

  it('confirms the earlier manual stages with a later one', () => {
    expect(
      moveStageStart(buildGrow(), 'drying', '2027-06-01', '2027-06-01')
        .confirmedStages
    ).toEqual(['flowering', 'drying']);
  });

  it('withdraws the confirmation of a stage that moves into the future', () => {
    const grow = buildGrow({ confirmedStages: ['flowering'] });

    expect(
      moveStageStart(grow, 'flowering', '2027-04-20', '2027-04-16')
        .confirmedStages
    ).toEqual([]);
  });

  it('refuses a date that is not after the previous stage’s start', () => {
    expect(() =>
      moveStageStart(buildGrow(), 'flowering', '2027-03-18', START_DATE)
    ).toThrow('date of flowering must be >= 2027-03-19, got 2027-03-18');
  });

  it('keeps the start dates strictly ascending after any moves', () => {
    const move = fc.record({
      stage: fc.constantFrom(...STAGES),
      offset: fc.nat(120),
      dayNumber: fc.nat(200),
    });
    fc.assert(
      fc.property(fc.array(move), moves => {
        let schedule: StageSchedule = buildGrow();
        for (const { stage, offset, dayNumber } of moves) {
          const date = addDays(
            getEarliestStartDate(schedule.stagePlan, stage) ?? START_DATE,
            offset
          );
          schedule = moveStageStart(
            schedule,
            stage,
            date,
            getDateOfDay(dayNumber)
          );
        }
        const dates = STAGES.map(stage => schedule.stagePlan[stage]);
        expect(dates).toEqual([...new Set(dates)].sort());
      })
    );
  });
});

describe('buildMidGrowSchedule', () => {
  it('counts the start date back from the current stage', () => {
    expect(
      buildMidGrowSchedule('flowering', '2027-04-15', durations, '2027-05-01')
        .stagePlan.germination
    ).toBe('2027-03-01');
  });

  it('extends a stage that has outlasted its default', () => {
    expect(
      buildMidGrowSchedule('flowering', '2027-04-15', durations, '2027-07-01')
        .stagePlan.drying
    ).toBe('2027-07-02');
  });
});

describe('rescheduleForGenetics', () => {
  const grow = buildGrow();
  const auto = {
    photoperiod: 'auto',
    strain: { id: null, name: 'Auto', floweringWeeks: 10, heightClass: null },
  } as const;

  it('moves the boundaries that lie ahead', () => {
    expect(
      rescheduleForGenetics(grow, grow, auto, START_DATE).stagePlan
    ).toMatchObject({ flowering: '2027-04-08', drying: '2027-06-17' });
  });

  it('keeps a boundary that has passed', () => {
    expect(
      rescheduleForGenetics(grow, grow, auto, '2027-05-01').stagePlan
    ).toMatchObject({ flowering: '2027-04-15', drying: '2027-06-24' });
  });
});

it('confirms the stage changes before the creation date', () => {
  expect(confirmPastStages(buildGrow(), getDateOfDay(102))).toEqual([
    'flowering',
  ]);
});
