import type { CatalogLamp, CatalogStrain } from '@/domain/catalog/catalog';
import {
  calculateCoveragePct,
  filterLamps,
  filterStrains,
  FLOWERING_WEEK_BANDS,
  sortLampsByCoverage,
} from '@/domain/catalog/catalogFilters';

const ROOM = { widthCm: 120, depthCm: 60, heightCm: 180 };

const STRAINS: CatalogStrain[] = [
  { id: 'a', name: 'A', type: 'auto', floweringWeeks: 6, heightClass: 'short' },
  {
    id: 'b',
    name: 'B',
    type: 'photo',
    floweringWeeks: 8,
    heightClass: 'short',
  },
  {
    id: 'c',
    name: 'C',
    type: 'photo',
    floweringWeeks: 11,
    heightClass: 'tall',
  },
];

function buildCatalogLamp(
  watts: number,
  footprintWCm: number,
  footprintDCm: number
): CatalogLamp {
  return {
    id: String(watts),
    brand: 'Brand',
    model: 'Model',
    technology: 'led',
    watts,
    ppf: watts * 2,
    ppfBasis: 'stated',
    footprintWCm,
    footprintDCm,
    footprintBasis: 'stated',
    provenance: 'manufacturer',
  };
}

const LAMPS = [
  buildCatalogLamp(100, 60, 60),
  buildCatalogLamp(200, 120, 60),
  buildCatalogLamp(400, 120, 120),
];

it('splits flowering weeks into bands without gaps', () => {
  expect(FLOWERING_WEEK_BANDS).toEqual([
    { min: 0, max: 6 },
    { min: 7, max: 8 },
    { min: 9, max: 10 },
    { min: 11, max: Infinity },
  ]);
});

it.each([
  [{}, ['a', 'b', 'c']],
  [{ type: 'photo' }, ['b', 'c']],
  [{ heightClass: 'short' }, ['a', 'b']],
  [{ floweringWeeks: { min: 11, max: 14 } }, ['c']],
  [{ type: 'photo', heightClass: 'short' }, ['b']],
] as const)('filters strains by %j', (filters, expectedIds) => {
  const strains = filterStrains(STRAINS, {
    type: null,
    floweringWeeks: null,
    heightClass: null,
    ...filters,
  });

  expect(strains.map(strain => strain.id)).toEqual(expectedIds);
});

it.each([
  [{ watts: { min: 151, max: 300 } }, [200]],
  [{ ppf: { min: 401, max: 800 } }, [400]],
  [{ room: ROOM }, [100, 200]],
])('filters lamps by %j', (filters, expectedWatts) => {
  const lamps = filterLamps(LAMPS, {
    watts: null,
    ppf: null,
    room: null,
    ...filters,
  });

  expect(lamps.map(lamp => lamp.watts)).toEqual(expectedWatts);
});

it.each([
  [60, 60, 50],
  [60, 120, 100],
  [122, 61, 100],
  [80, 80, null],
  [130, 30, null],
])(
  'gives a %d × %d cm footprint in a 120 × 60 cm room the coverage %s',
  (footprintWCm, footprintDCm, expected) => {
    expect(calculateCoveragePct({ footprintWCm, footprintDCm }, ROOM)).toBe(
      expected
    );
  }
);

it('sorts the lamp that lights most of the room first', () => {
  expect(sortLampsByCoverage(LAMPS, ROOM).map(lamp => lamp.watts)).toEqual([
    200, 100, 400,
  ]);
});
