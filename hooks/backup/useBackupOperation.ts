import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAppScope } from '@/contexts/ScopeContext';
import {
  yieldToEventLoop,
  type ProgressOptions,
} from '@/services/backup/progress';
import { AppError, hasErrorCode } from '@/services/errors';

interface BackupProgress {
  phase: 'exporting' | 'checking' | 'restoring';
  percent: number;
}

/** Runs `task` and shows its progress for as long as it runs. */
type RunPhase = <Result>(
  phase: BackupProgress['phase'],
  task: (options: Required<ProgressOptions>) => Promise<Result>
) => Promise<Result>;

export interface BackupOperation {
  /** Ignored while the operation runs. */
  startOperation: () => void;
  cancelOperation: () => void;
  clearError: () => void;
  progress: BackupProgress | null;
  error: Error | null;
}

export function useBackupOperation(
  operation: (runPhase: RunPhase) => Promise<void>
): BackupOperation {
  const { crashReporter } = useAppScope().adapters;
  const controllerRef = useRef<AbortController | null>(null);
  const [phase, setPhase] = useState<BackupProgress['phase'] | null>(null);
  const [percent, setPercent] = useState(0);

  const { mutate, error, reset } = useMutation({
    mutationFn: (signal: AbortSignal) =>
      operation(async (nextPhase, task) => {
        setPhase(nextPhase);
        setPercent(0);
        try {
          // Shows the dialog before the task's first synchronous step.
          await yieldToEventLoop();
          return await task({
            signal,
            onProgress: fraction => setPercent(Math.floor(fraction * 100)),
          });
        } finally {
          setPhase(null);
        }
      }),
    onError: failure => {
      if (!(failure instanceof AppError)) crashReporter.reportError(failure);
    },
    onSettled: () => {
      controllerRef.current = null;
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  function startOperation(): void {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    mutate(controllerRef.current.signal);
  }

  return {
    startOperation,
    cancelOperation: () => controllerRef.current?.abort(),
    clearError: reset,
    progress: phase && { phase, percent },
    error: hasErrorCode(error, 'cancelled') ? null : error,
  };
}
