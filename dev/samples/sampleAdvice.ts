import { readJournalPage } from '@/database/journal/journal.repository';
import { buildEntryTime } from '@/domain/journal/entryForm';
import { addDays } from '@/domain/localDate';
import { getToday, type AccountScope } from '@/services/accountScope';
import { saveEntry } from '@/services/journal/entry.service';

/** Newest first. */
const FEED_READINGS = [
  { ph: 6.8, ecIn: 1.8, runoffEc: 2.6 },
  { ph: 6.7, ecIn: 1.8, runoffEc: 2.4 },
];

/** Gives a flowering coco grow with a journal the readings for humidity, runoff and pH advice. */
export async function loadSampleAdvice(
  scope: AccountScope,
  growId: string
): Promise<void> {
  const feeds = readJournalPage(scope.database, {
    growId,
    type: 'feed',
  }).batches.slice(0, FEED_READINGS.length);
  for (const [index, { batchId, date, loggedAt, entries }] of feeds.entries()) {
    await saveEntry(scope, {
      growId,
      batchId,
      type: 'feed',
      time: { date, loggedAt },
      volumes: entries.map(({ potId, volumeL }) => ({
        potIds: potId ? [potId] : [],
        defaultVolumeL: volumeL,
        volumeL,
      })),
      ...FEED_READINGS[index],
    });
  }

  const yesterday = addDays(getToday(scope), -1);
  await saveEntry(scope, {
    growId,
    type: 'climate',
    time: buildEntryTime(yesterday, 23, 10, scope.adapters.clock.getNow()),
    tempC: 21.5,
    rh: 66,
    note: 'An hour after lights off.',
  });
}
