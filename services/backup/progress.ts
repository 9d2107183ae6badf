import { AppError } from '../errors';

export interface ProgressOptions {
  /** Receives the completed share, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Reports one completed step. It rejects with `cancelled` once the signal is aborted. */
export type CompleteStep = () => Promise<void>;

const MAX_BLOCKING_MS = 50;

/** Database calls and most file calls are synchronous, so only a timer lets React render and handle taps. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export function trackProgress(
  stepCount: number,
  { onProgress, signal }: ProgressOptions
): CompleteStep {
  let completedCount = 0;
  let yieldedAtMs = performance.now();

  return async () => {
    completedCount += 1;
    onProgress?.(completedCount / stepCount);
    if (performance.now() - yieldedAtMs > MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      yieldedAtMs = performance.now();
    }
    if (signal?.aborted) throw new AppError('cancelled');
  };
}
