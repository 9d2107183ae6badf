import { findGrowState } from '@/database/grows/growState.repository';
import { buildGrowFormSchema } from '@/domain/grows/growForm';
import { buildRepeatGrowPreset } from '@/domain/harvest/repeatGrowPreset';
import type { GrowState } from '@/domain/plan/dayPlan';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createGrow } from '@/services/grows/grow.service';
import {
  buildGrow,
  buildGrowState,
  buildLamp,
  buildPot,
  buildRecipe,
  getDateOfDay,
  TODAY,
} from '../../support/builders';
import { createSubscribedDevice } from '../../support/testDevice';

async function repeatGrow(source: Partial<GrowState>) {
  const { scope } = await createSubscribedDevice();
  const preset = buildRepeatGrowPreset(buildGrowState(source), TODAY);
  const growId = createGrow(
    scope,
    buildGrowFormSchema(DEFAULT_SETTINGS).parse(preset)
  );
  return findGrowState(scope.database, growId, TODAY)!;
}

it('copies the room and the feeding', async () => {
  const setup = {
    room: { widthCm: 240, depthCm: 120, heightCm: 210 },
    recipe: buildRecipe(),
    feedStrengthPct: 75,
    wateringIntervals: { flowering: 3 },
  };

  expect((await repeatGrow({ grow: buildGrow(setup) })).grow).toMatchObject(
    setup
  );
});

it('starts today with no stage confirmed', async () => {
  const { grow } = await repeatGrow({
    grow: buildGrow({
      confirmedStages: ['flowering'],
      finishedOn: '2027-05-01',
    }),
  });

  expect(grow).toMatchObject({
    stagePlan: { germination: '2027-06-12' },
    confirmedStages: [],
    finishedOn: null,
  });
});

it('copies every lamp to its position, set for seedlings', async () => {
  const { lamps } = await repeatGrow({
    lamps: [buildLamp({ xCm: 50 }), buildLamp({ xCm: 170 })],
  });

  expect(lamps).toMatchObject([
    { xCm: 50, watts: 300, heightCm: 60, dimmerPct: 30 },
    { xCm: 170, watts: 300, heightCm: 60, dimmerPct: 30 },
  ]);
});

it('copies the pots that reached the harvest, with new labels', async () => {
  const { pots } = await repeatGrow({
    grow: buildGrow({ confirmedStages: ['flowering', 'drying'] }),
    pots: [
      buildPot({ removedOn: getDateOfDay(55) }),
      buildPot({
        label: 'B',
        plantName: 'Tall one',
        xCm: 30,
        removedOn: getDateOfDay(102),
      }),
    ],
  });

  expect(pots).toMatchObject([
    { label: 'A', plantName: '', xCm: 30, removedOn: null },
  ]);
});

it('copies every pot when none reached the harvest', async () => {
  const { pots } = await repeatGrow({
    pots: [buildPot({ removedOn: getDateOfDay(5) })],
  });

  expect(pots).toHaveLength(1);
});

it('proposes the flowering date of an outdoor grow again', async () => {
  const location = { name: 'Berlin', latitude: 52.5, longitude: 13.4 };

  const { grow } = await repeatGrow({
    grow: buildGrow({ setting: 'outdoor', location }),
    lamps: [],
  });

  expect(grow.stagePlan.flowering).toMatch(/^2027-08-1[89]$/);
});

it.each([
  ['Tent', 'Tent (2)'],
  ['Tent (9)', 'Tent (10)'],
  ['x'.repeat(80), 'x'.repeat(80)],
])('numbers the name %s', async (name, expected) => {
  expect((await repeatGrow({ grow: buildGrow({ name }) })).grow.name).toBe(
    expected
  );
});
