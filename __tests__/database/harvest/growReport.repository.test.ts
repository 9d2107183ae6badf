import { findGrowReport } from '@/database/harvest/growReport.repository';
import { TODAY } from '../../support/builders';
import {
  createJournalDevice,
  getTimeDaysAgo,
  type JournalDevice,
} from '../../support/journalDevice';

function readReport({ scope, growId }: JournalDevice) {
  return findGrowReport(scope.database, growId, TODAY)!;
}

it('sums the water of feeds and plain waterings', async () => {
  const device = await createJournalDevice();
  await device.addFeed();
  await device.addFeed({ type: 'watering' });

  expect(readReport(device).figures.waterL).toBe(8);
});

it('sums each product at the dose stored in its entry', async () => {
  const device = await createJournalDevice();
  await device.addFeed({ time: getTimeDaysAgo(7) });
  await device.addFeed();

  expect([...readReport(device).nutrientMlByProduct]).toEqual([['Grow', 12]]);
});

it('reports no water for a feed without a volume', async () => {
  const device = await createJournalDevice();
  await device.addFeed({
    volumes: [{ potIds: [device.potA], defaultVolumeL: 2, volumeL: null }],
  });

  expect(readReport(device).figures.waterL).toBeNull();
});

it('counts the pH of a feed for several pots once', async () => {
  const device = await createJournalDevice();
  await device.addFeed({ ph: 6.5 });

  expect(readReport(device).readingScores[0]).toEqual({
    metric: 'ph',
    onTargetCount: 1,
    readingCount: 1,
  });
});

it('selects the first and last photo by date', async () => {
  const device = await createJournalDevice();
  for (const dayCount of [1, 9, 5])
    await device.addPhoto({ time: getTimeDaysAgo(dayCount) });

  expect(readReport(device).photos.map(photo => photo.date)).toEqual([
    '2027-06-03',
    '2027-06-11',
  ]);
});

it('lists a single photo once', async () => {
  const device = await createJournalDevice();
  await device.addPhoto();

  expect(readReport(device).photos).toHaveLength(1);
});
