import * as z from 'zod/v3';
import { ADVICE_KINDS } from '@/domain/advice/dismissal';
import { AI_ERROR_CODES } from '@/domain/ai/aiFailure';
import { MAX_TASK_INTERVAL_DAYS } from '@/domain/customTasks/customTask';
import {
  GROW_SETTINGS,
  HEIGHT_CLASSES,
  PHOTOPERIODS,
} from '@/domain/grows/grow';
import { STOCK_UNITS } from '@/domain/inventory/inventory';
import { ENTRY_TYPES } from '@/domain/journal/entry';
import { MEDIUMS } from '@/domain/medium';
import { mapStages } from '@/domain/plan/stagePlan';
import { TASK_KEYS } from '@/domain/plan/taskRules';
import { LAMP_TECHNOLOGIES, POT_SHAPES } from '@/domain/room/room';
import { REGIONS } from '@/domain/settings';
import { GROWING_STAGES, STAGES } from '@/domain/stage';
import type { BackupRow, BackupTableName } from './tables';
import {
  dateSchema,
  diagnosisResultSchema,
  dosesSchema,
  feedTargetsSchema,
  idSchema,
  instantSchema,
  integerSchema,
  numberSchema,
  photoFilesSchema,
  positiveSchema,
  readingSchema,
  recipeSchema,
} from './valueSchemas';

const growChildSchema = z.object({ id: idSchema, growId: idSchema });

/** What a restore accepts. A column added after a release needs a `.default()` for older archives. */
export const ROW_SCHEMAS: {
  [Name in BackupTableName]: z.ZodType<BackupRow<Name>, z.ZodTypeDef, unknown>;
} = {
  grows: z.object({
    id: idSchema,
    name: z.string(),
    setting: z.enum(GROW_SETTINGS),
    photoperiod: z.enum(PHOTOPERIODS),
    medium: z.enum(MEDIUMS),
    strain: z
      .object({
        id: z.string().nullable(),
        name: z.string(),
        floweringWeeks: positiveSchema.nullable(),
        heightClass: z.enum(HEIGHT_CLASSES).nullable(),
      })
      .nullable(),
    location: z
      .object({
        name: z.string(),
        latitude: numberSchema,
        longitude: numberSchema,
      })
      .nullable(),
    room: z.object({
      widthCm: positiveSchema,
      depthCm: positiveSchema,
      heightCm: positiveSchema,
    }),
    recipe: recipeSchema.nullable(),
    feedStrengthPct: positiveSchema,
    disabledProducts: z.array(z.string()),
    wateringIntervals: z.record(
      z.enum(GROWING_STAGES),
      integerSchema.positive()
    ),
    stagePlan: z.object(mapStages(() => dateSchema)),
    confirmedStages: z.array(z.enum(STAGES)),
    createdOn: dateSchema,
    finishedOn: dateSchema.nullable(),
  }),
  pots: growChildSchema.extend({
    label: z.string(),
    plantName: z.string(),
    volumeL: positiveSchema,
    transplants: z.array(
      z.object({ date: dateSchema, previousVolumeL: positiveSchema })
    ),
    shape: z.enum(POT_SHAPES),
    sizeCm: numberSchema,
    xCm: numberSchema,
    yCm: numberSchema,
    removedOn: dateSchema.nullable(),
  }),
  lamps: growChildSchema.extend({
    catalogLampId: z.string().nullable(),
    name: z.string(),
    technology: z.enum(LAMP_TECHNOLOGIES),
    watts: positiveSchema,
    ppf: positiveSchema,
    footprintWCm: positiveSchema,
    footprintDCm: positiveSchema,
    xCm: numberSchema,
    yCm: numberSchema,
    heightCm: numberSchema,
    dimmerPct: numberSchema,
  }),
  taskRecords: z.object({
    growId: idSchema,
    taskKey: z.enum(TASK_KEYS),
    date: dateSchema,
    outcome: z.enum(['done', 'skipped']),
  }),
  wateringPostponements: z.object({ potId: idSchema, date: dateSchema }),
  entries: growChildSchema.extend({
    potId: idSchema.nullable(),
    batchId: idSchema,
    type: z.enum(ENTRY_TYPES),
    loggedAt: instantSchema,
    date: dateSchema,
    volumeL: readingSchema,
    ph: readingSchema,
    ecIn: readingSchema,
    runoffEc: readingSchema,
    runoffPh: readingSchema,
    tempC: readingSchema,
    rh: readingSchema,
    heightCm: readingSchema,
    note: z.string().nullable(),
    doses: dosesSchema.nullable(),
    targets: feedTargetsSchema.nullable(),
  }),
  photos: growChildSchema.extend({
    ...photoFilesSchema.shape,
    batchId: idSchema,
    takenAt: instantSchema,
    date: dateSchema,
  }),
  recipes: recipeSchema,
  inventoryItems: z.object({
    id: idSchema,
    name: z.string(),
    unit: z.enum(STOCK_UNITS),
    quantity: numberSchema,
    lowThreshold: numberSchema,
    packSize: numberSchema,
    productLink: z
      .object({ brand: z.string(), name: z.string(), linkedOn: dateSchema })
      .nullable(),
    isLowNotified: z.boolean(),
  }),
  stockDeductions: z.object({
    batchId: idSchema,
    itemId: idSchema,
    growId: idSchema,
    amountMl: numberSchema,
  }),
  chatMessages: growChildSchema
    .extend({
      text: z.string(),
      createdAt: instantSchema,
      reply: z.string().nullable(),
      failure: z.enum([...AI_ERROR_CODES, 'unknown']).nullable(),
    })
    // A queued message becomes a failed one, so that only a tap sends it.
    .transform(message => ({
      ...message,
      failure: message.failure ?? (message.reply === null ? 'unknown' : null),
    })),
  diagnoses: growChildSchema.extend({
    ...photoFilesSchema.shape,
    potId: idSchema.nullable(),
    takenAt: instantSchema.nullable(),
    createdAt: instantSchema,
    stage: z.enum(STAGES),
    week: integerSchema,
    region: z.enum(REGIONS),
    result: diagnosisResultSchema,
  }),
  customTasks: growChildSchema.extend({
    potId: idSchema.nullable(),
    title: z.string(),
    note: z.string(),
    scheduledOn: dateSchema,
    intervalDays: integerSchema
      .positive()
      .max(MAX_TASK_INTERVAL_DAYS)
      .nullable(),
    completionDates: z.array(dateSchema),
  }),
  harvestWeights: z.object({
    potId: idSchema,
    wetWeightG: readingSchema,
    dryWeightG: readingSchema,
  }),
  growCosts: z.object({
    growId: idSchema,
    pricePerKwh: readingSchema,
    otherCost: readingSchema,
  }),
  adviceDismissals: z.object({
    growId: idSchema,
    kind: z.enum(ADVICE_KINDS),
    dismissedOn: dateSchema,
  }),
};
