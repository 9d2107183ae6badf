import { buildDayPlan, type GrowState } from '@/domain/plan/dayPlan';
import type { TaskKey } from '@/domain/plan/taskRules';
import {
  buildGrow,
  buildGrowState,
  buildPlanOfDay,
  getDateOfDay,
  START_DATE,
} from '../../support/builders';

function listPlannedDays(key: TaskKey, grow = buildGrow()) {
  return Array.from({ length: 140 }, (_, index) => index + 1).filter(
    dayNumber =>
      buildDayPlan(
        buildGrowState({ grow }),
        getDateOfDay(dayNumber),
        START_DATE
      ).tasks.some(task => task.key === key)
  );
}

function listStatuses(
  key: TaskKey,
  dayNumber: number,
  fields: Partial<GrowState> = {}
) {
  return buildPlanOfDay(dayNumber, fields)
    .tasks.filter(task => task.key === key)
    .map(task => task.status);
}

function buildCompletion(
  taskKey: TaskKey,
  dayNumber: number
): Partial<GrowState> {
  return {
    taskRecords: [{ taskKey, date: getDateOfDay(dayNumber), outcome: 'done' }],
  };
}

it.each<[TaskKey, number[]]>([
  ['checkSprout', [1, 2, 3]],
  ['checkLeaves', [4, 11, 18, 25, 32, 39, 46, 53, 60, 67, 74, 81, 88, 95]],
  ['top', [27]],
  ['lowStressTraining', [31, 38, 45]],
  ['clearLowerGrowth', [43]],
  ['checkMaleFlowers', [55]],
  ['defoliate', [66]],
  ['checkTrichomes', [88, 90, 92, 94, 96, 98, 100]],
  ['checkMould', [103, 104, 105]],
  ['checkMouldAndStems', [106, 107, 108, 109, 110, 111]],
  [
    'openJarsDaily',
    [113, 114, 115, 116, 117, 118, 119, 120, 121, 122, 123, 124, 125],
  ],
  ['openJars', [128, 131, 134, 137]],
])('plans %s on days %j', (key, dayNumbers) => {
  expect(listPlannedDays(key)).toEqual(dayNumbers);
});

it.each<TaskKey>(['top', 'clearLowerGrowth', 'defoliate'])(
  'does not plan %s for an auto',
  key => {
    expect(listPlannedDays(key, buildGrow({ photoperiod: 'auto' }))).toEqual(
      []
    );
  }
);

it('keeps overdue pruning for 7 days', () => {
  expect(listStatuses('top', 34)).toEqual(['open']);
});

it('drops overdue pruning after 7 days', () => {
  expect(listStatuses('top', 35)).toEqual([]);
});

it('drops overdue training with its stage', () => {
  expect(listStatuses('lowStressTraining', 46)).toEqual([]);
});

it('lists a missed repeating task once', () => {
  expect(listStatuses('checkLeaves', 40)).toEqual(['open']);
});

it('skips a task dated before the grow was created', () => {
  expect(
    listStatuses('top', 28, {
      grow: buildGrow({ createdOn: getDateOfDay(28) }),
    })
  ).toEqual([]);
});

it('shows a task as done on the day of its completion', () => {
  expect(listStatuses('top', 28, buildCompletion('top', 28))).toEqual(['done']);
});

it('hides a task from the day after its completion', () => {
  expect(listStatuses('top', 29, buildCompletion('top', 28))).toEqual([]);
});

it('reopens a repeating task at its next occurrence', () => {
  expect(
    listStatuses('checkLeaves', 32, buildCompletion('checkLeaves', 31))
  ).toEqual(['open']);
});
