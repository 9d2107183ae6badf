import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { AiFailureNotice } from '@/components/ai/AiFailureNotice';
import { AppText, Icon, Row } from '@/components/ui';
import type { ChatMessage } from '@/domain/ai/chat';
import { useCanUseAi } from '@/hooks/ai/useAiConsent';
import { useRetryChatMessage } from '@/hooks/ai/useChat';
import { ChatBubble } from './ChatBubble';

interface ChatReplyProps {
  /** An empty `reply` is one that has been requested and has no text yet. */
  message: ChatMessage;
}

/** The reply to `message`, or the reason why it has none. */
export function ChatReply({ message: { id, reply, failure } }: ChatReplyProps) {
  const { t } = useTranslation();
  const canUseAi = useCanUseAi();
  const retry = useRetryChatMessage();

  if (reply === '') {
    return (
      <ChatBubble author="assistant">
        <ActivityIndicator size={14} aria-hidden />
        <AppText color="muted">{t('ai.chat.thinking')}</AppText>
      </ChatBubble>
    );
  }
  if (reply !== null) {
    return (
      <ChatBubble author="assistant">
        <AppText
          selectable
          aria-label={t('ai.chat.replyLabel', { text: reply })}
        >
          {reply}
        </AppText>
      </ChatBubble>
    );
  }
  if (failure)
    return (
      <AiFailureNotice
        failure={failure}
        onRetry={canUseAi ? () => retry.mutate(id) : undefined}
      />
    );
  return (
    <Row gap="xs" justify="flex-end">
      <Icon name="time-outline" size={14} color="muted" />
      <AppText variant="caption" color="muted">
        {t('ai.chat.queued')}
      </AppText>
    </Row>
  );
}
