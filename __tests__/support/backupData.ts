import { insertChatMessage } from '@/database/ai/chat.repository';
import { insertDiagnosis } from '@/database/ai/diagnosis.repository';
import { insertCustomTask } from '@/database/customTasks/customTask.repository';
import { listPotStates } from '@/database/plan/watering.repository';
import { adviceDismissals } from '@/database/schema/advice';
import { growCosts, harvestWeights } from '@/database/schema/harvest';
import { recipes } from '@/database/schema/recipes';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { saveSampleItem } from '@/dev/samples/sampleInventory';
import type { Diagnosis } from '@/domain/ai/diagnosis';
import type { AccountScope } from '@/services/accountScope';
import { saveEntry } from '@/services/journal/entry.service';
import {
  discardPhotoDrafts,
  pickPhotoDrafts,
} from '@/services/photos/photoDraft.service';
import { writeWithPhotoFiles } from '@/services/photos/photoFile.service';
import { setTaskStatus } from '@/services/plan/task.service';
import {
  logDueWatering,
  postponeWatering,
} from '@/services/plan/watering.service';
import { buildCustomTask, buildRecipe, TODAY } from './builders';

const DIAGNOSIS_RESULT: Diagnosis['result'] = {
  outcome: 'problems',
  summary: 'White patches on the upper leaves',
  problems: [
    {
      name: 'Powdery mildew',
      confidence: 0.78,
      howToConfirm: 'Rub a patch',
      firstAction: 'Remove marked leaves',
      treatments: [
        {
          id: 'sulphur',
          name: 'Sulphur',
          status: 'authorized',
          scope: 'substance',
          sourceDate: '2023-03',
          stageWarning: 'no_sulphur_on_flowers',
        },
      ],
    },
  ],
};

/** Puts at least one row into each table of a backup. */
export async function fillEveryTable(scope: AccountScope) {
  const { database } = scope;
  const createdAt = scope.adapters.clock.getNow().getTime();
  const recipe = buildRecipe();
  const growId = createSampleGrow(scope, {
    name: 'Tent',
    dayNumber: 25,
    strainId: 'northern-lights',
    potCount: 2,
    recipe,
  });
  database.insert(recipes).values(recipe).run();
  saveSampleItem(scope, { product: { brand: '', name: 'Grow' } });
  logDueWatering(scope, growId);
  const potId = listPotStates(database, [growId], TODAY)[0]!.id;
  postponeWatering(scope, [potId]);
  setTaskStatus(scope, growId, 'checkLeaves', 'done');
  insertCustomTask(
    database,
    buildCustomTask({
      growId,
      potId,
      intervalDays: 7,
      completionDates: [TODAY],
    })
  );
  database.insert(harvestWeights).values({ potId, dryWeightG: 62.5 }).run();
  database.insert(growCosts).values({ growId, pricePerKwh: 0.35 }).run();
  database
    .insert(adviceDismissals)
    .values({ growId, kind: 'ph', dismissedOn: TODAY })
    .run();

  // The ids sort against the thread's order.
  insertChatMessage(database, {
    id: 'message-b',
    growId,
    createdAt,
    text: 'Answered',
    reply: 'Yes',
  });
  insertChatMessage(database, {
    id: 'message-a',
    growId,
    createdAt,
    text: 'Failed',
    failure: 'model_timeout',
  });

  const drafts = await pickPhotoDrafts(scope, 'library', 1);
  const batchId = await saveEntry(scope, {
    growId,
    type: 'photo',
    note: 'Blätter 🌱',
    newPhotos: drafts,
  });
  await writeWithPhotoFiles(scope, drafts, (transaction, [files]) =>
    insertDiagnosis(transaction, {
      ...files!,
      growId,
      potId: null,
      createdAt,
      stage: 'vegetative',
      week: 2,
      region: 'UK',
      result: DIAGNOSIS_RESULT,
    })
  );
  await discardPhotoDrafts(scope, drafts);
  return { growId, batchId };
}
