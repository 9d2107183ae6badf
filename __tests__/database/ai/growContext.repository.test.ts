import { randomUUID } from 'node:crypto';
import { readGrowContext } from '@/database/ai/growContext.repository';
import { insertGrow } from '@/database/grows/grow.repository';
import {
  insertEntries,
  type NewEntry,
} from '@/database/journal/entry.repository';
import { insertLamp, insertPots } from '@/database/room/room.repository';
import type { Grow } from '@/domain/grows/grow';
import {
  buildGrow,
  buildLamp,
  buildPot,
  buildRecipe,
  buildRecipeWeek,
  getDateOfDay,
} from '../../support/builders';
import { createSubscribedDevice } from '../../support/testDevice';

interface ContextOptions {
  dayNumber?: number;
  grow?: Partial<Grow>;
  entries?: Partial<NewEntry>[];
}

async function readContext({
  dayNumber = 27,
  grow,
  entries = [],
}: ContextOptions) {
  const { database } = (await createSubscribedDevice()).scope;
  const today = getDateOfDay(dayNumber);
  insertGrow(database, buildGrow(grow));
  insertPots(database, [
    buildPot({ label: 'A', plantName: 'private' }),
    buildPot({ label: 'B' }),
    buildPot({ label: 'C', removedOn: getDateOfDay(2) }),
  ]);
  insertLamp(database, buildLamp({ name: 'private' }));
  for (const fields of entries) {
    insertEntries(database, [
      {
        id: randomUUID(),
        growId: 'grow',
        batchId: 'batch',
        type: 'watering',
        loggedAt: 0,
        date: today,
        ...fields,
      },
    ]);
  }
  return readGrowContext(database, 'grow', today);
}

it('summarizes the stage, present pots, lamps and recipe week', async () => {
  expect(await readContext({ grow: { recipe: buildRecipe() } })).toEqual({
    stage: 'vegetative',
    day: 27,
    week: 2,
    daysToHarvest: 75,
    setting: 'indoor',
    medium: 'soil',
    photoperiod: 'photo',
    pots: [
      { label: 'A', volumeL: 11 },
      { label: 'B', volumeL: 11 },
    ],
    lamps: [{ watts: 300, ppf: 810, heightCm: 45, dimmerPct: 100 }],
    recipeWeek: {
      recipeName: 'Test recipe',
      doses: [{ product: 'Grow', mlPerL: 2 }],
      phMin: 6,
      phMax: 7,
      ecMin: 1,
      ecMax: 1.6,
    },
    recentReadings: [],
  });
});

it('holds no name, location or note', async () => {
  const context = await readContext({
    grow: {
      name: 'private',
      strain: {
        id: null,
        name: 'private',
        floweringWeeks: null,
        heightClass: null,
      },
      location: { name: 'private', latitude: 52.5, longitude: 13.4 },
    },
    entries: [{ ph: 6.2, note: 'private' }],
  });
  expect(JSON.stringify(context)).not.toMatch(/private|52\.5|13\.4/);
});

it('omits the lamps of an outdoor grow', async () => {
  expect((await readContext({ grow: { setting: 'outdoor' } })).lamps).toEqual(
    []
  );
});

it('counts an overdue harvest in negative days', async () => {
  expect(await readContext({ dayNumber: 105 })).toMatchObject({
    stage: 'flowering',
    daysToHarvest: -3,
  });
});

it('limits a target to the pH scale', async () => {
  const recipe = buildRecipe([buildRecipeWeek({ phMin: 14, phMax: 14 })]);
  expect((await readContext({ grow: { recipe } })).recipeWeek?.phMax).toBe(14);
});

describe('recent readings', () => {
  it('cover the last 14 days, newest first', async () => {
    const { recentReadings } = await readContext({
      entries: [13, 14, 27].map(day => ({
        date: getDateOfDay(day),
        heightCm: day,
      })),
    });
    expect(recentReadings.map(reading => reading.heightCm)).toEqual([27, 14]);
  });

  it('skip entries without a measurement', async () => {
    expect(
      (await readContext({ entries: [{ type: 'note' }] })).recentReadings
    ).toEqual([]);
  });

  it('merge pots that were logged together with equal values', async () => {
    const { recentReadings } = await readContext({
      entries: [
        { potId: 'pot-A', volumeL: 2 },
        { potId: 'pot-B', volumeL: 2 },
      ],
    });
    expect(recentReadings).toMatchObject([{ potLabel: null, volumeL: 2 }]);
  });

  it('name the pot of a reading for one pot', async () => {
    const { recentReadings } = await readContext({
      entries: [{ potId: 'pot-B', runoffEc: 2.4 }],
    });
    expect(recentReadings).toMatchObject([{ potLabel: 'B', runoffEc: 2.4 }]);
  });

  it('are limited to 20', async () => {
    const entries = Array.from({ length: 25 }, (_, index) => ({
      loggedAt: index,
      rh: 50,
    }));
    expect((await readContext({ entries })).recentReadings).toHaveLength(20);
  });
});
