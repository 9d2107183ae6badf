import { act, fireEvent, screen } from '@testing-library/react-native';
import { listChatMessages } from '@/database/ai/chat.repository';
import { queueChatMessage } from '@/services/ai/chat.service';
import { useSettingsStore } from '@/stores/settings.store';
import { createAiDevice } from '../support/aiDevice';
import { openChat, openRecipeImport } from '../support/aiScreens';
import { pressControl, renderApp, setOffline } from '../support/renderApp';
import { setEntitlement } from '../support/testDevice';

const openDoctor = () => pressControl('Doctor', 'tab');

async function switchConsentOff() {
  await pressControl('Settings', 'tab');
  await pressControl(/^AI consent/);
  const consentSwitch = await screen.findByRole('switch', {
    name: 'Allow AI features',
  });
  await act(async () => fireEvent(consentSwitch, 'valueChange', false));
}

it.each([
  ['Doctor', openDoctor],
  ['the chat', openChat],
  ['recipe import', openRecipeImport],
])(
  'opens the consent screen for %s and sends no request',
  async (_feature, openFeature) => {
    const device = await createAiDevice({ hasConsent: false });
    await renderApp(device);

    await openFeature();

    expect(
      await screen.findByRole('heading', { name: 'AI consent' })
    ).toBeOnTheScreen();
    expect(device.server.listRequests('POST /ai/')).toEqual([]);
    expect(device.server.sockets.size).toBe(0);
  }
);

it('shows the actual summary of a grow', async () => {
  await renderApp(await createAiDevice({ hasConsent: false }));
  await openDoctor();
  expect(
    await screen.findByText(/Day 76 · Flowering, week 5 · 26 days to harvest/)
  ).toBeOnTheScreen();
  expect(screen.getByText('Pot A (11 L) · Pot B (11 L)')).toBeOnTheScreen();
});

it('stores the time of consent and continues to the doctor', async () => {
  const device = await createAiDevice({ hasConsent: false });
  await renderApp(device);
  await openDoctor();

  await pressControl('Allow and continue');

  expect(
    await screen.findByRole('button', { name: 'Check a leaf' })
  ).toBeOnTheScreen();
  expect(useSettingsStore.getState().aiConsentAt).toBe(
    new Date('2027-06-12T07:00').toISOString()
  );
});

it('keeps the doctor disabled after "Not now"', async () => {
  await renderApp(await createAiDevice({ hasConsent: false }));
  await openDoctor();

  await pressControl('Not now');

  expect(await screen.findByText('AI features are off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Check a leaf' })).toBeNull();
});

it('withdraws consent and clears the queue from Settings while expired', async () => {
  const device = await createAiDevice();
  await setOffline(true);
  queueChatMessage(device.scope, device.growId, 'Why yellow?');
  setEntitlement(device, 'premium', 'expired');
  await renderApp(device);

  await switchConsentOff();
  await pressControl('Turn off');

  expect(await screen.findByText('AI features are off')).toBeOnTheScreen();
  expect(useSettingsStore.getState().aiConsentAt).toBeNull();
  expect(listChatMessages(device.scope.database, device.growId)).toEqual([]);
});
