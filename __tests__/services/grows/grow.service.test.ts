import { findGrow, listGrowSummaries } from '@/database/grows/grow.repository';
import { findGrowState } from '@/database/grows/growState.repository';
import { listFileDeletions } from '@/database/photos/fileDeletion.repository';
import { entries } from '@/database/schema/entries';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import {
  changeGrow,
  moveGrowStage,
  removeGrow,
} from '@/services/grows/grow.service';
import { logDueWatering } from '@/services/plan/watering.service';
import { TODAY } from '../../support/builders';
import { createJournalDevice } from '../../support/journalDevice';
import {
  createSubscribedDevice,
  failStatements,
} from '../../support/testDevice';

it('spreads four pots over the room', async () => {
  const { scope } = await createSubscribedDevice();

  const growId = createSampleGrow(scope, {
    name: 'Tent',
    dayNumber: 1,
    potCount: 4,
  });

  expect(findGrowState(scope.database, growId, TODAY)?.pots).toMatchObject([
    { label: 'A', xCm: 20, yCm: 20 },
    { label: 'B', xCm: 60, yCm: 20 },
    { label: 'C', xCm: 20, yCm: 60 },
    { label: 'D', xCm: 60, yCm: 60 },
  ]);
});

it('gives an outdoor grow no lamp', async () => {
  const { scope } = await createSubscribedDevice();

  const growId = createSampleGrow(scope, {
    name: 'Balcony',
    dayNumber: 1,
    setting: 'outdoor',
  });

  expect(findGrowState(scope.database, growId, TODAY)?.lamps).toEqual([]);
});

it.each([/insert into "pots"/, /insert into "lamps"/, /^commit/])(
  'stores no grow when %s fails',
  async pattern => {
    const device = await createSubscribedDevice();
    failStatements(device, pattern);

    expect(() =>
      createSampleGrow(device.scope, { name: 'Tent', dayNumber: 1 })
    ).toThrow();

    expect(listGrowSummaries(device.scope.database)).toEqual([]);
  }
);

it('undoes a stage move without undoing a later rename', async () => {
  const { scope } = await createSubscribedDevice();
  const grow = findGrow(
    scope.database,
    createSampleGrow(scope, { name: 'Tent', dayNumber: 27 })
  )!;
  const undoMove = moveGrowStage(scope, grow, 'flowering', TODAY);
  changeGrow(scope, grow, { name: 'Renamed' });

  await undoMove();

  expect(findGrow(scope.database, grow.id)).toMatchObject({
    name: 'Renamed',
    stagePlan: { flowering: '2027-07-01' },
  });
});

it('deletes a grow’s entries with it', async () => {
  const { scope } = await createSubscribedDevice();
  const growId = createSampleGrow(scope, { name: 'Tent', dayNumber: 27 });
  logDueWatering(scope, growId);

  await removeGrow(scope, growId);

  expect(scope.database.select().from(entries).all()).toEqual([]);
});

it.each([/delete from "grows"/, /^commit/])(
  'queues no photo file for deletion when %s fails',
  async pattern => {
    const device = await createJournalDevice();
    await device.addPhoto();
    failStatements(device, pattern);

    expect(() => removeGrow(device.scope, device.growId)).toThrow();

    expect(listFileDeletions(device.scope.database)).toEqual([]);
  }
);
