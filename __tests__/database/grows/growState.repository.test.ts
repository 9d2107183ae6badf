import { listGrowStates } from '@/database/grows/growState.repository';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { setTaskStatus } from '@/services/plan/task.service';
import { TODAY } from '../../support/builders';
import { createSubscribedDevice } from '../../support/testDevice';

it('gives each listed grow only its own rows', async () => {
  const { scope } = await createSubscribedDevice();
  const firstId = createSampleGrow(scope, {
    name: 'Tent',
    dayNumber: 27,
    potCount: 1,
  });
  const secondId = createSampleGrow(scope, {
    name: 'Attic',
    dayNumber: 27,
    potCount: 1,
  });
  setTaskStatus(scope, secondId, 'top', 'done');

  expect(listGrowStates(scope.database, 'active', TODAY)).toMatchObject([
    {
      pots: [{ growId: firstId }],
      lamps: [{ growId: firstId }],
      taskRecords: [],
    },
    {
      pots: [{ growId: secondId }],
      lamps: [{ growId: secondId }],
      taskRecords: [{ taskKey: 'top' }],
    },
  ]);
});
