import {
  createContext,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { Button, Dialog, Text } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/metrics';
import { TEXT_STYLES } from '@/theme/typography';
import { useAppTheme } from './AppThemeContext';
import { OverlayPortal } from './OverlayPortal';
import { useRequiredContext } from './useRequiredContext';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true when the user confirms, and to false when they cancel or dismiss. */
type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;

interface OpenDialog extends ConfirmOptions {
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmDialogContext = createContext<RequestConfirmation | null>(null);

export function ConfirmDialogProvider({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(options => {
    Keyboard.dismiss();
    return new Promise(resolve => setDialog({ ...options, resolve }));
  }, []);

  function closeDialog(isConfirmed: boolean): void {
    dialog?.resolve(isConfirmed);
    setDialog(null);
  }

  return (
    <ConfirmDialogContext value={requestConfirmation}>
      {children}
      {dialog && (
        <OverlayPortal>
          <Dialog
            visible
            onDismiss={() => closeDialog(false)}
            style={styles.dialog}
          >
            <Dialog.Title style={TEXT_STYLES.value}>
              {dialog.title}
            </Dialog.Title>
            <Dialog.Content>
              <ScrollView
                persistentScrollbar
                alwaysBounceVertical={false}
                style={{ maxHeight: height / 2 }}
              >
                <Text style={[TEXT_STYLES.body, { color: colors.muted }]}>
                  {dialog.message}
                </Text>
              </ScrollView>
            </Dialog.Content>
            <Dialog.Actions style={styles.actions}>
              <Button
                contentStyle={styles.button}
                onPress={() => closeDialog(false)}
              >
                {dialog.cancelLabel ?? t('common.cancel')}
              </Button>
              <Button
                contentStyle={styles.button}
                textColor={dialog.isDestructive ? colors.red : colors.primary}
                onPress={() => closeDialog(true)}
              >
                {dialog.confirmLabel}
              </Button>
            </Dialog.Actions>
          </Dialog>
        </OverlayPortal>
      )}
    </ConfirmDialogContext>
  );
}

export function useConfirmDialog(): RequestConfirmation {
  return useRequiredContext(ConfirmDialogContext, 'ConfirmDialogContext');
}

const styles = StyleSheet.create({
  dialog: { borderRadius: RADIUS.hero },
  actions: { flexWrap: 'wrap' },
  button: { minHeight: MIN_TOUCH_SIZE },
});
