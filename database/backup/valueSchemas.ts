import * as z from 'zod/v3';
import { MEDIUMS } from '@/domain/medium';
import { GROWING_STAGES } from '@/domain/stage';

/** An id can become part of a URL, so it has no separator. */
export const idSchema = z.string().regex(/^[\w-]{1,100}$/);
export const dateSchema = z.string().date();
/** `JSON.parse` reads `1e999` as `Infinity`. */
export const numberSchema = z.number().finite();
export const integerSchema = z.number().int().safe();
/** Milliseconds since the epoch, within the range of `Date`. */
export const instantSchema = numberSchema.min(-8.64e15).max(8.64e15);
export const positiveSchema = numberSchema.positive();
export const readingSchema = numberSchema.nullable();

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
    mlPerL: numberSchema,
    mlPerLMax: numberSchema.optional(),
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
      week: integerSchema.positive(),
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
  min: numberSchema,
  max: numberSchema,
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
      confidence: numberSchema,
      howToConfirm: z.string(),
      firstAction: z.string(),
      treatments: z.array(treatmentSchema),
    })
  ),
});
