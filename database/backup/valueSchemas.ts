import * as z from 'zod';
import { MEDIUMS } from '@/domain/medium';
import { GROWING_STAGES } from '@/domain/stage';

/** An id can become part of a URL, so it has no separator. */
export const idSchema = z.string().regex(/^[\w-]{1,100}$/);
export const dateSchema = z.iso.date();
/** Milliseconds since the epoch, within the range of `Date`. */
export const instantSchema = z.number().min(-8.64e15).max(8.64e15);
export const positiveSchema = z.number().positive();
export const readingSchema = z.number().nullable();

/** A plain file name, which cannot leave the photo directory. */
const photoPathSchema = z.string().regex(/^[\w-]{1,100}\.jpg$/);
export const photoFilesSchema = z.object({
  path: photoPathSchema,
  thumbnailPath: photoPathSchema,
  width: positiveSchema,
  height: positiveSchema,
});

export const dosesSchema = z.array(
  z.object({
    product: z.string(),
    mlPerL: z.number(),
    mlPerLMax: z.number().optional(),
  })
);

export const recipeSchema = z.object({
  id: z.string(),
  source: z.enum(['official', 'manual', 'ai_import']),
  brand: z.string(),
  program: z.string(),
  medium: z.enum(MEDIUMS).nullable(),
  ecBasis: z.enum(['total', 'added']).nullable(),
  weeks: z.array(
    z.object({
      stage: z.enum(GROWING_STAGES),
      week: z.int().positive(),
      isFlush: z.boolean(),
      ecMin: readingSchema,
      ecMax: readingSchema,
      phMin: readingSchema,
      phMax: readingSchema,
      doses: dosesSchema,
    })
  ),
});

const targetRangeSchema = z.object({
  min: z.number(),
  max: z.number(),
  isTypical: z.boolean(),
});

export const feedTargetsSchema = z.object({
  ph: targetRangeSchema,
  ec: targetRangeSchema.nullable(),
  isEcAdded: z.boolean(),
});

const treatmentSchema = z.object({
  id: z.string().nullable(),
  name: z.string(),
  status: z.enum(['authorized', 'not_authorized', 'unknown']),
  scope: z.enum(['substance', 'crop']).nullable(),
  sourceDate: z
    .string()
    .regex(/^\d{4}(-\d{2})?$/)
    .nullable(),
  stageWarning: z
    .enum([
      'seedling_sensitive',
      'no_oil_on_flowers',
      'no_sulphur_on_flowers',
      'no_soap_on_flowers',
      'keep_spray_off_flowers',
      'no_spray_near_harvest',
      'no_treatment_after_harvest',
    ])
    .nullable(),
});

export const diagnosisResultSchema = z.object({
  outcome: z.enum(['problems', 'healthy', 'cannot_tell']),
  summary: z.string(),
  problems: z.array(
    z.object({
      name: z.string(),
      confidence: z.number(),
      howToConfirm: z.string(),
      firstAction: z.string(),
      treatments: z.array(treatmentSchema),
    })
  ),
});
