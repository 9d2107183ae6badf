import { sumBy } from '../collections';

/** Error codes with which the server refuses a photo on every attempt. */
export const PERMANENT_UPLOAD_ERROR_CODES = [
  'photo_quota_exceeded',
  'body_too_large',
  'unsupported_file_type',
] as const;

/** The state of a photo's cloud copy. It outlives the photo until that copy is deleted. */
export interface CloudPhoto {
  photoId: string;
  status: 'uploadQueued' | 'uploaded' | 'refused' | 'deletionQueued';
  /** The requests started for this photo. */
  attemptCount: number;
  errorCode: (typeof PERMANENT_UPLOAD_ERROR_CODES)[number] | null;
}

export interface CloudPhotoCount extends Pick<
  CloudPhoto,
  'status' | 'errorCode'
> {
  photoCount: number;
}

export function countByStatus(
  counts: CloudPhotoCount[],
  status: CloudPhoto['status']
): number {
  return sumBy(counts, count =>
    count.status === status ? count.photoCount : 0
  );
}

const FIRST_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

/** Doubles with each consecutive failure, up to a maximum. */
export function calculateRetryDelayMs(failureCount: number): number {
  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS
  );
}
