/** Error codes with which the server refuses a photo on every attempt. */
export const UPLOAD_REFUSAL_CODES = [
  'photo_quota_exceeded',
  'body_too_large',
  'unsupported_file_type',
] as const;

/** The state of a photo's cloud copy. It outlives the photo until that copy is deleted. */
export interface CloudPhoto {
  photoId: string;
  status: 'uploadQueued' | 'uploaded' | 'refused' | 'deletionQueued';
  /** Requests started in this status. */
  attemptCount: number;
  errorCode: (typeof UPLOAD_REFUSAL_CODES)[number] | null;
}
