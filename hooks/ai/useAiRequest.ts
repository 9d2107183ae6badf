import { useMutation, useQueryClient } from '@tanstack/react-query';
import { isCancel } from 'axios';
import { useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useAccountScope } from '@/contexts/ScopeContext';
import type { AiFailure } from '@/domain/ai/aiFailure';
import type { AccountScope } from '@/services/accountScope';
import { toAiFailure } from '@/services/ai/aiRequest.service';
import { useIsOnline } from '../useIsOnline';
import { LOCAL_QUERY_KEY } from '../useLocalQuery';

export interface AiRequest {
  /** Ignored while a request is pending, so a double tap sends once. */
  submitForm: () => void;
  cancelRequest: () => void;
  isPending: boolean;
  /** Cleared when the form changes. It is `offline` whenever there is no connection. */
  failure: AiFailure | null;
}

/** Submits `form` as an AI request that the user waits for. Leaving the screen cancels it. */
export function useAiRequest<Input extends FieldValues, Values, Result>(
  { handleSubmit, subscribe }: UseFormReturn<Input, unknown, Values>,
  runRequest: (
    scope: AccountScope,
    values: Values,
    signal: AbortSignal
  ) => Promise<Result>,
  onSuccess: (result: Result) => void
): AiRequest {
  const scope = useAccountScope();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const controllerRef = useRef<AbortController | null>(null);

  const { mutate, reset, error, isPending, isSuccess } = useMutation({
    mutationFn: ([values, signal]: [Values, AbortSignal]) =>
      runRequest(scope, values, signal),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] }),
    onError: () => {
      controllerRef.current = null;
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(
    () =>
      error
        ? subscribe({ formState: { values: true }, callback: reset })
        : undefined,
    [error, reset, subscribe]
  );

  function sendRequest(values: Values): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    mutate([values, controllerRef.current.signal], { onSuccess });
  }

  const requestFailure = error && !isCancel(error) ? toAiFailure(error) : null;
  return {
    submitForm: () => void handleSubmit(sendRequest)(),
    cancelRequest: () => controllerRef.current?.abort(),
    // The form stays locked while the screen closes.
    isPending: isPending || isSuccess,
    failure: isOnline ? requestFailure : 'offline',
  };
}
