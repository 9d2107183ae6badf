import { findGrowState } from '@/database/grows/growState.repository';
import { readJournalPage } from '@/database/journal/journal.repository';
import { listPhotos } from '@/database/photos/photo.repository';
import { createSampleGrow, type SampleGrow } from '@/dev/samples/sampleGrow';
import { toEntryTime } from '@/domain/journal/entryBatch';
import { addDays } from '@/domain/localDate';
import { saveEntry, type EntryValues } from '@/services/journal/entry.service';
import {
  discardPhotoDrafts,
  pickPhotoDrafts,
} from '@/services/photos/photoDraft.service';
import { buildRecipe, buildRecipeWeek, TODAY } from './builders';
import { buildErrorResponse } from './fakeApiServer';
import { createSubscribedDevice, type TestDevice } from './testDevice';

/** 06:00 on the day `dayCount` days before `TODAY`. */
export function getTimeDaysAgo(dayCount: number) {
  return toEntryTime(new Date(`${addDays(TODAY, -dayCount)}T06:00`));
}

/** Adds the photo routes to the fake server, and returns what it stores by URL. */
function servePhotos({ server }: TestDevice) {
  const bodies = new Map<string, ArrayBuffer>();
  server.setRoute('PUT /photos/', ({ url, data }) => {
    bodies.set(url!, data);
    return { status: 204 };
  });
  server.setRoute('GET /photos/', ({ url }) =>
    bodies.has(url!)
      ? { status: 200, data: bodies.get(url!) }
      : buildErrorResponse(404, 'photo_not_found')
  );
  server.setRoute('DELETE /photos/', ({ url }) => {
    bodies.delete(url!);
    return { status: 204 };
  });
  return bodies;
}

/** A device with "Tent": two 11 L pots in vegetative week 2, with EC 0.8–1.0 in week 1 and 1.0–1.4 in week 2. */
export async function createJournalDevice(fields: Partial<SampleGrow> = {}) {
  const device = await createSubscribedDevice();
  const { scope, adapters } = device;
  const growId = createSampleGrow(scope, {
    name: 'Tent',
    dayNumber: 27,
    potCount: 2,
    potVolumeL: 11,
    recipe: buildRecipe([
      buildRecipeWeek({
        week: 1,
        ecMin: 0.8,
        ecMax: 1,
        doses: [{ product: 'Grow', mlPerL: 1 }],
      }),
      buildRecipeWeek({ week: 2, ecMin: 1, ecMax: 1.4 }),
    ]),
    ...fields,
  });
  const state = findGrowState(scope.database, growId, TODAY)!;
  const addEntry = (values: Omit<EntryValues, 'growId'>) =>
    saveEntry(scope, { growId, ...values });

  /** Saves a photo entry with the picker's selection, and returns its first photo. */
  async function addPhoto(values: Partial<EntryValues> = {}) {
    const newPhotos = await pickPhotoDrafts(scope, 'library', 20);
    const batchId = await addEntry({ type: 'photo', newPhotos, ...values });
    await discardPhotoDrafts(scope, newPhotos);
    return listPhotos(scope.database, { growId }).findLast(
      photo => photo.batchId === batchId
    )!;
  }

  return {
    ...device,
    growId,
    state,
    potA: state.pots[0]!.id,
    potB: state.pots[1]!.id,
    cloudBodies: servePhotos(device),
    addEntry,
    addPhoto,
    addFeed: (values: Partial<EntryValues> = {}) =>
      addEntry({
        type: 'feed',
        volumes: [
          {
            potIds: state.pots.map(pot => pot.id),
            defaultVolumeL: 2,
            volumeL: 2,
          },
        ],
        ...values,
      }),
    listBatches: () => readJournalPage(scope.database, { growId }).batches,
    listStoredUris: () =>
      adapters.fileStorage.listUris(adapters.fileStorage.documentUri),
    deleteStoredFiles: () =>
      adapters.fileStorage.deleteDirectory(adapters.fileStorage.documentUri),
    listCachedUris: () =>
      adapters.fileStorage.listUris(adapters.fileStorage.cacheUri),
  };
}

export type JournalDevice = Awaited<ReturnType<typeof createJournalDevice>>;

/** Lets `allowedCount` more file writes succeed, then fails as on a full disk. */
export function failFileWrites({ adapters }: TestDevice, allowedCount = 0) {
  let writeCount = 0;
  adapters.fileStorage.onWrite = () => {
    writeCount += 1;
    if (writeCount > allowedCount) throw new Error('no space left on device');
  };
}
