import { i18n } from '@/locales/i18n';
import { queueChatMessage, startChatQueue } from '@/services/ai/chat.service';
import { createAiDevice, createDiagnosis } from '../../support/aiDevice';

beforeEach(() => i18n.changeLanguage('nl'));

it("requests a diagnosis in the app's language", async () => {
  const device = await createAiDevice();

  await createDiagnosis(device);

  const [request] = device.server.listRequests('POST /ai/diagnose');
  expect(request?.data.get('language')).toBe('nl');
});

it("requests a chat reply in the app's language", async () => {
  const { scope, server, growId } = await createAiDevice();
  jest.useFakeTimers();
  const stopQueue = startChatQueue(scope, async () => undefined);

  queueChatMessage(scope, growId, 'Wanneer oogst ik?');
  await jest.advanceTimersByTimeAsync(0);
  const [socket] = server.sockets;
  stopQueue();

  expect(JSON.parse(socket!.requestFrame).language).toBe('nl');
});
