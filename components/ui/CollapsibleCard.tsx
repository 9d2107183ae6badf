import {
  useImperativeHandle,
  useState,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, SPACING } from '@/theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Touchable } from './Touchable';

export interface CollapsibleCardHandle {
  expandCard: () => void;
}

interface CollapsibleCardProps extends PropsWithChildren {
  title: string;
  summary?: string | undefined;
  /** Opens the card when it is or becomes true, for example on an error in a field inside. */
  shouldOpen?: boolean;
  ref?: Ref<CollapsibleCardHandle>;
}

export function CollapsibleCard({
  title,
  summary,
  shouldOpen = false,
  ref,
  children,
}: CollapsibleCardProps) {
  const [isOpen, setIsOpen] = useState(shouldOpen);
  const [previousShouldOpen, setPreviousShouldOpen] = useState(shouldOpen);
  if (shouldOpen !== previousShouldOpen) {
    setPreviousShouldOpen(shouldOpen);
    if (shouldOpen) setIsOpen(true);
  }
  useImperativeHandle(ref, () => ({ expandCard: () => setIsOpen(true) }), []);

  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.header}
      >
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {summary ? (
          <AppText variant="caption" color="muted">
            {summary}
          </AppText>
        ) : null}
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" />
      </Touchable>
      {isOpen && (
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
  },
  title: { flexGrow: 1 },
  content: { paddingBottom: SPACING.md },
});
