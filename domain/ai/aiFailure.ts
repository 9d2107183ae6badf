const INPUT_ERROR_CODES = [
  'body_too_large',
  'image_too_large',
  'unsupported_file_type',
  'corrupt_file',
  'encrypted_pdf',
  'too_many_pages',
  'no_chart_found',
] as const;

/** The error codes that have their own state on the AI screens. */
export const AI_ERROR_CODES = [
  'offline',
  'request_timeout',
  'model_timeout',
  'model_refused',
  'invalid_model_output',
  'model_unavailable',
  'model_not_configured',
  'ai_quota_exceeded',
  'premium_required',
  'consent_required',
  ...INPUT_ERROR_CODES,
] as const;

export type AiFailure = (typeof AI_ERROR_CODES)[number] | 'unknown';

/** False when the same input would fail again. */
export function isRetryable(failure: AiFailure): boolean {
  return INPUT_ERROR_CODES.every(code => code !== failure);
}
