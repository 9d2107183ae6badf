import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountScope } from '@/contexts/ScopeContext';
import { listChatMessages } from '@/database/ai/chat.repository';
import type { ChatMessage } from '@/domain/ai/chat';
import {
  clearChatThread,
  queueChatMessage,
  retryChatMessage,
  startChatQueue,
} from '@/services/ai/chat.service';
import { useDeletionPrompt } from '../useDeletionPrompt';
import { useLocalMutation, type LocalMutation } from '../useLocalMutation';
import { LOCAL_QUERY_KEY, useLocalQuery } from '../useLocalQuery';

const CHAT_QUERY_KEY = 'chatMessages';

/** Answers queued messages whichever screen is open. */
export function useChatQueue(): void {
  const scope = useAccountScope();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      startChatQueue(scope, () =>
        queryClient.invalidateQueries({
          queryKey: [LOCAL_QUERY_KEY, CHAT_QUERY_KEY],
        })
      ),
    [scope, queryClient]
  );
}

export function useChatMessages(growId: string): UseQueryResult<ChatMessage[]> {
  return useLocalQuery([CHAT_QUERY_KEY, growId], database =>
    listChatMessages(database, growId)
  );
}

export function useSendChatMessage(
  growId: string,
  onQueued?: () => void
): LocalMutation<string> {
  return useLocalMutation({
    write: (scope, text: string) => queueChatMessage(scope, growId, text),
    onSuccess: onQueued,
  });
}

/** Takes the id of a failed message. */
export function useRetryChatMessage(): LocalMutation<string> {
  return useLocalMutation({ write: retryChatMessage });
}

export function useClearChatThread(growId: string): () => Promise<void> {
  const { t } = useTranslation();
  const promptForDeletion = useDeletionPrompt();
  const { mutate } = useLocalMutation({
    write: scope => clearChatThread(scope, growId),
  });
  return () =>
    promptForDeletion({
      title: t('ai.chat.clearTitle'),
      message: t('ai.chat.clearMessage'),
      onConfirm: mutate,
    });
}
