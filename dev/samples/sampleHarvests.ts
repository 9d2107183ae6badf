import { findGrowState } from '@/database/grows/growState.repository';
import { addDays } from '@/domain/localDate';
import { buildStagePlan, type StageDurations } from '@/domain/plan/stagePlan';
import { DEFAULT_LAMP } from '@/domain/room/lampForm';
import { getToday, type AccountScope } from '@/services/accountScope';
import {
  saveGrowCosts,
  saveHarvestWeights,
} from '@/services/harvest/harvest.service';
import { createSampleGrow, type SampleGrow } from './sampleGrow';
import { loadSampleJournal } from './sampleJournal';

interface SampleHarvest extends SampleGrow {
  durations: StageDurations;
  /** One for each pot. */
  dryWeightsG: number[];
  otherCost: number;
}

const WET_TO_DRY_RATIO = 4.3;
const PRICE_PER_KWH = 0.32;
const PHOTO_INTERVAL_DAYS = 42;

const SAMPLE_HARVESTS: SampleHarvest[] = [
  {
    name: 'First run',
    dayNumber: 302,
    strainId: 'northern-lights',
    programId: 'plagron-terra-lightmix',
    durations: {
      germination: 4,
      seedling: 15,
      vegetative: 24,
      flowering: 56,
      drying: 8,
      curing: 21,
    },
    dryWeightsG: [71.5, 58, 66],
    otherCost: 118,
  },
  {
    name: 'Coco trial',
    dayNumber: 178,
    strainId: 'white-widow',
    programId: 'canna-coco',
    medium: 'coco',
    wateringIntervals: { seedling: 3, vegetative: 2, flowering: 2 },
    durations: {
      germination: 3,
      seedling: 13,
      vegetative: 30,
      flowering: 63,
      drying: 11,
      curing: 28,
    },
    dryWeightsG: [78, 84.5, 69, 80.5],
    otherCost: 96,
  },
];

/** Adds two finished grows from the same tent, with journals, weights and costs. */
export async function loadSampleHarvests(scope: AccountScope): Promise<void> {
  const today = getToday(scope);
  for (const sample of SAMPLE_HARVESTS) {
    const { durations, dryWeightsG, otherCost, ...fields } = sample;
    const growId = createSampleGrow(scope, {
      ...fields,
      potCount: dryWeightsG.length,
      room: { widthCm: 100, depthCm: 100, heightCm: 200 },
      lamp: {
        ...DEFAULT_LAMP,
        watts: 300,
        ppf: 810,
        footprintWCm: 100,
        footprintDCm: 100,
      },
      schedule: {
        stagePlan: buildStagePlan(
          addDays(today, 1 - fields.dayNumber),
          durations
        ),
        confirmedStages: [],
      },
    });
    const state = findGrowState(scope.database, growId, today);
    if (!state) throw new Error(`no grow with growId ${growId}`);

    await loadSampleJournal(scope, state, PHOTO_INTERVAL_DAYS);
    saveHarvestWeights(
      scope,
      state.pots.map((pot, index) => {
        const dryWeightG = dryWeightsG[index] ?? null;
        const wetWeightG =
          dryWeightG && Math.round(dryWeightG * WET_TO_DRY_RATIO);
        return { potId: pot.id, wetWeightG, dryWeightG };
      })
    );
    saveGrowCosts(scope, growId, { pricePerKwh: PRICE_PER_KWH, otherCost });
  }
}
