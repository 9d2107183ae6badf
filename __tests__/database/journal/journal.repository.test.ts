import { sql } from 'drizzle-orm';
import { readJournalPage } from '@/database/journal/journal.repository';
import {
  findLatestClimate,
  listReadings,
  readTrend,
} from '@/database/journal/reading.repository';
import {
  findNewestPhoto,
  listPhotos,
} from '@/database/photos/photo.repository';
import { TODAY } from '../../support/builders';
import {
  createJournalDevice,
  getTimeDaysAgo,
  type JournalDevice,
} from '../../support/journalDevice';

let device: JournalDevice;
let database: JournalDevice['scope']['database'];
let growId: string;

beforeEach(async () => {
  device = await createJournalDevice();
  database = device.scope.database;
  growId = device.growId;
});

/** Returns the plan of the first statement that `readData` runs. */
function explainFirstQuery(readData: () => unknown) {
  const statements: string[] = [];
  device.adapters.databaseStorage.onStatement = source =>
    statements.push(source);
  readData();
  return database
    .all<{ detail: string }>(sql.raw(`EXPLAIN QUERY PLAN ${statements[0]}`))
    .map(({ detail }) => detail);
}

it('pages through batches with equal times without a gap or a repeat', async () => {
  const batchIds = [];
  for (let index = 0; index < 35; index += 1)
    batchIds.push(await device.addFeed());

  const firstPage = readJournalPage(database, { growId });
  const secondPage = readJournalPage(
    database,
    { growId },
    firstPage.nextCursor
  );

  expect(firstPage.batches).toHaveLength(30);
  expect(secondPage.nextCursor).toBeNull();
  expect(
    [...firstPage.batches, ...secondPage.batches]
      .map(batch => batch.batchId)
      .sort()
  ).toEqual(batchIds.sort());
});

it('orders a back-dated entry by its own date', async () => {
  await device.addFeed();
  await device.addFeed({ time: getTimeDaysAgo(3) });
  expect(device.listBatches().map(batch => batch.date)).toEqual([
    '2027-06-12',
    '2027-06-09',
  ]);
});

it('filters by pot and type together', async () => {
  await device.addFeed();
  await device.addEntry({
    type: 'height',
    potIds: [device.potA],
    heightCm: 20,
  });
  await device.addEntry({
    type: 'height',
    potIds: [device.potB],
    heightCm: 30,
  });
  expect(
    readJournalPage(database, { growId, potId: device.potA, type: 'height' })
      .batches
  ).toMatchObject([{ heightCm: 20 }]);
});

it('pairs a height with the previous height of the same pot', async () => {
  await device.addEntry({
    type: 'height',
    potIds: [device.potA],
    heightCm: 18,
    time: getTimeDaysAgo(7),
  });
  await device.addEntry({
    type: 'height',
    potIds: [device.potB],
    heightCm: 30,
    time: getTimeDaysAgo(2),
  });
  await device.addEntry({
    type: 'height',
    potIds: [device.potA],
    heightCm: 24,
  });
  expect(device.listBatches()[0]?.previousHeight).toEqual({
    date: '2027-06-05',
    heightCm: 18,
  });
});

it.each([
  [{}, 'entries_by_grow_date'],
  [{ type: 'note' }, 'entries_by_grow_type_date'],
  [{ potId: 'pot' }, 'entries_by_pot_date'],
  [{ potId: 'pot', type: 'note' }, 'entries_by_pot_type_date'],
] as const)(
  'reads a page filtered by %j from %s without sorting',
  (filter, index) => {
    const cursor = { ...getTimeDaysAgo(1), batchId: 'batch' };
    expect(
      explainFirstQuery(() =>
        readJournalPage(database, { growId, ...filter }, cursor)
      )
    ).toEqual([
      expect.stringContaining(`SEARCH entries USING COVERING INDEX ${index}`),
    ]);
  }
);

it('lists one reading for a feed of several pots, and none for an entry with no values', async () => {
  await device.addFeed({ ph: 6.2 });
  await device.addFeed();
  expect(listReadings(database, { growId }, 'ph')).toMatchObject([{ ph: 6.2 }]);
});

it('offers VPD only when one entry has both temperature and humidity', async () => {
  await device.addEntry({ type: 'climate', tempC: 25 });
  await device.addEntry({ type: 'climate', rh: 60 });
  expect(readTrend(database, { growId }, 'vpd').measuredMetrics).toEqual([
    'tempC',
    'rh',
  ]);
});

it('reads the temperature and humidity for the VPD trend', async () => {
  await device.addEntry({ type: 'climate', tempC: 25, rh: 60 });
  expect(readTrend(database, { growId }, 'vpd')).toMatchObject({
    metric: 'vpd',
    readings: [{ tempC: 25, rh: 60 }],
  });
});

it('reads the first measured metric when the preferred one has no reading', async () => {
  await device.addEntry({ type: 'climate', rh: 60 });
  expect(readTrend(database, { growId }, 'ph')).toMatchObject({
    metric: 'rh',
    readings: [{ rh: 60 }],
  });
});

it('ignores a climate entry dated after `endDate`', async () => {
  await device.addEntry({
    type: 'climate',
    tempC: 24,
    time: getTimeDaysAgo(2),
  });
  await device.addEntry({ type: 'climate', tempC: 30 });
  expect(
    findLatestClimate(database, growId, '2027-06-01', '2027-06-11')?.tempC
  ).toBe(24);
});

it('finds the latest climate entry without sorting', () => {
  expect(
    explainFirstQuery(() => findLatestClimate(database, growId, TODAY, TODAY))
  ).toEqual([expect.stringContaining('entries_by_grow_type_date')]);
});

it('finds the newest photo without sorting', () => {
  expect(explainFirstQuery(() => findNewestPhoto(database, growId))).toEqual([
    expect.stringContaining('photos_by_grow_date'),
  ]);
});

it('lists the photos of a pot, newest first', async () => {
  const newer = await device.addPhoto({ potIds: [device.potA, device.potB] });
  const older = await device.addPhoto({
    potIds: [device.potA],
    time: getTimeDaysAgo(5),
  });
  await device.addPhoto({ potIds: [device.potB] });
  expect(listPhotos(database, { growId, potId: device.potA })).toEqual([
    newer,
    older,
  ]);
});
