import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { createSubscribedDevice } from '../support/testDevice';

it('offers to create the first grow when there is none', async () => {
  await renderApp(await createSubscribedDevice());

  expect(
    await screen.findByRole('button', { name: 'Create your first grow' })
  ).toBeEnabled();
});

it('opens the grow editor from the empty state', async () => {
  await renderApp(await createSubscribedDevice());

  await pressControl('Create your first grow');

  expect(
    await screen.findByRole('heading', { name: 'New grow' })
  ).toBeOnTheScreen();
});
