import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useOverlayStore } from '@/stores/overlay.store';
import { useSessionStore } from '@/stores/session.store';
import { RADIUS, SPACING } from '@/theme/metrics';
import { useRequiredContext } from './useRequiredContext';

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
const ClearanceContext = createContext<((height: number) => void) | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<
    (SnackbarMessage & { key: number }) | null
  >(null);
  const [clearance, setClearance] = useState(0);
  const keyboardHeight = useKeyboardState(state => state.height);
  const showSnackbar = useCallback<ShowSnackbar>(next => {
    // A new key remounts the snackbar, which restarts its timer.
    setMessage(previous => ({ ...next, key: (previous?.key ?? 0) + 1 }));
    // Replaces Paper's live region, which iOS does not have.
    AccessibilityInfo.announceForAccessibility(next.text);
  }, []);

  // A message and its Undo belong to the account that caused them.
  useEffect(
    () =>
      useSessionStore.subscribe((session, previousSession) => {
        if (session.account?.id !== previousSession.account?.id)
          setMessage(null);
      }),
    []
  );

  // An earlier message would cover the controls of a sheet that opens.
  useEffect(
    () =>
      useOverlayStore.subscribe(({ overlayIds }, previous) => {
        if (overlayIds.length > previous.overlayIds.length) setMessage(null);
      }),
    []
  );

  return (
    <SnackbarContext value={showSnackbar}>
      <ClearanceContext value={setClearance}>{children}</ClearanceContext>
      {message && (
        <Snackbar
          key={message.key}
          visible
          accessibilityLiveRegion="none"
          duration={message.action ? ACTION_DURATION_MS : DURATION_MS}
          onDismiss={() => setMessage(null)}
          style={styles.snackbar}
          wrapperStyle={{ bottom: BOTTOM_OFFSET + clearance + keyboardHeight }}
          {...(message.action && { action: message.action })}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

export function useSnackbar(): ShowSnackbar {
  return useRequiredContext(SnackbarContext, 'SnackbarContext');
}

/** Raises the snackbar by `height` while the calling screen has the focus. */
export function useSnackbarClearance(height: number): void {
  const setClearance = useRequiredContext(ClearanceContext, 'ClearanceContext');
  useFocusEffect(
    useCallback(() => {
      setClearance(height);
      return () => setClearance(0);
    }, [height, setClearance])
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: RADIUS.control, marginHorizontal: SPACING.lg },
});
