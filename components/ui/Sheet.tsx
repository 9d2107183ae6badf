import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Modal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '@/contexts/AppThemeContext';
import { OverlayPortal } from '@/contexts/OverlayPortal';
import type { ThemeColors } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { AppIconButton } from './AppIconButton';
import { AppText } from './AppText';
import { Row } from './Layout';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /**
   * `scroll` and `static` are as high as `children`. `list` and `form` fill the screen and leave
   * scrolling and side padding to `children`; those of `form` are a `FormBody`.
   */
  layout?: 'scroll' | 'static' | 'list' | 'form';
}

/**
 * A bottom sheet, open for as long as it is mounted. It renders in a portal, so
 * `children` do not see contexts that the screen provides, such as a form's.
 * Keep a text field's state inside `children`: from outside it arrives a render
 * late, and the native field reverts each keystroke and moves its caret.
 */
export function Sheet({
  title,
  onClose,
  layout = 'scroll',
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const keyboardHeight = useKeyboardState(state => state.height);
  const insets = useSafeAreaInsets();
  // On iOS, Paper's surface applies no flex style to its content, so the bound must be a height.
  const maxHeight = useWindowDimensions().height - insets.top - SPACING.xl;
  const isFullHeight = layout === 'list' || layout === 'form';

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <OverlayPortal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.wrapper}
        contentContainerStyle={[
          styles.sheet,
          isFullHeight ? { height: maxHeight } : { maxHeight },
          layout !== 'form' && {
            paddingBottom: Math.max(insets.bottom, keyboardHeight),
          },
        ]}
      >
        <Row gap="sm" justify="space-between" style={styles.header}>
          <AppText variant="section" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          <AppIconButton
            icon="close"
            color="muted"
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
        {isFullHeight && children}
        {layout === 'static' && <View style={styles.content}>{children}</View>}
        {layout === 'scroll' && (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </Modal>
    </OverlayPortal>
  );
}

const buildStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
    sheet: {
      justifyContent: 'flex-start',
      borderTopLeftRadius: RADIUS.hero,
      borderTopRightRadius: RADIUS.hero,
      backgroundColor: colors.page,
    },
    header: { padding: SPACING.sm, paddingLeft: SPACING.lg },
    content: {
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.lg,
    },
  });
