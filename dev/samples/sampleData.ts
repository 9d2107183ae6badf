import { DEFAULT_LAMP } from '@/domain/room/lampForm';
import type { AccountScope } from '@/services/accountScope';
import { loadSampleAdvice } from './sampleAdvice';
import { createSampleGrow } from './sampleGrow';
import { loadSampleHarvests } from './sampleHarvests';
import { loadSampleInventory } from './sampleInventory';
import { loadSampleJournals } from './sampleJournal';
import { loadSampleRecipes } from './sampleRecipes';
import { loadSampleTasks } from './sampleTasks';

export async function loadSampleData(scope: AccountScope): Promise<void> {
  createSampleGrow(scope, {
    name: 'Main tent',
    dayNumber: 27,
    strainId: 'northern-lights',
    programId: 'plagron-terra-lightmix',
    potCount: 4,
    room: { widthCm: 120, depthCm: 120, heightCm: 200 },
    lamp: {
      ...DEFAULT_LAMP,
      watts: 400,
      ppf: 1050,
      footprintWCm: 120,
      footprintDCm: 120,
    },
  });
  const cabinetId = createSampleGrow(scope, {
    name: 'Cabinet',
    dayNumber: 78,
    strainId: 'white-widow',
    programId: 'canna-coco',
    medium: 'coco',
    potCount: 2,
  });
  createSampleGrow(scope, {
    name: 'Balcony',
    dayNumber: 8,
    setting: 'outdoor',
    location: { name: 'Valencia', latitude: 39.5, longitude: -0.4 },
    potCount: 2,
    potVolumeL: 20,
    room: { widthCm: 200, depthCm: 100, heightCm: 250 },
  });
  await loadSampleJournals(scope);
  await loadSampleAdvice(scope, cabinetId);
  await loadSampleHarvests(scope);
  loadSampleTasks(scope);
  loadSampleRecipes(scope);
  loadSampleInventory(scope);
}
