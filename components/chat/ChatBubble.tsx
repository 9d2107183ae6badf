import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';

interface ChatBubbleProps extends PropsWithChildren {
  author: 'user' | 'assistant';
}

export function ChatBubble({ author, children }: ChatBubbleProps) {
  const styles = useStyles(buildStyles);
  return (
    <Row gap="sm" style={[styles.bubble, styles[author]]}>
      {children}
    </Row>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bubble: {
      maxWidth: '88%',
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: RADIUS.hero,
    },
    user: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: SPACING.xs,
      backgroundColor: colors.hero,
    },
    assistant: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: SPACING.xs,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
