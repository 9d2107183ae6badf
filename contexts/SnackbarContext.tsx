import {
  createContext,
  use,
  useCallback,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { RADIUS, SPACING } from '@/theme/metrics';

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void } | undefined;
}

type ShowSnackbar = (message: SnackbarMessage) => void;

const DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
/** Clears the tab bar and a form's Save button. */
const BOTTOM_OFFSET = 72;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<
    (SnackbarMessage & { key: number }) | null
  >(null);
  // A new key remounts the snackbar, which restarts its timer.
  const showSnackbar = useCallback<ShowSnackbar>(
    next =>
      setMessage(previous => ({ ...next, key: (previous?.key ?? 0) + 1 })),
    []
  );

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {message && (
        <Snackbar
          key={message.key}
          visible
          duration={message.action ? ACTION_DURATION_MS : DURATION_MS}
          onDismiss={() => setMessage(null)}
          style={styles.snackbar}
          wrapperStyle={styles.wrapper}
          {...(message.action && { action: message.action })}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('SnackbarContext has no provider');
  return showSnackbar;
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: RADIUS.control, marginHorizontal: SPACING.lg },
  wrapper: { bottom: BOTTOM_OFFSET },
});
