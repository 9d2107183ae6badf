import type { ApiSchemas } from '@/types/api';

export type AppErrorCode =
  | ApiSchemas['ErrorCode']
  | 'offline'
  | 'request_timeout'
  | 'server_error'
  | 'signed_out'
  | 'read_only'
  | 'cancelled'
  | 'backup_damaged'
  | 'backup_too_large'
  | 'backup_too_new'
  | 'backup_unrecognized'
  | 'backup_unsafe'
  | 'camera_denied'
  | 'photo_encoding_failed'
  | 'too_many_photos'
  | 'too_many_pots'
  | 'too_many_lamps'
  | 'too_many_tasks'
  | 'lamp_outdoors'
  | 'purchase_failed'
  | 'subscribed_elsewhere'
  | 'store_unavailable';

/** An expected failure. The UI translates `code`; the message never holds user text. */
export class AppError extends Error {
  constructor(readonly code: AppErrorCode) {
    super(`operation failed with code "${code}"`);
    this.name = 'AppError';
  }
}

export function hasErrorCode(
  error: unknown,
  ...codes: AppErrorCode[]
): error is AppError {
  return error instanceof AppError && codes.includes(error.code);
}
