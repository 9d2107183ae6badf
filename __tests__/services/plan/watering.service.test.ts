import { findGrow } from '@/database/grows/grow.repository';
import { listPotStates } from '@/database/plan/watering.repository';
import { entries } from '@/database/schema/entries';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { changeGrow } from '@/services/grows/grow.service';
import {
  logDueWatering,
  postponeWatering,
} from '@/services/plan/watering.service';
import { buildRecipe, TODAY } from '../../support/builders';
import { createSubscribedDevice } from '../../support/testDevice';

async function createGrowWithTwoPots() {
  const { scope } = await createSubscribedDevice();
  const growId = createSampleGrow(scope, {
    name: 'Tent',
    dayNumber: 27,
    potCount: 2,
    recipe: buildRecipe(),
  });
  return {
    scope,
    growId,
    listEntries: () => scope.database.select().from(entries).all(),
  };
}

it('writes one entry with litres and doses for each due pot', async () => {
  const { scope, growId, listEntries } = await createGrowWithTwoPots();

  logDueWatering(scope, growId);

  const expectedEntry = {
    type: 'feed',
    date: '2027-06-12',
    volumeL: 2.2,
    doses: [{ product: 'Grow', mlPerL: 2 }],
  };
  expect(listEntries()).toMatchObject([expectedEntry, expectedEntry]);
});

it('does not store a target as a measurement', async () => {
  const { scope, growId, listEntries } = await createGrowWithTwoPots();

  logDueWatering(scope, growId);

  expect(listEntries()[0]).toMatchObject({
    ph: null,
    ecIn: null,
    targets: { ph: { min: 6, max: 7 } },
  });
});

it('writes nothing on a second call', async () => {
  const { scope, growId, listEntries } = await createGrowWithTwoPots();
  logDueWatering(scope, growId);

  logDueWatering(scope, growId);

  expect(listEntries()).toHaveLength(2);
});

it('leaves out a pot that is still wet', async () => {
  const { scope, growId, listEntries } = await createGrowWithTwoPots();
  postponeWatering(scope, [
    listPotStates(scope.database, [growId], TODAY)[0]!.id,
  ]);

  logDueWatering(scope, growId);

  expect(listEntries()).toHaveLength(1);
});

it('keeps an entry’s doses when the recipe changes', async () => {
  const { scope, growId, listEntries } = await createGrowWithTwoPots();
  logDueWatering(scope, growId);

  changeGrow(scope, findGrow(scope.database, growId)!, { recipe: null });

  expect(listEntries()[0]?.doses).toEqual([{ product: 'Grow', mlPerL: 2 }]);
});

it('ignores a watering that lies ahead after the clock was set back', async () => {
  const { scope, growId } = await createGrowWithTwoPots();
  logDueWatering(scope, growId);

  expect(
    listPotStates(scope.database, [growId], '2027-06-05')[0]?.lastWateredOn
  ).toBeNull();
});
