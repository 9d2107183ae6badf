import { useMutation, useQueryClient } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountScope } from '@/contexts/ScopeContext';
import { useSnackbar } from '@/contexts/SnackbarContext';
import type { AccountScope } from '@/services/accountScope';
import type { UndoAction } from '@/services/undo';
import { useErrorMessage } from './useErrorMessage';
import { LOCAL_QUERY_KEY } from './useLocalQuery';

interface LocalMutationOptions<Variables, Result> {
  write: (
    scope: AccountScope,
    variables: Variables
  ) => Result | Promise<Result>;
  /** The snackbar text that confirms the write. */
  getMessage?: (variables: Variables, result: Result) => string;
  /** Runs before the queries reload, so a screen can close before its row disappears. */
  onSuccess?: ((result: Result, variables: Variables) => void) | undefined;
  onError?: (() => void) | undefined;
}

export interface LocalMutation<Variables> {
  /** Ignored while the previous call is pending, so a double tap writes once. */
  mutate: (variables: Variables) => void;
  isPending: boolean;
  /** An editor disables Save with it, since the button stays on screen while the editor closes. */
  isSuccess: boolean;
}

/** Runs a write, reloads the local queries, and reports a failure in the snackbar. */
export function useLocalMutation<Variables = void, Result = void>({
  write,
  getMessage,
  onSuccess,
  onError,
}: LocalMutationOptions<Variables, Result>): LocalMutation<Variables> {
  const scope = useAccountScope();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const isPendingRef = useRef(false);

  const mutation = useMutation({
    mutationFn: async (variables: Variables) => write(scope, variables),
    onSuccess: (result, variables) => {
      void impactAsync(ImpactFeedbackStyle.Light);
      if (getMessage) showSnackbar({ text: getMessage(variables, result) });
      onSuccess?.(result, variables);
      return queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
    },
    onError: error => {
      showSnackbar({ text: getErrorMessage(error, 'errors.saveFailed') });
      onError?.();
    },
    onSettled: () => {
      isPendingRef.current = false;
    },
  });

  function mutate(variables: Variables): void {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    mutation.mutate(variables);
  }

  return {
    mutate,
    isPending: mutation.isPending,
    isSuccess: mutation.isSuccess,
  };
}

interface UndoableMutationOptions<Variables> {
  /** Returns null when there was nothing to write. */
  write: LocalMutationOptions<Variables, UndoAction | null>['write'];
  getMessage: (variables: Variables) => string;
  onSuccess?: (() => void) | undefined;
  onError?: (() => void) | undefined;
}

/** Like `useLocalMutation`, and confirms the write in a snackbar with Undo. */
export function useUndoableMutation<Variables = void>({
  write,
  getMessage,
  onSuccess,
  onError,
}: UndoableMutationOptions<Variables>): LocalMutation<Variables> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const undoMutation = useLocalMutation({
    write: (_scope, undo: UndoAction) => undo(),
  });

  return useLocalMutation({
    write,
    onError,
    onSuccess: (undo, variables) => {
      if (!undo) return;
      showSnackbar({
        text: getMessage(variables),
        action: {
          label: t('common.undo'),
          onPress: () => undoMutation.mutate(undo),
        },
      });
      onSuccess?.();
    },
  });
}
