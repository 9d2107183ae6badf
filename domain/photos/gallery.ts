import { splitIntoChunks } from '../collections';
import { getStageAtDate } from '../plan/progress';
import type { StagePlan } from '../plan/stagePlan';
import { STAGES, type Stage } from '../stage';
import type { Photo } from './photo';

export const GALLERY_COLUMN_COUNT = 3;

export interface GalleryRow {
  /** Set on the first row of each stage. */
  heading: { stage: Stage; photoCount: number } | null;
  photos: Photo[];
}

/** Lays out `photos`, which are newest first, in rows under the stage in which they were taken. */
export function buildGalleryRows(
  photos: Photo[],
  stagePlan: StagePlan
): GalleryRow[] {
  const photoStages = photos.map(photo =>
    getStageAtDate(stagePlan, photo.date)
  );
  return [...STAGES].reverse().flatMap(stage => {
    const stagePhotos = photos.filter(
      (_, index) => photoStages[index] === stage
    );
    return splitIntoChunks(stagePhotos, GALLERY_COLUMN_COUNT).map(
      (rowPhotos, index) => ({
        heading: index === 0 ? { stage, photoCount: stagePhotos.length } : null,
        photos: rowPhotos,
      })
    );
  });
}
