import type { CustomTask } from '@/domain/customTasks/customTask';
import {
  buildCustomTaskFormSchema,
  buildNewCustomTaskInput,
  toCustomTaskFormInput,
} from '@/domain/customTasks/customTaskForm';
import { listDates } from '@/domain/localDate';
import { buildCalendarMarks } from '@/domain/plan/calendar';
import { countOpenTasks } from '@/domain/plan/dayPlan';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import {
  buildCustomTask,
  buildGrow,
  buildGrowState,
  buildPlanOfDay,
  buildPot,
  getDateOfDay,
  START_DATE,
} from '../../support/builders';

/** Lists the days from 1 to 20 that the calendar marks for the task, as seen on `currentDay`. */
function listMarkedDays(fields: Partial<CustomTask>, currentDay: number) {
  const dates = listDates(START_DATE, getDateOfDay(21));
  const marks = buildCalendarMarks(
    buildGrowState({
      customTasks: [
        buildCustomTask({ scheduledOn: getDateOfDay(5), ...fields }),
      ],
    }),
    dates,
    [],
    getDateOfDay(currentDay)
  );
  return dates.flatMap((date, index) =>
    marks.get(date)?.includes('custom') ? index + 1 : []
  );
}

describe('calendar', () => {
  it('marks a one-off task on its date', () => {
    expect(listMarkedDays({}, 1)).toEqual([5]);
  });

  it('marks a repeating task at its interval', () => {
    expect(listMarkedDays({ intervalDays: 6 }, 1)).toEqual([5, 11, 17]);
  });

  it('moves an overdue task and its repetitions to today', () => {
    expect(listMarkedDays({ intervalDays: 6 }, 13)).toEqual([13, 19]);
  });

  it('counts the interval from a late completion', () => {
    expect(
      listMarkedDays({ intervalDays: 6, completionDates: [getDateOfDay(7)] }, 8)
    ).toEqual([7, 13, 19]);
  });

  it('keeps a completed one-off task on its completion date only', () => {
    expect(listMarkedDays({ completionDates: [getDateOfDay(6)] }, 9)).toEqual([
      6,
    ]);
  });

  it('marks a task before the start date', () => {
    const date = getDateOfDay(-2);
    const state = buildGrowState({
      customTasks: [buildCustomTask({ scheduledOn: date })],
    });

    expect(buildCalendarMarks(state, [date], [], date).get(date)).toEqual([
      'custom',
    ]);
  });
});

describe('day plan', () => {
  it('lists a daily task once after several missed days', () => {
    const { customTasks } = buildPlanOfDay(9, {
      customTasks: [buildCustomTask({ intervalDays: 1 })],
    });

    expect(customTasks).toMatchObject([
      { dueDate: '2027-03-01', isDone: false },
    ]);
  });

  it('counts an open task with the tasks of the plan', () => {
    expect(
      countOpenTasks(buildPlanOfDay(1, { customTasks: [buildCustomTask()] }))
    ).toBe(2);
  });

  it('omits the task of a removed pot', () => {
    const { customTasks } = buildPlanOfDay(9, {
      pots: [buildPot({ removedOn: getDateOfDay(9) })],
      customTasks: [buildCustomTask({ potId: 'pot-A' })],
    });

    expect(customTasks).toEqual([]);
  });

  it('omits the tasks of a finished grow', () => {
    const { customTasks } = buildPlanOfDay(9, {
      grow: buildGrow({ finishedOn: getDateOfDay(9) }),
      customTasks: [buildCustomTask()],
    });

    expect(customTasks).toEqual([]);
  });
});

describe('form', () => {
  const parseForm = (fields: object) =>
    buildCustomTaskFormSchema(DEFAULT_SETTINGS).safeParse({
      ...buildNewCustomTaskInput(START_DATE, null),
      title: 'Clean the filter',
      ...fields,
    });

  it.each([
    ['', 'required'],
    ['0', 'outOfRange'],
    ['91', 'outOfRange'],
    ['1.5', 'notAnInteger'],
  ])('refuses the interval %j', (intervalDays, message) => {
    expect(
      parseForm({ isRepeating: true, intervalDays }).error?.issues
    ).toMatchObject([{ path: ['intervalDays'], message }]);
  });

  it('ignores the hidden interval of a one-off task', () => {
    expect(parseForm({ intervalDays: 'abc' }).data?.intervalDays).toBeNull();
  });

  it('opens a repeating task on its next due date', () => {
    const task = buildCustomTask({
      intervalDays: 3,
      completionDates: ['2027-03-02'],
    });

    expect(toCustomTaskFormInput(task).scheduledOn).toBe('2027-03-05');
  });
});
