import * as z from 'zod/v3';
import type { PhotoDraft } from '../photos/photo';
import type { Pot } from '../room/room';
import { REGIONS } from '../settings';

export const diagnosisFormSchema = z.object({
  photo: z
    .custom<PhotoDraft | null>()
    .pipe(z.custom<PhotoDraft>(Boolean, 'required')),
  growId: z.string(),
  /** Null for the whole grow. */
  pot: z.custom<Pick<Pot, 'id' | 'label'> | null>(),
  region: z
    .enum(REGIONS)
    .nullable()
    .pipe(z.enum(REGIONS, { message: 'required' })),
});

export type DiagnosisFormValues = z.output<typeof diagnosisFormSchema>;
