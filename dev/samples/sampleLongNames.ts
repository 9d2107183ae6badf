import { GROWING_STAGES } from '@/domain/stage';
import type { AccountScope } from '@/services/accountScope';
import { createSampleGrow } from './sampleGrow';
import { createSampleRecipe } from './sampleRecipes';

const PRODUCTS = [
  'Cold-pressed North Atlantic seaweed extract with added humic and fulvic acids XL',
  'Base A',
  'Base B',
  'Calcium and magnesium',
  'Root stimulator',
  'Enzymes',
  'Silica',
  'Amino acids',
  'Trace elements',
  'PK 13/14',
  'Molasses',
  'Bloom booster',
];

/** A grow at the layout's limits: 80-character names and a recipe of 12 products. */
export function loadLongNameSamples(scope: AccountScope): void {
  const recipe = createSampleRecipe(scope, {
    id: 'sample-twelve-products',
    source: 'manual',
    brand: '',
    program:
      'Everything on the shelf, as mixed last winter with soft tap water and a pH meter',
    medium: 'coco',
    ecBasis: null,
    weeks: GROWING_STAGES.map(stage => ({
      stage,
      week: 1,
      isFlush: false,
      phMin: 5.75,
      phMax: 6.25,
      ecMin: 1.25,
      ecMax: 1.75,
      doses: PRODUCTS.map((product, index) => ({
        product,
        mlPerL: (index + 1) / 4,
      })),
    })),
  });
  createSampleGrow(scope, {
    name: 'The long tent at the back of the cellar, next to the boiler and the winter tyres',
    dayNumber: 27,
    strainId: 'northern-lights',
    medium: 'coco',
    recipe,
    potCount: 12,
    room: { widthCm: 240, depthCm: 120, heightCm: 200 },
  });
}
