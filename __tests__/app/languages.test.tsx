import { act, screen, waitFor } from '@testing-library/react-native';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { setPhoneLocale } from '../support/fakeLocalization';
import {
  fillField,
  pressControl,
  renderApp,
  restartApp,
} from '../support/renderApp';
import {
  createSubscribedDevice,
  createTestDevice,
} from '../support/testDevice';

async function chooseLanguage(name: string) {
  await pressControl('Settings', 'tab');
  await pressControl('Language');
  await pressControl(name, 'radio');
}

it("starts in the phone's language before sign-in", async () => {
  setPhoneLocale('es');

  await renderApp(await createTestDevice());

  expect(await screen.findByText('Tengo 18 años o más')).toBeOnTheScreen();
});

it("follows a change of the phone's language", async () => {
  await renderApp(await createSubscribedDevice());
  await screen.findByText('Nothing growing yet');

  await act(async () => setPhoneLocale('nl'));

  expect(await screen.findByText('Er groeit nog niets')).toBeOnTheScreen();
});

it("keeps the chosen language over the phone's after a restart", async () => {
  const device = await createSubscribedDevice();
  await renderApp(device);
  await chooseLanguage('Deutsch');

  await act(async () => setPhoneLocale('nl'));
  await restartApp(device);

  expect(await screen.findByText('Noch wächst nichts')).toBeOnTheScreen();
});

it('reschedules the reminders in the chosen language', async () => {
  const device = await createSubscribedDevice();
  createSampleGrow(device.scope, { name: 'Tent', dayNumber: 25, potCount: 4 });
  const getFirstBody = () =>
    [...device.adapters.notifier.scheduled.values()][0]?.body;
  await renderApp(device);
  await waitFor(() => expect(getFirstBody()).toContain('4 pots'));

  await chooseLanguage('Deutsch');

  await waitFor(() => expect(getFirstBody()).toContain('4 Töpfe'));
});

it("requests the sign-in mail in the phone's language", async () => {
  setPhoneLocale('de');
  const device = await createTestDevice();
  await renderApp(device);
  await pressControl('Ich bin 18 oder älter');
  await fillField('E-Mail', 'grower@example.com');

  await pressControl('Code senden');

  await screen.findByText('Schau in dein Postfach');
  const [request] = device.server.listRequests('POST /auth/request-code');
  expect(JSON.parse(request?.data).language).toBe('de');
});
