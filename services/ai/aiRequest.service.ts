import { CanceledError } from 'axios';
import { AI_ERROR_CODES, type AiFailure } from '@/domain/ai/aiFailure';
import { useSettingsStore } from '@/stores/settings.store';
import type { AppScope } from '../accountScope';
import { runPremiumRequest } from '../billing/billing.service';
import { AppError, hasErrorCode } from '../errors';
import { hasAiConsent } from './aiConsent.service';

/**
 * The consent guard, in which every AI request runs. Rejects with a `CanceledError`
 * when `signal` aborts, consent is withdrawn or the account signs out.
 */
export async function runAiRequest<Result>(
  scope: AppScope,
  signal: AbortSignal,
  sendRequest: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  if (!hasAiConsent()) throw new AppError('consent_required');
  if (signal.aborted) throw new CanceledError();

  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal.addEventListener('abort', abortRequest);
  // Signing out resets the settings, and with them the consent.
  const unsubscribe = useSettingsStore.subscribe(() => {
    if (!hasAiConsent()) abortRequest();
  });

  return runPremiumRequest(scope, () => sendRequest(controller.signal)).finally(
    () => {
      unsubscribe();
      signal.removeEventListener('abort', abortRequest);
      if (controller.signal.aborted) throw new CanceledError();
    }
  );
}

export function toAiFailure(error: unknown): AiFailure {
  return AI_ERROR_CODES.find(code => hasErrorCode(error, code)) ?? 'unknown';
}
