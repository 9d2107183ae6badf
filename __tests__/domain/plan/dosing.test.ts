import type { Grow } from '@/domain/grows/grow';
import { addDays } from '@/domain/localDate';
import { buildFeedPlan } from '@/domain/plan/dosing';
import type { RecipeWeek } from '@/domain/recipes/recipe';
import type { GrowingStage } from '@/domain/stage';
import {
  buildGrow,
  buildRecipe,
  buildRecipeWeek,
} from '../../support/builders';

function buildFeed(
  fields: Partial<Grow>,
  stage: GrowingStage = 'vegetative',
  dayInStage = 1
) {
  const grow = buildGrow({ recipe: buildRecipe(), ...fields });
  return buildFeedPlan(
    grow,
    stage,
    addDays(grow.stagePlan[stage], dayInStage - 1)
  );
}

function buildOneWeekRecipe(fields: Partial<RecipeWeek>) {
  return buildRecipe([buildRecipeWeek(fields)]);
}

describe('doses', () => {
  it('repeats the last week of the stage', () => {
    expect(buildFeed({}, 'vegetative', 28).doses).toEqual([
      { product: 'Grow', mlPerL: 2 },
    ]);
  });

  it('scales a range by the feed strength', () => {
    const recipe = buildOneWeekRecipe({
      doses: [{ product: 'Grow', mlPerL: 2, mlPerLMax: 4 }],
    });

    expect(buildFeed({ recipe, feedStrengthPct: 50 }).doses).toEqual([
      { product: 'Grow', mlPerL: 1, mlPerLMax: 2 },
    ]);
  });

  it('leaves out a product that is switched off', () => {
    expect(buildFeed({ disabledProducts: ['Grow'] }).doses).toEqual([]);
  });

  it('gives soil seedlings plain water when the chart has no seedling row', () => {
    expect(buildFeed({}, 'seedling').kind).toBe('plainWater');
  });

  it('gives coco seedlings a quarter of vegetative week 1', () => {
    expect(buildFeed({ medium: 'coco' }, 'seedling')).toMatchObject({
      kind: 'quarterDose',
      doses: [{ mlPerL: 0.5 }],
    });
  });
});

describe('a chart that flushes in flowering week 9', () => {
  const recipe = buildRecipe([
    buildRecipeWeek({ stage: 'flowering' }),
    buildRecipeWeek({ stage: 'flowering', week: 9, isFlush: true, doses: [] }),
  ]);

  it.each([
    [11, 57, 'recipe'],
    [11, 70, 'recipe'],
    [11, 71, 'flush'],
    [9, 57, 'flush'],
    [8, 56, 'recipe'],
    [8, 57, 'recipe'],
  ])(
    'gives a %i-week strain on day %i the kind %s',
    (floweringWeeks, dayInStage, kind) => {
      const strain = {
        id: null,
        name: 'Strain',
        floweringWeeks,
        heightClass: null,
      };

      expect(buildFeed({ recipe, strain }, 'flowering', dayInStage).kind).toBe(
        kind
      );
    }
  );
});

describe('targets', () => {
  it.each([
    ['soil', 6, 7],
    ['coco', 5.5, 6.5],
  ] as const)('uses a typical pH in %s', (medium, min, max) => {
    expect(buildFeed({ medium }).targets.ph).toEqual({
      min,
      max,
      isTypical: true,
    });
  });

  it('widens a single value by 0.2', () => {
    expect(
      buildFeed({ recipe: buildOneWeekRecipe({ phMin: 6, phMax: 6 }) }).targets
        .ph
    ).toEqual({ min: 5.8, max: 6.2, isTypical: false });
  });

  it('scales the EC by the feed strength', () => {
    const recipe = buildOneWeekRecipe({ ecMin: 1, ecMax: 2 });

    expect(buildFeed({ recipe, feedStrengthPct: 50 }).targets.ec).toEqual({
      min: 0.5,
      max: 1,
      isTypical: false,
    });
  });

  it('has no EC for plain water', () => {
    expect(buildFeed({ recipe: null }).targets.ec).toBeNull();
  });

  it('marks an EC that excludes the source water', () => {
    const recipe = buildRecipe([buildRecipeWeek({ ecMin: 1, ecMax: 2 })], {
      ecBasis: 'added',
    });

    expect(buildFeed({ recipe }).targets.isEcAdded).toBe(true);
  });
});
