import { toRecipe } from '@/domain/catalog/catalog';
import type { RecipeWeek } from '@/domain/recipes/recipe';
import {
  listConvertedUnits,
  toRecipeDraft,
  toRecipeFormInput,
  type RecipeDraft,
} from '@/domain/recipes/recipeDraft';
import {
  buildEmptyWeek,
  buildNewRecipeInput,
  buildRecipeFormSchema,
  EMPTY_CELL,
  toRecipeWeeks,
  type RecipeFormInput,
  type WeekInput,
} from '@/domain/recipes/recipeForm';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { UnitPreferences } from '@/domain/units';
import { programCatalog } from '@/services/catalog/catalog.service';

const IMPERIAL: UnitPreferences = { unitSystem: 'imperial', ecScale: 'ppm500' };

function buildCell(min: string, max: string | null = null) {
  return { ...EMPTY_CELL, min, max };
}

function buildWeek(fields: Partial<WeekInput> = {}): WeekInput {
  return {
    ...buildEmptyWeek('vegetative', 1),
    doses: [buildCell('2')],
    ...fields,
  };
}

function buildInput(
  weeks: WeekInput[],
  productNames = ['Grow']
): RecipeFormInput {
  return {
    ...buildNewRecipeInput(),
    program: 'Mine',
    products: productNames.map(name => ({ name, initialName: null })),
    weeks,
  };
}

function parseWeeks(
  input: RecipeFormInput,
  preferences: UnitPreferences = DEFAULT_SETTINGS
) {
  return toRecipeWeeks(buildRecipeFormSchema(preferences).parse(input));
}

function listIssues(input: RecipeFormInput) {
  return buildRecipeFormSchema(DEFAULT_SETTINGS)
    .safeParse(input)
    .error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

describe('the recipe form', () => {
  it('numbers the weeks within each stage', () => {
    const weeks = parseWeeks(
      buildInput([buildWeek(), buildWeek(), buildWeek({ stage: 'flowering' })])
    );
    expect(weeks.map(({ week }) => week)).toEqual([1, 2, 1]);
  });

  it.each(['', '0'])('stores no dose for the input "%s"', text => {
    const weeks = parseWeeks(
      buildInput([buildWeek(), buildWeek({ doses: [buildCell(text)] })])
    );
    expect(weeks[1]?.doses).toEqual([]);
  });

  it('converts ml per US gallon and ppm to the stored units', () => {
    const [week] = parseWeeks(
      buildInput([
        buildWeek({ doses: [buildCell('10')], ec: buildCell('600') }),
      ]),
      IMPERIAL
    );
    expect(week).toMatchObject({
      ecMin: 1.2,
      doses: [{ mlPerL: expect.closeTo(2.642) }],
    });
  });

  it('rejects a pH of 15', () => {
    expect(
      listIssues(buildInput([buildWeek({ ph: buildCell('15') })]))
    ).toEqual(['weeks.0.ph.min: outOfRange']);
  });

  it('rejects a reversed range', () => {
    expect(
      listIssues(buildInput([buildWeek({ ec: buildCell('2', '1') })]))
    ).toEqual(['weeks.0.ec.max: rangeReversed']);
  });

  it('rejects product names that differ only in case', () => {
    const week = buildWeek({ doses: [buildCell('1'), buildCell('2')] });
    expect(listIssues(buildInput([week], ['Grow', ' grow']))).toEqual([
      'products.1.name: duplicateProduct',
    ]);
  });

  it('rejects a product without any dose', () => {
    expect(
      listIssues(buildInput([buildWeek({ doses: [EMPTY_CELL] })]))
    ).toEqual(['products.0.name: unusedProduct']);
  });

  it('rejects a cell that is still flagged', () => {
    const week = buildWeek({ doses: [{ ...EMPTY_CELL, flag: 'unreadable' }] });
    expect(listIssues(buildInput([week]))).toEqual([
      'weeks.0.doses.0.min: flagged',
    ]);
  });

  it('saves an untouched copy of every bundled program unchanged in imperial units', () => {
    const sortDoses = (week: RecipeWeek) => ({
      ...week,
      doses: [...week.doses].sort((first, second) =>
        first.product.localeCompare(second.product)
      ),
    });
    const programs = programCatalog.search('');
    expect(programs).toHaveLength(38);
    for (const program of programs) {
      const input = toRecipeFormInput(toRecipeDraft(toRecipe(program)));
      expect(parseWeeks(input, IMPERIAL).map(sortDoses)).toEqual(
        program.weeks.map(sortDoses)
      );
    }
  });
});

describe('an imported draft', () => {
  function buildDraft(
    doses: RecipeDraft['weeks'][number]['doses']
  ): RecipeDraft {
    return {
      source: 'ai_import',
      brand: null,
      program: null,
      medium: null,
      weeks: [
        { stage: 'vegetative', isFlush: false, ph: null, ec: null, doses },
      ],
    };
  }

  it('keeps the value and flag of an implausible dose', () => {
    const draft = buildDraft([
      { product: 'Grow', mlPerL: 40, flag: 'implausible' },
    ]);
    expect(toRecipeFormInput(draft).weeks[0]?.doses).toEqual([
      { min: 40, max: null, flag: 'implausible' },
    ]);
  });

  it.each([
    ['outside the valid range', [{ product: 'Grow', mlPerL: 400 }]],
    ['with a reversed range', [{ product: 'Grow', mlPerL: 4, mlPerLMax: 2 }]],
    [
      'listed twice',
      [
        { product: 'Grow', mlPerL: 1 },
        { product: 'Grow', mlPerL: 2 },
      ],
    ],
  ])('marks a dose %s as unreadable', (_description, doses) => {
    expect(toRecipeFormInput(buildDraft(doses)).weeks[0]?.doses).toEqual([
      { min: null, max: null, flag: 'unreadable' },
    ]);
  });

  it('lists the printed units that were converted', () => {
    const draft = buildDraft([
      { product: 'Grow', mlPerL: 1.3, printedUnit: 'tsp_per_gal' },
      { product: 'Bloom', mlPerL: 1, printedUnit: 'ml_per_l' },
    ]);
    expect(listConvertedUnits(draft)).toEqual(['tsp_per_gal']);
  });
});
