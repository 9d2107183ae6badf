import { act, screen } from '@testing-library/react-native';
import { insertChatMessage } from '@/database/ai/chat.repository';
import {
  createAiDevice,
  sendChatFrame,
  type AiDevice,
} from '../support/aiDevice';
import { openChat, sendChatMessage } from '../support/aiScreens';
import { fillField, pressControl, renderApp } from '../support/renderApp';
import { failStatements, setEntitlement } from '../support/testDevice';

let device: AiDevice;

beforeEach(async () => {
  device = await createAiDevice();
});

async function renderChat() {
  await renderApp(device);
  await openChat();
}

async function receiveFrame(frame: Parameters<typeof sendChatFrame>[1]) {
  await screen.findByText('Thinking…');
  await act(async () => sendChatFrame(device.server, frame));
}

function insertAnsweredMessage() {
  insertChatMessage(device.scope.database, {
    id: 'message',
    growId: device.growId,
    text: 'Why yellow?',
    createdAt: 0,
    reply: 'Check the pH.',
  });
}

it('streams the reply to a suggested question', async () => {
  await renderChat();
  await pressControl('How can I tell when to harvest?');
  await receiveFrame({ type: 'delta', text: 'Look at the trichomes' });
  expect(await screen.findByText('Look at the trichomes')).toBeOnTheScreen();
});

it('offers to retry after a refusal', async () => {
  await renderChat();
  await sendChatMessage('Why yellow?');
  await receiveFrame({ type: 'error', code: 'model_refused', detail: '' });
  await screen.findByText('The AI declined to answer');

  await pressControl('Try again');
  await receiveFrame({ type: 'done', text: 'Check the pH.' });

  expect(await screen.findByText('Check the pH.')).toBeOnTheScreen();
});

it('shows "Needs connection" when the server is unreachable on a connected phone', async () => {
  await renderChat();
  await sendChatMessage('Why yellow?');
  await screen.findByText('Thinking…');
  await act(async () =>
    device.server.sockets.forEach(socket => socket.onClose())
  );
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
});

it('refuses a message of more than 4,000 characters', async () => {
  await renderChat();
  await fillField('Message', 'a'.repeat(4001));
  expect(screen.getByText('Use at most 4,000 characters')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('keeps the typed text when it cannot be stored', async () => {
  await renderChat();
  failStatements(device, /^insert into "chat_messages"/);
  await sendChatMessage('Why yellow?');
  await screen.findByText(/could not be saved/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Why yellow?');
});

it('shows the thread with the upsell in place of the input on Plus', async () => {
  insertAnsweredMessage();
  setEntitlement(device, 'plus', 'active');
  await renderChat();
  expect(await screen.findByText('Check the pH.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get Premium' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('reports an expired subscription in place of the input', async () => {
  setEntitlement(device, 'premium', 'expired');
  await renderChat();
  await screen.findByText('Ask about this grow');
  expect(screen.getByRole('button', { name: 'See plans' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('deletes the thread after confirmation', async () => {
  insertAnsweredMessage();
  await renderChat();
  await pressControl('Delete this chat');
  await pressControl('Delete');
  expect(await screen.findByText('Ask about this grow')).toBeOnTheScreen();
});
