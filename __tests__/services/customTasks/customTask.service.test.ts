import {
  insertCustomTask,
  listCustomTasks,
} from '@/database/customTasks/customTask.repository';
import {
  getNextDueDate,
  type CustomTask,
} from '@/domain/customTasks/customTask';
import {
  createCustomTask,
  postponeCustomTask,
  removeCustomTask,
  setCustomTaskDone,
} from '@/services/customTasks/customTask.service';
import { buildReminderContent } from '@/services/reminders/reminderContent';
import {
  buildCustomTask,
  buildPlanOfDay,
  START_DATE,
  TODAY,
} from '../../support/builders';
import { createJournalDevice } from '../../support/journalDevice';

async function createDeviceWithTask(fields: Partial<CustomTask> = {}) {
  const { scope, growId } = await createJournalDevice();
  const task = buildCustomTask({ growId, scheduledOn: TODAY, ...fields });
  insertCustomTask(scope.database, task);
  const readTask = () => listCustomTasks(scope.database, growId)[0]!;
  return { scope, growId, task, readTask };
}

it('makes a completed task due after its interval', async () => {
  const { scope, task, readTask } = await createDeviceWithTask({
    intervalDays: 3,
  });

  setCustomTaskDone(scope, task, true);

  expect(getNextDueDate(readTask())).toBe('2027-06-15');
});

it('makes a reopened task due today after its next repetition was postponed', async () => {
  const { scope, task, readTask } = await createDeviceWithTask({
    intervalDays: 3,
    completionDates: [TODAY],
  });
  postponeCustomTask(scope, task, '2027-06-20');

  setCustomTaskDone(scope, readTask(), false);

  expect(getNextDueDate(readTask())).toBe('2027-06-12');
});

it('restores the due date when a postponement is undone', async () => {
  const { scope, task, readTask } = await createDeviceWithTask();

  await postponeCustomTask(scope, task, '2027-06-20')();

  expect(getNextDueDate(readTask())).toBe('2027-06-12');
});

it('restores a deleted task with its completions', async () => {
  const { scope, task, readTask } = await createDeviceWithTask({
    completionDates: [TODAY],
  });

  await removeCustomTask(scope, task)();

  expect(readTask()).toEqual(task);
});

it('refuses the 101st pending task', async () => {
  const { scope, growId } = await createDeviceWithTask({
    completionDates: [TODAY],
  });
  const addTask = () =>
    createCustomTask(scope, growId, {
      title: 'Task',
      note: '',
      potId: null,
      scheduledOn: TODAY,
      intervalDays: null,
    });
  Array.from({ length: 100 }).forEach(addTask);

  expect(addTask).toThrow('too_many_tasks');
});

it('counts the open tasks in the reminder without their titles', () => {
  const customTasks = [
    buildCustomTask(),
    buildCustomTask(),
    buildCustomTask({ completionDates: [START_DATE] }),
  ];

  expect(
    buildReminderContent([buildPlanOfDay(1, { customTasks })])
  ).toMatchObject({
    title: '3 tasks today',
    body: 'Check for the sprout\n2 tasks of your own',
  });
});
