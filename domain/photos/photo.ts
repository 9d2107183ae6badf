import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../localDate';

export const PHOTO_EDGE_PX = 2048;
export const THUMBNAIL_EDGE_PX = 480;

export interface ImageSize {
  width: number;
  height: number;
}

/** A re-encoded photo that is not stored yet. */
export interface PhotoDraft extends ImageSize {
  uri: string;
  thumbnailUri: string;
  /** Milliseconds since the epoch, or null when the original had no date. */
  takenAt: number | null;
}

/** Both paths are relative to the account's photo directory. */
export interface PhotoPaths {
  path: string;
  thumbnailPath: string;
}

export interface Photo extends PhotoPaths, ImageSize {
  /** Also the key of its cloud copy. */
  id: string;
  growId: string;
  /** The entries that it belongs to. */
  batchId: string;
  takenAt: number;
  /** The local date of `takenAt`. */
  date: LocalDate;
}

/** Scales `size` down until its long edge is at most `maxEdgePx`. */
export function fitLongEdge(
  { width, height }: ImageSize,
  maxEdgePx: number
): ImageSize {
  const scale = Math.min(maxEdgePx / Math.max(width, height), 1);
  return {
    width: Math.max(Math.round(width * scale), 1),
    height: Math.max(Math.round(height * scale), 1),
  };
}

/** Reads `YYYY:MM:DD HH:mm:ss` as local time. An invalid date, or one after `now`, gives null. */
export function parseExifDate(
  exifDate: string | null,
  now: Date
): number | null {
  if (!exifDate) return null;
  const takenAt = parseISO(exifDate.replace(/^(\d{4}):(\d{2}):/, '$1-$2-'));
  return takenAt <= now ? takenAt.getTime() : null;
}
