import { listGrowStates } from '@/database/grows/growState.repository';
import { getWateringEntryType } from '@/domain/journal/entry';
import { buildEntryTime } from '@/domain/journal/entryForm';
import {
  countDaysBetween,
  listDates,
  type LocalDate,
} from '@/domain/localDate';
import { isSoilless } from '@/domain/medium';
import { CLIMATE_TARGETS } from '@/domain/plan/climate';
import type { GrowState } from '@/domain/plan/dayPlan';
import { buildFeedPlan } from '@/domain/plan/dosing';
import { getProgress } from '@/domain/plan/progress';
import {
  calculateWaterVolumeL,
  getWateringIntervalDays,
} from '@/domain/plan/watering';
import { getMidpoint } from '@/domain/range';
import { isGrowingStage, type GrowingStage } from '@/domain/stage';
import { getToday, type AccountScope } from '@/services/accountScope';
import { saveEntry, type EntryValues } from '@/services/journal/entry.service';
import {
  discardPhotoDrafts,
  encodePhotoDraft,
} from '@/services/photos/photoDraft.service';
import { randomUUID } from 'expo-crypto';
import { drawPlantPicture, type PlantPicture } from './plantPicture';

type SampleEntry = Omit<EntryValues, 'growId' | 'time'> & { hour: number };

const HIGH_PH_DAY = 21;
const PROBLEM_DAY = 23;
const NOTES_BY_DAY: Record<number, string> = {
  3: 'All sprouted. Took the domes off.',
  18: 'Roots are showing at the drain holes.',
  29: 'Topped above the fourth node.',
  47: 'Timer set to 12/12. Taped over a light leak at the zip.',
  74: 'Tied up two heavy side branches.',
};

/** Returns `value` with a repeatable deviation of at most `spread`, to one decimal. */
function addNoise(value: number, spread: number, seed: number): number {
  return Math.round((value + Math.sin(seed * seed) * spread) * 10) / 10;
}

function buildWatering(
  state: GrowState,
  stage: GrowingStage,
  date: LocalDate,
  dayNumber: number
): SampleEntry {
  const { doses, targets } = buildFeedPlan(state.grow, stage, date);
  const ph = addNoise(
    dayNumber === HIGH_PH_DAY ? targets.ph.max + 0.3 : getMidpoint(targets.ph),
    0.15,
    dayNumber
  );
  const ecIn =
    targets.ec && addNoise(getMidpoint(targets.ec), 0.1, dayNumber + 1);
  return {
    hour: 8,
    type: getWateringEntryType(doses),
    volumes: state.pots.map(pot => {
      const volumeL = calculateWaterVolumeL(
        pot.volumeL,
        stage,
        state.grow.medium
      );
      return { potIds: [pot.id], defaultVolumeL: volumeL, volumeL };
    }),
    ph,
    ecIn,
    ...(isSoilless(state.grow.medium) &&
      dayNumber % 3 === 0 && {
        runoffPh: addNoise(ph + 0.2, 0.1, dayNumber),
        runoffEc: ecIn && addNoise(ecIn + 0.2, 0.1, dayNumber),
      }),
  };
}

function listDayEntries(
  state: GrowState,
  date: LocalDate,
  today: LocalDate,
  photoIntervalDays: number
): SampleEntry[] {
  const { grow, pots } = state;
  const { stage, dayNumber } = getProgress(grow.stagePlan, date);
  const ageDays = countDaysBetween(date, today);
  const potIds = pots.map(pot => pot.id);
  const note = NOTES_BY_DAY[dayNumber];
  const entries: SampleEntry[] = note ? [{ hour: 9, type: 'note', note }] : [];
  if (!isGrowingStage(stage)) return entries;

  // Counted back from today, so that a watering is due today.
  if (ageDays % getWateringIntervalDays(grow, stage) === 0)
    entries.push(buildWatering(state, stage, date, dayNumber));
  if (grow.setting === 'indoor' && ageDays % 3 === 1) {
    const { tempC, rh } = CLIMATE_TARGETS[stage].setPoint;
    entries.push({
      hour: 20,
      type: 'climate',
      tempC: addNoise(tempC, 1.2, dayNumber),
      rh: Math.round(addNoise(rh, 5.6, dayNumber + 1)),
    });
  }
  if (ageDays % photoIntervalDays === 1) {
    const heightCm = Math.round(95 / (1 + Math.exp((38 - dayNumber) / 10)));
    entries.push(
      { hour: 19, type: 'height', potIds: potIds.slice(0, 1), heightCm },
      { hour: 18, type: 'photo', potIds: potIds.slice(0, 1) }
    );
  }
  if (dayNumber === PROBLEM_DAY)
    entries.push({
      hour: 18,
      type: 'problem',
      potIds: potIds.slice(1, 2),
      note: 'The lowest leaves are turning yellow. Checking the pH pen.',
    });
  return entries;
}

async function saveWithPicture(
  scope: AccountScope,
  values: EntryValues,
  picture: PlantPicture
): Promise<void> {
  const { fileStorage } = scope.adapters;
  const uri = `${fileStorage.cacheUri}${randomUUID()}.bmp`;
  await fileStorage.writeFile(uri, drawPlantPicture(picture));
  const newPhotos = [
    await encodePhotoDraft(scope, {
      uri: fileStorage.getDisplayUri(uri),
      exifDate: null,
    }),
  ];
  await saveEntry(scope, { ...values, newPhotos });
  await discardPhotoDrafts(scope, newPhotos);
  await fileStorage.deleteFile(uri);
}

/** Fills the journal of one grow up to yesterday. A height is logged with each photo. */
export async function loadSampleJournal(
  scope: AccountScope,
  state: GrowState,
  photoIntervalDays = 7
): Promise<void> {
  const today = getToday(scope);
  const { grow } = state;
  for (const date of listDates(grow.stagePlan.germination, today)) {
    const { dayNumber } = getProgress(grow.stagePlan, date);
    for (const { hour, ...entry } of listDayEntries(
      state,
      date,
      today,
      photoIntervalDays
    )) {
      const time = buildEntryTime(
        date,
        hour,
        (dayNumber * hour) % 47,
        scope.adapters.clock.getNow()
      );
      const values = { ...entry, growId: grow.id, time };
      if (entry.type !== 'photo' && entry.type !== 'problem')
        await saveEntry(scope, values);
      else
        await saveWithPicture(scope, values, {
          dayNumber,
          floweringDays: Math.max(
            countDaysBetween(grow.stagePlan.flowering, date),
            0
          ),
          isOutdoor: grow.setting === 'outdoor',
          hasYellowLeaves: entry.type === 'problem',
        });
    }
  }
}

/** Fills the journal of each active grow that has no watering yet. */
export async function loadSampleJournals(scope: AccountScope): Promise<void> {
  for (const state of listGrowStates(
    scope.database,
    'active',
    getToday(scope)
  )) {
    if (!state.pots.some(pot => pot.lastWateredOn))
      await loadSampleJournal(scope, state);
  }
}
