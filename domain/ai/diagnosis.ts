import type { ApiSchemas } from '@/types/api';
import type { ImageSize, PhotoPaths } from '../photos/photo';
import type { Region } from '../settings';
import type { Stage } from '../stage';

export type Problem = ApiSchemas['Problem'];
export type Treatment = ApiSchemas['Treatment'];
type StageWarning = ApiSchemas['StageWarning'];

/** A stored answer of the plant doctor, with its photo and the grow's stage at the time. */
export interface Diagnosis extends PhotoPaths, ImageSize {
  id: string;
  growId: string;
  /** Null for the whole grow. */
  potId: string | null;
  /** Milliseconds since the epoch. */
  createdAt: number;
  /** When the photo was taken, if it had a date. */
  takenAt: number | null;
  stage: Stage;
  week: number;
  region: Region;
  result: ApiSchemas['DiagnosisResponse'];
}

/** Lists each warning once, with the names of the treatments that it applies to. */
export function groupStageWarnings(
  treatments: Treatment[]
): { warning: StageWarning; treatmentNames: string[] }[] {
  const warnings = new Set(
    treatments.flatMap(treatment => treatment.stageWarning ?? [])
  );
  return [...warnings].map(warning => ({
    warning,
    treatmentNames: treatments
      .filter(treatment => treatment.stageWarning === warning)
      .map(treatment => treatment.name),
  }));
}
