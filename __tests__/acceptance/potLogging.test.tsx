import { screen } from '@testing-library/react-native';
import { createJournalDevice } from '../support/journalDevice';
import { openGrow, pressControl, renderApp } from '../support/renderApp';

it('shows a watering of pot A only in the history of pot A', async () => {
  await renderApp(await createJournalDevice());
  await openGrow('Tent', 'Room');

  await pressControl(/^Pot A/);
  await pressControl('Log watering');
  await pressControl('Save entry');

  const wateringRow = { name: 'Water' };
  expect(await screen.findByRole('button', wateringRow)).toHaveTextContent(
    /2\.2 L/
  );
  await pressControl('Back');
  await pressControl(/^Pot B/);
  expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', wateringRow)).toBeNull();
});
