import { screen } from '@testing-library/react-native';
import { createAiDevice, listChatRequests } from '../support/aiDevice';
import { openChat, sendChatMessage } from '../support/aiScreens';
import { renderApp, restartApp, setOffline } from '../support/renderApp';

async function openChatOffline() {
  const device = await createAiDevice();
  await renderApp(device);
  await setOffline(true);
  await openChat();
  return device;
}

it('shows "Needs connection" and keeps a message sent in airplane mode', async () => {
  await openChatOffline();

  await sendChatMessage('Why yellow?');

  expect(await screen.findByText('Waiting to be sent')).toBeOnTheScreen();
  expect(screen.getByText('Why yellow?')).toBeOnTheScreen();
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('answers queued messages once and in order after a restart and a reconnect', async () => {
  const device = await openChatOffline();
  await sendChatMessage('first');
  await screen.findByText('first');
  await sendChatMessage('second');
  await screen.findByText('second');

  await restartApp(device);
  await setOffline(false);
  await openChat();

  expect(await screen.findByText('Reply to second')).toBeOnTheScreen();
  expect(
    listChatRequests(device.server).map(request => request.message)
  ).toEqual(['first', 'second']);
});
