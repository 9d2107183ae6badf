import { findLatestClimateReading } from '@/database/climateReading.repository';
import { insertEntries, type NewEntry } from '@/database/entry.repository';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { TODAY } from '../support/builders';
import { createSubscribedDevice } from '../support/testDevice';

/** `readings` are logged in order. */
async function findReadingAmong(readings: Partial<NewEntry>[]) {
  const { scope } = await createSubscribedDevice();
  const growId = createSampleGrow(scope, { name: 'Tent', dayNumber: 27 });
  insertEntries(
    scope.database,
    readings.map((reading, index) => ({
      id: `entry-${index}`,
      batchId: `batch-${index}`,
      growId,
      type: 'climate',
      loggedAt: index,
      date: TODAY,
      ...reading,
    }))
  );
  return findLatestClimateReading(scope.database, growId, TODAY);
}

it('returns the newest entry that has both values', async () => {
  const readings = [
    { tempC: 20, rh: 50 },
    { tempC: 27, rh: 66 },
    { tempC: 30 },
  ];

  expect(await findReadingAmong(readings)).toEqual({ tempC: 27, rh: 66 });
});

it('ignores an entry before sinceDate', async () => {
  expect(
    await findReadingAmong([{ tempC: 20, rh: 50, date: '2027-06-11' }])
  ).toBeNull();
});
