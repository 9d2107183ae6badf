import * as z from 'zod';
import programs from '@/assets/catalog/feeding-programs.json';
import lamps from '@/assets/catalog/lamps.json';
import strains from '@/assets/catalog/strains.json';
import type {
  CatalogLamp,
  CatalogStrain,
  FeedingProgram,
} from '@/domain/catalog/catalog';
import { HEIGHT_CLASSES, PHOTOPERIODS } from '@/domain/grows/grow';
import { MAX_NAME_LENGTH, NUMBER_RULES } from '@/domain/limits';
import { MEDIUMS } from '@/domain/medium';
import type { Range } from '@/domain/range';
import { DOSE_RULE } from '@/domain/recipes/recipeForm';
import { LAMP_TECHNOLOGIES } from '@/domain/room/room';
import { GROWING_STAGES } from '@/domain/stage';

function buildRangeSchema({ min, max }: Range) {
  return z.number().min(min).max(max);
}

function isOrdered(min: number | null, max: number | null = null) {
  return min === null || max === null || min <= max;
}

function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

const id = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const name = z.string().min(1).max(MAX_NAME_LENGTH);
const provenance = z.enum(['manufacturer', 'secondary']);
const sources = z.array(z.string().min(1)).min(1);

const strainSchema = z.strictObject({
  id,
  name,
  type: z.enum(PHOTOPERIODS),
  floweringWeeks: z.int().min(4).max(16),
  heightClass: z.enum(HEIGHT_CLASSES),
  source: z.string().min(1),
}) satisfies z.ZodType<CatalogStrain>;

const lampSchema = z
  .strictObject({
    id,
    brand: name,
    model: name,
    technology: z.enum(LAMP_TECHNOLOGIES),
    watts: buildRangeSchema(NUMBER_RULES.lampPower).int(),
    ppf: buildRangeSchema(NUMBER_RULES.lampPpf).int(),
    ppfBasis: z.enum(['stated', 'efficacy']),
    footprintWCm: buildRangeSchema(NUMBER_RULES.lampFootprint),
    footprintDCm: buildRangeSchema(NUMBER_RULES.lampFootprint),
    footprintBasis: z.enum(['stated', 'derived']),
    provenance,
    sources,
  })
  .refine(
    ({ ppf, watts }) => ppf >= watts && ppf <= 4 * watts,
    'ppf / watts must be 1 to 4 µmol/J'
  ) satisfies z.ZodType<CatalogLamp>;

const doseSchema = z
  .strictObject({
    product: name,
    mlPerL: buildRangeSchema(DOSE_RULE),
    mlPerLMax: buildRangeSchema(DOSE_RULE).optional(),
  })
  .refine(
    dose => isOrdered(dose.mlPerL, dose.mlPerLMax),
    'mlPerL must be <= mlPerLMax'
  );

const weekSchema = z
  .strictObject({
    stage: z.enum(GROWING_STAGES),
    week: z.int().min(1),
    isFlush: z.boolean(),
    ecMin: buildRangeSchema(NUMBER_RULES.ec).nullable(),
    ecMax: buildRangeSchema(NUMBER_RULES.ec).nullable(),
    phMin: buildRangeSchema(NUMBER_RULES.ph).nullable(),
    phMax: buildRangeSchema(NUMBER_RULES.ph).nullable(),
    doses: z.array(doseSchema),
  })
  .refine(week => isOrdered(week.ecMin, week.ecMax), 'ecMin must be <= ecMax')
  .refine(week => isOrdered(week.phMin, week.phMax), 'phMin must be <= phMax')
  .refine(
    ({ doses }) => listDuplicates(doses.map(dose => dose.product)).length === 0,
    'each product must occur once in doses'
  );

const programSchema = z.strictObject({
  id,
  brand: name,
  program: name,
  medium: z.enum(MEDIUMS).nullable(),
  provenance,
  sources,
  chartEdition: z.string().min(1).nullable(),
  sourceUnit: z.string().min(1),
  ecBasis: z.enum(['total', 'added']).nullable(),
  weeks: z.array(weekSchema).min(1),
}) satisfies z.ZodType<FeedingProgram>;

describe.each([
  { bundle: 'strains', rows: strains, schema: strainSchema, rowCount: 1763 },
  { bundle: 'lamps', rows: lamps, schema: lampSchema, rowCount: 126 },
  {
    bundle: 'feeding programs',
    rows: programs,
    schema: programSchema,
    rowCount: 38,
  },
])('$bundle', ({ rows, schema, rowCount }) => {
  it('matches its schema', () => {
    expect(z.array(schema).safeParse(rows).error?.issues).toBeUndefined();
  });

  it(`has ${rowCount} rows`, () => {
    expect(rows).toHaveLength(rowCount);
  });

  it('has unique ids', () => {
    expect(listDuplicates(rows.map(row => row.id))).toEqual([]);
  });
});

it('has feeding programs of 13 brands', () => {
  expect(new Set(programs.map(program => program.brand)).size).toBe(13);
});

it.each(programs)(
  'orders the weeks of $id by stage and numbers them from 1',
  ({ weeks }) => {
    const expected = GROWING_STAGES.flatMap(stage =>
      weeks
        .filter(row => row.stage === stage)
        .map((_, index) => [stage, index + 1])
    );

    expect(weeks.map(({ stage, week }) => [stage, week])).toEqual(expected);
  }
);
