import { screen } from '@testing-library/react-native';
import { insertCustomTask } from '@/database/customTasks/customTask.repository';
import { buildCustomTask, TODAY } from '../support/builders';
import { createJournalDevice } from '../support/journalDevice';
import {
  fillField,
  openGrow,
  pressControl,
  renderApp,
} from '../support/renderApp';

async function openGrowWithTask(section?: string) {
  const device = await createJournalDevice();
  insertCustomTask(
    device.scope.database,
    buildCustomTask({ growId: device.growId, scheduledOn: TODAY })
  );
  await renderApp(device);
  await openGrow('Tent', section);
}

it('adds a repeating task for one pot to Today', async () => {
  await openGrowWithTask();

  await pressControl('Add task');
  await fillField('Task', 'Turn the pot');
  await pressControl('For: Whole grow');
  await pressControl('Pot B', 'radio');
  await pressControl('Repeat', 'radio');
  await fillField('Repeat every', '3');
  await pressControl('Save task');

  expect(await screen.findByText('Pot B · Every 3 days')).toBeOnTheScreen();
});

it('refuses a task without a title', async () => {
  await openGrowWithTask();

  await pressControl('Add task');
  await pressControl('Save task');

  expect(await screen.findByRole('alert')).toHaveTextContent('Fill this in');
});

it('completes a task', async () => {
  await openGrowWithTask();

  await pressControl('Clean the filter', 'checkbox');

  expect(
    await screen.findByRole('checkbox', {
      name: 'Clean the filter',
      checked: true,
    })
  ).toBeOnTheScreen();
});

it('moves a postponed task in the calendar', async () => {
  await openGrowWithTask('Plan');

  await pressControl('Clean the filter');
  await pressControl('Postpone by a day');

  expect(
    await screen.findByLabelText(/^Sunday 13 June.*Your task$/)
  ).toBeOnTheScreen();
});

it('renames a task', async () => {
  await openGrowWithTask();

  await pressControl('Clean the filter');
  await pressControl('Edit task');
  await fillField('Task', 'Replace the filter');
  await pressControl('Save task');

  expect(await screen.findByText('Replace the filter')).toBeOnTheScreen();
});

it('restores a deleted task on Undo', async () => {
  await openGrowWithTask('Plan');
  await pressControl('Clean the filter');
  await pressControl('Delete task');
  await screen.findByText('No tasks of your own');

  await pressControl('Undo');

  expect(await screen.findByText('Clean the filter')).toBeOnTheScreen();
});
