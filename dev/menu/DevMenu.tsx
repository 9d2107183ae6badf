import {
  AppButton,
  AppText,
  Column,
  Icon,
  Notice,
  Row,
  Touchable,
} from '@/components/ui';
import { toLocalDate } from '@/domain/localDate';
import { LIGHT_COLORS } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { DevAdapters } from '../devAdapters';
import { DEV_ACTION_GROUPS, type DevAction } from './devActions';

interface DevMenuProps {
  adapters: DevAdapters;
  onRestart: () => void;
}

/** A handle on the left edge that opens the development actions. */
export function DevMenu({ adapters, onRestart }: DevMenuProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runAction(action: DevAction): Promise<void> {
    setErrorMessage(null);
    try {
      await action.run(adapters);
      if (action.needsRestart) onRestart();
      setIsOpen(false);
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  if (!isOpen) {
    return (
      <View testID="dev-menu-handle" style={styles.handleAnchor}>
        <Touchable
          aria-label="Dev menu"
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <Icon name="construct" size={12} color="onAccent" />
        </Touchable>
      </View>
    );
  }

  return (
    <ScrollView
      testID="dev-menu"
      style={styles.panel}
      contentContainerStyle={styles.content}
    >
      <AppText variant="title">Dev menu</AppText>
      <AppText color="muted">
        {toLocalDate(adapters.clock.getNow())},{' '}
        {adapters.networkStatus.isOnline() ? 'online' : 'offline'}
      </AppText>
      {errorMessage && <Notice tone="red" message={errorMessage} />}
      {Object.entries(DEV_ACTION_GROUPS).map(([title, actions]) => (
        <Column key={title} gap="xs">
          <AppText variant="overline" color="muted">
            {title}
          </AppText>
          <Row gap="sm" wrap>
            {actions.map(action => (
              <AppButton
                key={action.label}
                variant="tonal"
                label={action.label}
                onPress={() => runAction(action)}
              />
            ))}
          </Row>
        </Column>
      ))}
      <AppButton label="Close dev menu" onPress={() => setIsOpen(false)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  handleAnchor: { position: 'absolute', left: 0, top: '45%' },
  handle: {
    width: 16,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: LIGHT_COLORS.accent,
  },
  panel: { ...StyleSheet.absoluteFill, backgroundColor: LIGHT_COLORS.page },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingVertical: 56 },
});
