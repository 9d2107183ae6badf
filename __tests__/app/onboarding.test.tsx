import { screen } from '@testing-library/react-native';
import { VALID_CODE } from '../support/fakeApiServer';
import {
  fillField,
  pressControl,
  renderApp,
  setOffline,
} from '../support/renderApp';
import { createTestDevice } from '../support/testDevice';

async function submitEmail(email = ' grower@example.com ') {
  await pressControl('I am 18 or older');
  await fillField('Email', email);
  await pressControl('Send code');
}

beforeEach(async () => renderApp(await createTestDevice()));

it('blocks a user who is under 18', async () => {
  await pressControl('I am under 18');

  expect(await screen.findByText('Canoplan is for adults')).toBeOnTheScreen();
});

it('refuses a malformed email beside the field', async () => {
  await submitEmail('grower@example');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter an email address/
  );
});

it('retries the code request after a network failure', async () => {
  await setOffline(true);
  await submitEmail();
  await screen.findByText(/Needs connection/);
  await setOffline(false);

  await pressControl('Try again');

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
});

it('disables resending during the countdown', async () => {
  await submitEmail();

  expect(await screen.findByText(/Send a new code in/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Send a new code/ })).toBeNull();
});

it('says that a code is wrong', async () => {
  await submitEmail();

  await fillField('6-digit code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /That code is wrong/
  );
});

it('leads from a pasted code through the trial to the grow list', async () => {
  await submitEmail();

  await fillField('6-digit code', `Your code is ${VALID_CODE}.`);
  await pressControl('Start 7-day free trial');

  expect(await screen.findByText('Nothing growing yet')).toBeOnTheScreen();
});
