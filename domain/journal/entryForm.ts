import * as z from 'zod/v3';
import {
  buildOptionalNumberSchema,
  buildOptionalTextSchema,
} from '../fieldSchemas';
import { MAX_NOTE_LENGTH, NUMBER_RULES } from '../limits';
import { parseLocalDate, type LocalDate } from '../localDate';
import type { NumberInput, NumberRule } from '../numberInput';
import type { PhotoDraft } from '../photos/photo';
import { buildDayPlan, type GrowState } from '../plan/dayPlan';
import { getStageAtDate, resolveStagePlan } from '../plan/progress';
import { calculateWaterVolumeL } from '../plan/watering';
import { getPotVolumeL, isPotPresent, type Pot } from '../room/room';
import { isGrowingStage } from '../stage';
import type { UnitPreferences } from '../units';
import { ENTRY_TYPES, getWateringEntryType, type EntryType } from './entry';
import {
  isWateringType,
  listBatchPotIds,
  toEntryTime,
  type EntryBatch,
  type EntryTime,
} from './entryBatch';

export const READING_RULES = {
  ph: NUMBER_RULES.ph,
  ecIn: NUMBER_RULES.ec,
  runoffPh: NUMBER_RULES.ph,
  runoffEc: NUMBER_RULES.ec,
  tempC: NUMBER_RULES.temperature,
  rh: NUMBER_RULES.rh,
  heightCm: { quantity: 'length', min: 0, max: 1000 },
} satisfies Record<string, NumberRule>;

export type ReadingField = keyof typeof READING_RULES;

export const BLANK_READINGS: Record<ReadingField, null> = {
  ph: null,
  ecIn: null,
  runoffPh: null,
  runoffEc: null,
  tempC: null,
  rh: null,
  heightCm: null,
};

const WATER_FIELDS: ReadingField[] = ['ph', 'ecIn', 'runoffPh', 'runoffEc'];

const READING_FIELDS: Partial<Record<EntryType, ReadingField[]>> = {
  watering: WATER_FIELDS,
  feed: WATER_FIELDS,
  climate: ['tempC', 'rh'],
  height: ['heightCm'],
};

/** The pots that share one volume field, because their default volumes are equal. */
interface VolumeGroup {
  potIds: string[];
  defaultVolumeL: number | null;
  /** Per pot. */
  volumeL: NumberInput;
}

export interface EntryFormInput extends Record<ReadingField, NumberInput> {
  type: EntryType;
  /** Empty means the whole grow, which for a watering is every pot. */
  potIds: string[];
  /** Null means the moment of saving. */
  time: EntryTime | null;
  volumes: VolumeGroup[];
  note: string;
  newPhotos: PhotoDraft[];
  removedPhotoIds: string[];
}

export interface EntryFormContext {
  state: GrowState;
  /** Null for a new entry. */
  batch: EntryBatch | null;
  today: LocalDate;
}

function getDefaultVolumeL(
  { state: { grow }, batch, today }: EntryFormContext,
  pot: Pot,
  date: LocalDate
): number | null {
  const entry = batch?.entries.find(({ potId }) => potId === pot.id);
  if (entry && isWateringType(entry.type)) return entry.volumeL;
  const stage = getStageAtDate(resolveStagePlan(grow, today), date);
  return isGrowingStage(stage)
    ? calculateWaterVolumeL(getPotVolumeL(pot, date), stage, grow.medium)
    : null;
}

/** Groups the selected pots by their logged or planned volume. Typed volumes are kept. */
export function buildVolumeGroups(
  context: EntryFormContext,
  input: Pick<EntryFormInput, 'potIds' | 'time' | 'volumes'>
): VolumeGroup[] {
  const date = input.time?.date ?? context.today;
  const defaults = context.state.pots
    .filter(pot =>
      input.potIds.length > 0
        ? input.potIds.includes(pot.id)
        : isPotPresent(pot, date)
    )
    .map(pot => ({
      potId: pot.id,
      volumeL: getDefaultVolumeL(context, pot, date),
    }));

  return [...new Set(defaults.map(({ volumeL }) => volumeL))].map(
    defaultVolumeL => {
      const potIds = defaults
        .filter(({ volumeL }) => volumeL === defaultVolumeL)
        .map(({ potId }) => potId);
      const typedGroup = input.volumes.find(
        group =>
          typeof group.volumeL === 'string' &&
          (group.defaultVolumeL === defaultVolumeL ||
            group.potIds.some(potId => potIds.includes(potId)))
      );
      return {
        potIds,
        defaultVolumeL,
        volumeL: typedGroup?.volumeL ?? defaultVolumeL,
      };
    }
  );
}

/** What today's plan calls for: a feed, plain water, or a note when nothing is watered. */
export function getDefaultEntryType({
  state,
  today,
}: EntryFormContext): EntryType {
  const { watering } = buildDayPlan(state, today, today);
  if (!watering) return 'note';
  return getWateringEntryType(watering.feed.doses);
}

/** `preset` applies to a new entry only. */
export function buildEntryFormInput(
  context: EntryFormContext,
  preset: Pick<EntryFormInput, 'type' | 'potIds'>
): EntryFormInput {
  const { batch } = context;
  const input: EntryFormInput = {
    ...BLANK_READINGS,
    ...preset,
    time: null,
    volumes: [],
    note: '',
    newPhotos: [],
    removedPhotoIds: [],
    ...(batch && {
      ...pickReadings(batch),
      type: batch.type,
      potIds: listBatchPotIds(batch),
      time: { loggedAt: batch.loggedAt, date: batch.date },
      note: batch.note ?? '',
    }),
  };
  return { ...input, volumes: buildVolumeGroups(context, input) };
}

/** Returns the readings that belong to `source.type`, and blanks for the others. */
function pickReadings(
  source: Pick<EntryFormInput, 'type' | ReadingField>
): Record<ReadingField, NumberInput> {
  const readings: Record<ReadingField, NumberInput> = { ...BLANK_READINGS };
  for (const field of READING_FIELDS[source.type] ?? [])
    readings[field] = source[field];
  return readings;
}

/** Returns `date` at the given time of day, or `now` if that lies ahead. */
export function buildEntryTime(
  date: LocalDate,
  hours: number,
  minutes: number,
  now: Date
): EntryTime {
  const instant = parseLocalDate(date);
  instant.setHours(hours, minutes);
  return toEntryTime(instant < now ? instant : now);
}

/** Returns the blank field that an entry of `values.type` requires. */
function findMissingField(
  values: EntryFormInput,
  storedPhotoCount: number
): keyof EntryFormInput | null {
  const hasPhoto =
    storedPhotoCount + values.newPhotos.length > values.removedPhotoIds.length;
  switch (values.type) {
    case 'watering':
    case 'feed':
      return values.volumes.length === 0 ? 'potIds' : null;
    case 'climate':
      return values.tempC === null && values.rh === null ? 'tempC' : null;
    case 'height':
      return values.heightCm === null ? 'heightCm' : null;
    case 'photo':
      return hasPhoto ? null : 'newPhotos';
    case 'problem':
      return values.note || hasPhoto ? null : 'note';
    case 'note':
      return values.note ? null : 'note';
  }
}

export function buildEntryFormSchema(
  preferences: UnitPreferences,
  storedPhotoCount: number
) {
  const buildReadingSchema = (field: ReadingField) =>
    buildOptionalNumberSchema(READING_RULES[field], preferences);
  const fields = z.object({
    type: z.enum(ENTRY_TYPES),
    potIds: z.array(z.string()),
    time: z.custom<EntryTime | null>(),
    volumes: z.array(
      z.object({
        potIds: z.array(z.string()),
        defaultVolumeL: z.number().nullable(),
        volumeL: buildOptionalNumberSchema(
          NUMBER_RULES.waterVolume,
          preferences
        ),
      })
    ),
    ph: buildReadingSchema('ph'),
    ecIn: buildReadingSchema('ecIn'),
    runoffPh: buildReadingSchema('runoffPh'),
    runoffEc: buildReadingSchema('runoffEc'),
    tempC: buildReadingSchema('tempC'),
    rh: buildReadingSchema('rh'),
    heightCm: buildReadingSchema('heightCm'),
    note: buildOptionalTextSchema(MAX_NOTE_LENGTH),
    newPhotos: z.array(z.custom<PhotoDraft>()),
    removedPhotoIds: z.array(z.string()),
  });

  return (
    z
      .custom<EntryFormInput>()
      // What was typed under another type is hidden, so it is neither validated nor saved.
      .transform(input => ({
        ...input,
        ...pickReadings(input),
        volumes: isWateringType(input.type) ? input.volumes : [],
      }))
      .pipe(
        fields.superRefine((values, context) => {
          const missingField = findMissingField(values, storedPhotoCount);
          if (missingField)
            context.addIssue({
              code: 'custom',
              message: 'required',
              path: [missingField],
            });
        })
      )
  );
}

export type EntryFormValues = z.output<ReturnType<typeof buildEntryFormSchema>>;
