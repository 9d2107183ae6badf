import { listChatMessages } from '@/database/ai/chat.repository';
import { useDevStore } from '@/dev/dev.store';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import {
  grantAiConsent,
  withdrawAiConsent,
} from '@/services/ai/aiConsent.service';
import {
  CHAT_RETRY_DELAY_MS,
  queueChatMessage,
  retryChatMessage,
  startChatQueue,
} from '@/services/ai/chat.service';
import { signOut } from '@/services/auth/session.service';
import { removeGrow } from '@/services/grows/grow.service';
import { useChatQueueStore } from '@/stores/chatQueue.store';
import { useSettingsStore } from '@/stores/settings.store';
import {
  createAiDevice,
  listChatRequests,
  sendChatFrame,
  suspendRoute,
  type AiDevice,
} from '../../support/aiDevice';
import { buildErrorResponse } from '../../support/fakeApiServer';
import { failStatements, setEntitlement } from '../../support/testDevice';

let device: AiDevice;
let stopQueue: () => void;

beforeEach(async () => {
  device = await createAiDevice();
  jest.useFakeTimers();
  stopQueue = startChatQueue(device.scope, async () => undefined);
});

afterEach(() => {
  stopQueue();
  jest.useRealTimers();
});

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const listMessages = () =>
  listChatMessages(device.scope.database, device.growId);

async function sendMessage(text: string, growId = device.growId) {
  queueChatMessage(device.scope, growId, text);
  await flushPromises();
}

async function setOffline(isOffline: boolean) {
  useDevStore.setState({ isOffline });
  await flushPromises();
}

async function sendAfterReconnect(...texts: string[]) {
  await setOffline(true);
  for (const text of texts) await sendMessage(text);
  await setOffline(false);
}

async function receiveFrame(frame: Parameters<typeof sendChatFrame>[1]) {
  sendChatFrame(device.server, frame);
  await flushPromises();
}

describe('a streamed reply', () => {
  beforeEach(() => sendMessage('Why yellow?'));

  it('sends the access token in the frame and not in the path', () => {
    const [socket] = device.server.sockets;
    expect(socket?.path).toBe('/ai/chat/stream');
    expect(JSON.parse(socket!.requestFrame)).toMatchObject({
      accessToken: expect.stringMatching(/^header\./),
      consent: true,
      message: 'Why yellow?',
      context: { stage: 'flowering', day: 76 },
    });
  });

  it('exposes the deltas without storing them', async () => {
    await receiveFrame({ type: 'delta', text: 'Check ' });
    await receiveFrame({ type: 'delta', text: 'the pH' });
    expect(useChatQueueStore.getState().partialReply).toBe('Check the pH');
    expect(listMessages()).toMatchObject([{ reply: null }]);
  });

  it('stores the text of the done frame', async () => {
    await receiveFrame({ type: 'done', text: 'Check the pH.' });
    expect(listMessages()).toMatchObject([{ reply: 'Check the pH.' }]);
  });

  it('stores the code of an error frame', async () => {
    await receiveFrame({ type: 'error', code: 'model_refused', detail: '' });
    expect(listMessages()).toMatchObject([{ failure: 'model_refused' }]);
  });

  it('times out after 30 s', async () => {
    await jest.advanceTimersByTimeAsync(30_000);
    expect(listMessages()).toMatchObject([{ failure: 'request_timeout' }]);
  });

  it('is requested again by POST when the connection is cut midway', async () => {
    await receiveFrame({ type: 'delta', text: 'Check ' });
    device.server.sockets.forEach(socket => socket.onClose());
    await jest.advanceTimersByTimeAsync(CHAT_RETRY_DELAY_MS);
    expect(listMessages()).toMatchObject([{ reply: 'Reply to Why yellow?' }]);
  });

  it('reconnects after refreshing a refused access token', async () => {
    await receiveFrame({
      type: 'error',
      code: 'invalid_access_token',
      detail: '',
    });
    await receiveFrame({ type: 'done', text: 'Check the pH.' });
    expect(device.server.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(listMessages()).toMatchObject([{ reply: 'Check the pH.' }]);
  });

  it('delays the next message until it is complete', async () => {
    await sendMessage('And now?');
    expect(listChatRequests(device.server)).toEqual([]);
    await receiveFrame({ type: 'done', text: 'Check the pH.' });
    expect(listMessages().at(-1)?.reply).toBe('Reply to And now?');
  });

  it('closes its socket when consent is withdrawn', () => {
    withdrawAiConsent(device.scope);
    expect(device.server.sockets.size).toBe(0);
  });

  it('closes its socket on sign-out', async () => {
    await signOut(device.scope);
    expect(device.server.sockets.size).toBe(0);
  });

  it('is dropped when its grow is deleted', async () => {
    removeGrow(device.scope, device.growId);
    await receiveFrame({ type: 'done', text: 'Check the pH.' });
    expect(listMessages()).toEqual([]);
  });

  it('stays queued without automatic retries when it cannot be stored', async () => {
    failStatements(device, /^update "chat_messages"/);
    await receiveFrame({ type: 'done', text: 'Check the pH.' });
    await jest.advanceTimersByTimeAsync(CHAT_RETRY_DELAY_MS);
    expect(listChatRequests(device.server)).toEqual([]);
    expect(listMessages()).toMatchObject([{ reply: null, failure: null }]);
  });
});

describe('queued messages', () => {
  it('are answered once and in order on reconnect', async () => {
    await sendAfterReconnect('one', 'two', 'three');
    await sendAfterReconnect();
    expect(
      listChatRequests(device.server).map(request => request.message)
    ).toEqual(['one', 'two', 'three']);
  });

  it('carry the earlier turns as history', async () => {
    await sendAfterReconnect('one', 'two');
    expect(listChatRequests(device.server)[1]?.history).toEqual([
      { role: 'user', text: 'one' },
      { role: 'assistant', text: 'Reply to one' },
    ]);
  });

  it('carry only the latest 20 turns', async () => {
    await sendAfterReconnect(...'abcdefghijkl');
    const { history } = listChatRequests(device.server).at(-1)!;
    expect([history.length, history[0]?.text]).toEqual([20, 'b']);
  });

  it('carry no turn from the thread of another grow', async () => {
    await sendAfterReconnect('one');
    await setOffline(true);
    await sendMessage(
      'two',
      createSampleGrow(device.scope, { name: 'Cabinet', dayNumber: 5 })
    );
    await setOffline(false);
    expect(listChatRequests(device.server)[1]).toMatchObject({
      history: [],
      context: { day: 5 },
    });
  });

  it('ask for an answer in the selected units', async () => {
    useSettingsStore.setState({ unitSystem: 'imperial' });
    await sendAfterReconnect('one');
    expect(listChatRequests(device.server)[0]?.units).toBe('imperial');
  });

  it('continue after one of them fails', async () => {
    device.server.setRoute('POST /ai/chat', () =>
      buildErrorResponse(504, 'model_timeout')
    );
    await sendAfterReconnect('one', 'two');
    expect(listMessages().map(message => message.failure)).toEqual([
      'model_timeout',
      'model_timeout',
    ]);
  });

  it('are not sent without consent', async () => {
    withdrawAiConsent(device.scope);
    await sendAfterReconnect('one');
    expect(listChatRequests(device.server)).toEqual([]);
    expect(listMessages()).toMatchObject([{ failure: 'consent_required' }]);
  });
});

describe('withdrawing consent', () => {
  it('deletes queued messages and keeps answered ones', async () => {
    await sendAfterReconnect('answered');
    await setOffline(true);
    await sendMessage('queued');
    withdrawAiConsent(device.scope);
    expect(listMessages()).toMatchObject([{ text: 'answered' }]);
  });

  it('aborts a POST in flight', async () => {
    suspendRoute(device.server, 'POST /ai/chat');
    await sendAfterReconnect('one');
    withdrawAiConsent(device.scope);
    expect(
      device.server.listRequests('POST /ai/chat')[0]?.signal?.aborted
    ).toBe(true);
  });

  it('does not count as a lost connection', async () => {
    await sendMessage('one');
    withdrawAiConsent(device.scope);
    await flushPromises();
    grantAiConsent(device.scope);
    expect(useChatQueueStore.getState().isDisconnected).toBe(false);
  });
});

it('answers a retried message without duplicating it', async () => {
  await sendMessage('one');
  await receiveFrame({ type: 'error', code: 'model_timeout', detail: '' });
  retryChatMessage(device.scope, listMessages()[0]!.id);
  await flushPromises();
  await receiveFrame({ type: 'done', text: 'Answer' });
  expect(listMessages()).toMatchObject([
    { text: 'one', reply: 'Answer', failure: null },
  ]);
});

it('refuses a message while the subscription is expired', async () => {
  setEntitlement(device, 'premium', 'expired');
  await expect(sendMessage('one')).rejects.toMatchObject({ code: 'read_only' });
});
