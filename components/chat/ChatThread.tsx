import type { FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppList, AppText, Column } from '@/components/ui';
import type { ChatMessage } from '@/domain/ai/chat';
import { toLocalDate } from '@/domain/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { useChatQueueStore } from '@/stores/chatQueue.store';
import { SPACING } from '@/theme/metrics';
import { ChatBubble } from './ChatBubble';
import { ChatReply } from './ChatReply';

/** Opens on the newest message, and follows a growing reply unless the user has scrolled up. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

interface ChatThreadProps {
  messages: ChatMessage[];
}

export function ChatThread({ messages }: ChatThreadProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const { activeMessageId, partialReply } = useChatQueueStore();
  const listRef = useRef<FlashListRef<ChatMessage>>(null);
  const messageCountRef = useRef(messages.length);

  useEffect(() => {
    if (messages.length > messageCountRef.current)
      listRef.current?.scrollToEnd();
    messageCountRef.current = messages.length;
  }, [messages.length]);

  function renderMessage(message: ChatMessage, index: number) {
    const previousMessage = messages[index - 1];
    const startsDay =
      !previousMessage ||
      !isSameDay(previousMessage.createdAt, message.createdAt);
    const date = toLocalDate(new Date(message.createdAt));
    return (
      <Column gap="sm" style={styles.message}>
        {startsDay && (
          <AppText variant="overline" color="muted" align="center">
            {date === today ? t('common.today') : formatDate(date, 'medium')}
          </AppText>
        )}
        <ChatBubble author="user">
          <AppText selectable color="onHero">
            {message.text}
          </AppText>
        </ChatBubble>
        <ChatReply message={message} />
      </Column>
    );
  }

  return (
    <AppList
      ref={listRef}
      data={messages.map(message =>
        message.id === activeMessageId
          ? { ...message, reply: message.reply ?? partialReply }
          : message
      )}
      keyExtractor={message => message.id}
      renderItem={({ item, index }) => renderMessage(item, index)}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  message: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
});
