import * as z from 'zod/v3';
import {
  buildNumberSchema,
  buildOptionalTextSchema,
  buildTextSchema,
} from '../fieldSchemas';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import type { LocalDate } from '../localDate';
import type { NumberInput, NumberRule } from '../numberInput';
import { DAYS_PER_WEEK } from '../plan/stagePlan';
import type { UnitPreferences } from '../units';
import {
  getNextDueDate,
  MAX_TASK_INTERVAL_DAYS,
  type CustomTask,
} from './customTask';

export const TASK_INTERVAL_RULE: NumberRule = {
  quantity: 'count',
  min: 1,
  max: MAX_TASK_INTERVAL_DAYS,
  isInteger: true,
};

export function buildCustomTaskFormSchema(preferences: UnitPreferences) {
  const fields = {
    title: buildTextSchema(MAX_NAME_LENGTH),
    note: buildOptionalTextSchema(MAX_NOTE_LENGTH),
    potId: z.string().nullable(),
    scheduledOn: z.string().date(),
  };
  return z
    .discriminatedUnion('isRepeating', [
      z.object({
        ...fields,
        isRepeating: z.literal(true),
        intervalDays: buildNumberSchema(TASK_INTERVAL_RULE, preferences),
      }),
      z.object({
        ...fields,
        isRepeating: z.literal(false),
        intervalDays: z.custom<NumberInput>().transform(() => null),
      }),
    ])
    .transform(({ isRepeating, ...values }) => values);
}

type CustomTaskFormSchema = ReturnType<typeof buildCustomTaskFormSchema>;
export type CustomTaskFormInput = z.input<CustomTaskFormSchema>;
export type CustomTaskFormValues = z.output<CustomTaskFormSchema>;

export function buildNewCustomTaskInput(
  scheduledOn: LocalDate,
  potId: string | null
): CustomTaskFormInput {
  return {
    title: '',
    note: '',
    potId,
    scheduledOn,
    isRepeating: false,
    intervalDays: DAYS_PER_WEEK,
  };
}

export function toCustomTaskFormInput(task: CustomTask): CustomTaskFormInput {
  const { title, note, potId, scheduledOn, intervalDays } = task;
  return {
    title,
    note,
    potId,
    scheduledOn: getNextDueDate(task) ?? scheduledOn,
    isRepeating: intervalDays !== null,
    intervalDays: intervalDays ?? DAYS_PER_WEEK,
  };
}
