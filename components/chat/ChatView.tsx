import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { AiGuard } from '@/components/ai/AiGuard';
import {
  AppIconButton,
  FooterBar,
  QueryView,
  ScreenHeader,
} from '@/components/ui';
import type { GrowState } from '@/domain/plan/dayPlan';
import { useChatMessages, useClearChatThread } from '@/hooks/ai/useChat';
import { useCanWrite } from '@/hooks/billing/useEntitlement';
import { useGrowLabels } from '@/hooks/grows/useGrowLabels';
import { useDayPlan } from '@/hooks/today/useDayPlan';
import { useBottomInset } from '@/hooks/useBottomInset';
import { joinDetails } from '@/locales/formatter';
import { ChatComposer } from './ChatComposer';
import { ChatSuggestions } from './ChatSuggestions';
import { ChatThread } from './ChatThread';

interface ChatViewProps {
  state: GrowState;
}

export function ChatView({ state }: ChatViewProps) {
  const { t } = useTranslation();
  const { grow } = state;
  const plan = useDayPlan(state);
  const labels = useGrowLabels(grow, plan);
  const messagesQuery = useChatMessages(grow.id);
  const clearThread = useClearChatThread(grow.id);
  const canClear = useCanWrite() && Boolean(messagesQuery.data?.length);
  const bottomInset = useBottomInset();

  return (
    <>
      <ScreenHeader
        title={t('ai.chat.title')}
        subtitle={joinDetails(grow.name, labels.day, labels.stage)}
      >
        {canClear && (
          <AppIconButton
            icon="trash-outline"
            label={t('ai.chat.clear')}
            onPress={clearThread}
          />
        )}
      </ScreenHeader>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.body}
      >
        <QueryView query={messagesQuery}>
          {messages =>
            messages.length === 0 ? (
              <ChatSuggestions growId={grow.id} stage={plan.progress.stage} />
            ) : (
              <ChatThread messages={messages} />
            )
          }
        </QueryView>
        <FooterBar>
          <AiGuard feature="chat">
            <ChatComposer growId={grow.id} />
          </AiGuard>
        </FooterBar>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
