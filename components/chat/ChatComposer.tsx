import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Notice, Row, TextField, Touchable } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import { MAX_CHAT_MESSAGE_LENGTH } from '@/domain/limits';
import { useSendChatMessage } from '@/hooks/ai/useChat';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useChatQueueStore } from '@/stores/chatQueue.store';
import type { ThemeColors } from '@/theme/colors';
import { CONTROL_HEIGHT, RADIUS } from '@/theme/metrics';

interface ChatComposerProps {
  growId: string;
}

export function ChatComposer({ growId }: ChatComposerProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles(buildStyles);
  const isOnline = useIsOnline();
  const isDisconnected = useChatQueueStore(queue => queue.isDisconnected);
  const [draft, setDraft] = useState('');
  const submission = useSendChatMessage(growId, () => setDraft(''));
  const text = draft.trim();
  const isTooLong = text.length > MAX_CHAT_MESSAGE_LENGTH;
  useDiscardGuard(text !== '');

  return (
    <>
      {(!isOnline || isDisconnected) && (
        <Notice
          icon="cloud-offline-outline"
          title={t('ai.failures.offline.title')}
          message={t('ai.chat.offline')}
        />
      )}
      <Row gap="sm" align="flex-end">
        <TextField
          fill
          multiline
          isLabelHidden
          label={t('ai.chat.messageLabel')}
          placeholder={t('ai.chat.placeholder')}
          value={draft}
          onChangeText={setDraft}
          error={
            isTooLong
              ? t('errors.fields.tooLong', {
                  max: formatNumber(MAX_CHAT_MESSAGE_LENGTH),
                })
              : undefined
          }
          style={styles.input}
        />
        <Touchable
          aria-label={t('ai.chat.send')}
          isDisabled={text === '' || isTooLong}
          onPress={() => submission.mutate(text)}
          style={styles.sendButton}
        >
          <Icon name="arrow-up" size={22} color="onPrimary" />
        </Touchable>
      </Row>
    </>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    input: { minHeight: 0, maxHeight: 132 },
    sendButton: {
      width: CONTROL_HEIGHT,
      height: CONTROL_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.control,
      backgroundColor: colors.primary,
    },
  });
