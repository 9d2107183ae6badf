import { useTranslation } from 'react-i18next';
import { StageIllustration } from '@/components/illustrations/StageIllustration';
import {
  AppText,
  Column,
  Icon,
  ListCard,
  ListRow,
  ScrollBody,
} from '@/components/ui';
import { SUGGESTED_QUESTIONS } from '@/domain/ai/chat';
import type { Stage } from '@/domain/stage';
import { useCanUseAi } from '@/hooks/ai/useAiConsent';
import { useSendChatMessage } from '@/hooks/ai/useChat';

interface ChatSuggestionsProps {
  growId: string;
  stage: Stage;
}

/** The empty thread. */
export function ChatSuggestions({ growId, stage }: ChatSuggestionsProps) {
  const { t } = useTranslation();
  const canUseAi = useCanUseAi();
  const submission = useSendChatMessage(growId);
  const questions = SUGGESTED_QUESTIONS[stage].map(question =>
    t(`ai.chat.questions.${question}`)
  );
  return (
    <ScrollBody>
      <Column fill gap="sm" align="center" justify="center">
        <StageIllustration stage={stage} size={132} />
        <AppText variant="value" role="heading" align="center">
          {t('ai.chat.emptyTitle')}
        </AppText>
        <AppText color="muted" align="center">
          {t('ai.chat.emptyMessage')}
        </AppText>
      </Column>
      {canUseAi && (
        <ListCard>
          {questions.map(question => (
            <ListRow
              key={question}
              title={question}
              trailing={
                <Icon name="arrow-up-circle-outline" size={22} color="muted" />
              }
              onPress={() => submission.mutate(question)}
            />
          ))}
        </ListCard>
      )}
    </ScrollBody>
  );
}
