import { findDiagnosis } from '@/database/ai/diagnosis.repository';
import { createSampleGrow } from '@/dev/samples/sampleGrow';
import { grantAiConsent } from '@/services/ai/aiConsent.service';
import { requestDiagnosis } from '@/services/ai/diagnosis.service';
import { pickPhotoDrafts } from '@/services/photos/photoDraft.service';
import type { ApiSchemas } from '@/types/api';
import type { FakeApiServer, FakeResponse } from './fakeApiServer';
import { createSubscribedDevice } from './testDevice';

export const DIAGNOSIS_RESPONSE: ApiSchemas['DiagnosisResponse'] = {
  outcome: 'problems',
  summary: 'White patches on the upper leaves.',
  problems: [
    {
      name: 'Powdery mildew',
      confidence: 0.78,
      howToConfirm: 'Rub a white patch with a damp finger.',
      firstAction: 'Remove marked leaves.',
      treatments: [
        {
          id: 'sulphur',
          name: 'Sulphur',
          status: 'authorized',
          scope: 'substance',
          sourceDate: '2023-03',
          stageWarning: 'no_sulphur_on_flowers',
        },
        {
          id: 'paraffin-oil',
          name: 'Paraffin oil',
          status: 'not_authorized',
          scope: 'crop',
          sourceDate: '2024',
          stageWarning: 'no_oil_on_flowers',
        },
        {
          id: null,
          name: 'Milk',
          status: 'unknown',
          scope: null,
          sourceDate: null,
          stageWarning: null,
        },
      ],
    },
    {
      name: 'Spray residue',
      confidence: 0.14,
      howToConfirm: 'Residue does not come back.',
      firstAction: 'Wipe one leaf.',
      treatments: [],
    },
    {
      name: 'Spider mites',
      confidence: 0.06,
      howToConfirm: 'Look for fine webs.',
      firstAction: 'Move the plant away.',
      treatments: [],
    },
  ],
};

const RECIPE_IMPORT_RESPONSE: ApiSchemas['RecipeImportResponse'] = {
  brand: 'Acme',
  program: 'Soil chart',
  medium: 'soil',
  weeks: [
    {
      stage: 'vegetative',
      week: 1,
      isFlush: false,
      ph: null,
      ec: null,
      doses: [
        {
          product: 'Grow',
          mlPerL: 2,
          mlPerLMax: null,
          printedAmount: 20,
          printedUnit: 'ml_per_10_l',
          flag: null,
        },
      ],
    },
  ],
};

/** A Premium device with the grow "Tent" in flowering week 5, whose server answers the AI routes. */
export async function createAiDevice({ hasConsent = true } = {}) {
  const device = await createSubscribedDevice();
  const { scope, server } = device;
  const growId = createSampleGrow(scope, {
    name: 'Tent',
    dayNumber: 76,
    potCount: 2,
    potVolumeL: 11,
  });
  if (hasConsent) grantAiConsent(scope);
  server.setRoute('POST /ai/chat', request => ({
    status: 200,
    data: { text: `Reply to ${JSON.parse(request.data).message}` },
  }));
  server.setRoute('POST /ai/diagnose', () => ({
    status: 200,
    data: DIAGNOSIS_RESPONSE,
  }));
  server.setRoute('POST /ai/import-recipe', () => ({
    status: 200,
    data: RECIPE_IMPORT_RESPONSE,
  }));
  return { ...device, growId };
}

export type AiDevice = Awaited<ReturnType<typeof createAiDevice>>;

export async function createDiagnosis(
  { scope, growId }: AiDevice,
  signal = new AbortController().signal
) {
  const [photo] = await pickPhotoDrafts(scope, 'camera', 1);
  const diagnosisId = await requestDiagnosis(
    scope,
    { photo: photo!, growId, pot: null, region: 'UK' },
    signal
  );
  return findDiagnosis(scope.database, diagnosisId)!;
}

/** Leaves requests to `route` unanswered until the app aborts them. */
export function suspendRoute(server: FakeApiServer, route: string) {
  server.setRoute(
    route,
    ({ signal }) =>
      new Promise<FakeResponse>((_resolve, reject) =>
        signal?.addEventListener?.('abort', () =>
          reject(new Error('request aborted'))
        )
      )
  );
}

export function listChatRequests(
  server: FakeApiServer
): ApiSchemas['ChatRequest'][] {
  return server
    .listRequests('POST /ai/chat')
    .map(request => JSON.parse(request.data));
}

export function sendChatFrame(
  server: FakeApiServer,
  frame: ApiSchemas['ChatServerFrame']
) {
  const [socket] = server.sockets;
  socket!.onFrame(JSON.stringify(frame));
}
