import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '@/contexts/AppThemeContext';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';
import { Row } from './Layout';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Fills the screen, and leaves scrolling and side padding to `children`. */
  isFullHeight?: boolean;
}

/**
 * A bottom sheet, open for as long as it is mounted. It renders in a portal, so
 * `children` do not see contexts that the screen provides, such as a form's.
 */
export function Sheet({
  title,
  onClose,
  isFullHeight = false,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const keyboardHeight = useKeyboardState(state => state.height);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.wrapper}
        contentContainerStyle={[
          styles.sheet,
          isFullHeight && styles.fullHeight,
          { paddingBottom },
        ]}
      >
        <Row gap="sm" justify="space-between" style={styles.header}>
          <AppText variant="section" role="heading">
            {title}
          </AppText>
          <AppIconButton
            icon="close"
            color="muted"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        {isFullHeight ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </Modal>
    </Portal>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    wrapper: {
      justifyContent: 'flex-end',
      marginBottom: 0,
      paddingTop: SPACING.xl,
    },
    sheet: {
      flexShrink: 1,
      justifyContent: 'flex-start',
      borderTopLeftRadius: RADIUS.hero,
      borderTopRightRadius: RADIUS.hero,
      backgroundColor: colors.page,
    },
    fullHeight: { flex: 1 },
    header: { padding: SPACING.sm, paddingLeft: SPACING.lg },
    content: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.lg,
    },
  });
