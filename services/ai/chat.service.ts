import { isCancel } from 'axios';
import { randomUUID } from 'expo-crypto';
import {
  deleteChatThread,
  findQueuedMessage,
  insertChatMessage,
  listPrecedingMessages,
  updateChatMessage,
} from '@/database/ai/chat.repository';
import { readGrowContext } from '@/database/ai/growContext.repository';
import { buildChatHistory, type ChatMessage } from '@/domain/ai/chat';
import { getCurrentLanguage } from '@/locales/i18n';
import {
  resetChatQueueStore,
  useChatQueueStore,
} from '@/stores/chatQueue.store';
import { useSettingsStore } from '@/stores/settings.store';
import type { ApiSchemas } from '@/types/api';
import { getToday, runGuardedWrite, type AccountScope } from '../accountScope';
import { ListenerSet, type Unsubscribe } from '../adapters/listenerSet';
import { streamChatReply } from '../api/chatStream';
import { runAiRequest, toAiFailure } from './aiRequest.service';

export const CHAT_RETRY_DELAY_MS = 15_000;

/** Notified when an open thread queues a message. */
const submissionListeners = new ListenerSet();

/** Stores the message before any request is made, so that it survives a failure or a restart. */
export function queueChatMessage(
  scope: AccountScope,
  growId: string,
  text: string
): void {
  const createdAt = scope.adapters.clock.getNow().getTime();
  runGuardedWrite(scope, transaction =>
    insertChatMessage(transaction, {
      id: randomUUID(),
      growId,
      text,
      createdAt,
    })
  );
  submissionListeners.notify();
}

export function retryChatMessage(scope: AccountScope, messageId: string): void {
  runGuardedWrite(scope, transaction =>
    updateChatMessage(transaction, messageId, { failure: null })
  );
  submissionListeners.notify();
}

export function clearChatThread(scope: AccountScope, growId: string): void {
  runGuardedWrite(scope, transaction => deleteChatThread(transaction, growId));
}

async function fetchReply(
  scope: AccountScope,
  message: ChatMessage,
  isStreamed: boolean,
  signal: AbortSignal
): Promise<string> {
  const { adapters, api, database } = scope;
  const data: ApiSchemas['ChatRequest'] = {
    consent: true,
    language: getCurrentLanguage(),
    units: useSettingsStore.getState().unitSystem,
    context: readGrowContext(database, message.growId, getToday(scope)),
    history: buildChatHistory(listPrecedingMessages(database, message)),
    message: message.text,
  };
  if (isStreamed) {
    const onProgress = (partialReply: string) =>
      useChatQueueStore.setState({ partialReply });
    return api.runAuthenticated(accessToken =>
      streamChatReply(
        adapters.apiTransport,
        { ...data, accessToken },
        { signal, onProgress }
      )
    );
  }
  const response = await api.sendRequest<ApiSchemas['ChatResponse']>({
    method: 'POST',
    url: '/ai/chat',
    data,
    signal,
  });
  return response.text;
}

/** `settled` means that the reply or the failure is stored. Otherwise the message stays queued. */
async function settleMessage(
  scope: AccountScope,
  message: ChatMessage,
  isStreamed: boolean,
  queueSignal: AbortSignal
): Promise<'settled' | 'offline' | 'aborted'> {
  try {
    const reply = await runAiRequest(scope, queueSignal, signal =>
      fetchReply(scope, message, isStreamed, signal)
    );
    updateChatMessage(scope.database, message.id, { reply });
  } catch (error) {
    if (isCancel(error)) return 'aborted';
    const failure = toAiFailure(error);
    if (failure === 'offline') return 'offline';
    updateChatMessage(scope.database, message.id, { failure });
  }
  return 'settled';
}

/**
 * Sends the queued messages one at a time, oldest first, until it is stopped.
 * A reply streams when its message did not have to wait.
 */
export function startChatQueue(
  scope: AccountScope,
  onMessageSettled: () => Promise<void>
): Unsubscribe {
  const { clock, crashReporter, networkStatus } = scope.adapters;
  const controller = new AbortController();
  const { signal } = controller;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendOldestMessage(isStreamed: boolean): Promise<void> {
    const message =
      networkStatus.isOnline() && findQueuedMessage(scope.database);
    if (!message) return resetChatQueueStore();

    resetChatQueueStore({ activeMessageId: message.id });
    const outcome = await settleMessage(scope, message, isStreamed, signal);
    if (outcome === 'settled') await onMessageSettled();
    if (signal.aborted) return;

    resetChatQueueStore({ isDisconnected: outcome === 'offline' });
    // The network status is only a hint, so it may never report a change.
    if (outcome === 'offline')
      retryTimer = setTimeout(processQueue, CHAT_RETRY_DELAY_MS);
    else processQueue();
  }

  function processQueue(isStreamed = false): void {
    if (useChatQueueStore.getState().activeMessageId !== null) return;
    clearTimeout(retryTimer);
    sendOldestMessage(isStreamed).catch(error => {
      // No timer: each retry would spend quota on a reply that cannot be stored.
      resetChatQueueStore();
      crashReporter.reportError(error);
    });
  }

  const subscriptions = [
    submissionListeners.add(() => processQueue(true)),
    networkStatus.addChangeListener(processQueue),
    clock.addChangeListener(processQueue),
  ];
  processQueue();

  return () => {
    controller.abort();
    clearTimeout(retryTimer);
    subscriptions.forEach(unsubscribe => unsubscribe());
    resetChatQueueStore();
  };
}
