import type { ApiSchemas } from '@/types/api';
import type { Region } from './settings';
import type { Stage } from './stage';

/** A stored answer of the plant doctor, with the state of the grow when it was asked. */
export interface Diagnosis {
  id: string;
  growId: string;
  /** Null for the whole grow. */
  potId: string | null;
  /** Milliseconds since the epoch. */
  createdAt: number;
  stage: Stage;
  week: number;
  region: Region;
  result: ApiSchemas['DiagnosisResponse'];
  /** The batch of the journal entry that it was saved as. That entry may since have been deleted. */
  entryBatchId: string | null;
}
