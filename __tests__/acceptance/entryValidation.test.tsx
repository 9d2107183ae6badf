import { screen } from '@testing-library/react-native';
import { createJournalDevice } from '../support/journalDevice';
import { fillField, pressControl, renderAppOnTab } from '../support/renderApp';

it('blocks an entry with pH 15 and shows the range', async () => {
  const device = await createJournalDevice();
  await renderAppOnTab(device, 'Today');
  await pressControl('Log');

  await fillField('pH', '15');
  await pressControl('Save entry');

  expect(await screen.findByText('Enter a pH from 0 to 14')).toBeOnTheScreen();
  expect(device.listBatches()).toEqual([]);
});
