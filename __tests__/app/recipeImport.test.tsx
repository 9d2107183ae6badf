import { screen, waitFor } from '@testing-library/react-native';
import { listRecipes } from '@/database/recipes/recipe.repository';
import { createAiDevice, type AiDevice } from '../support/aiDevice';
import { openRecipeImport } from '../support/aiScreens';
import { buildErrorResponse } from '../support/fakeApiServer';
import { fillField, pressControl, renderApp } from '../support/renderApp';

const ROUTE = 'POST /ai/import-recipe';

let device: AiDevice;

beforeEach(async () => {
  device = await createAiDevice();
  await renderApp(device);
  await openRecipeImport();
});

async function submitText(text: string) {
  await pressControl('Pasted text', 'radio');
  await fillField('Chart text', text);
  await pressControl('Read chart');
}

async function submitPdf(byteCount = 100) {
  device.adapters.documentPicker.selection = {
    name: 'private.pdf',
    bytes: new Uint8Array(byteCount),
  };
  await pressControl('PDF', 'radio');
  await pressControl('Choose a PDF');
  await screen.findByText('private.pdf');
  await pressControl('Read chart');
}

it('saves the recipe only when the review is confirmed', async () => {
  await submitText('Week 1: Grow 20 ml/10 L');
  await screen.findByRole('heading', { name: 'Review recipe' });
  expect(listRecipes(device.scope.database)).toEqual([]);

  await pressControl('Save recipe');

  await waitFor(() =>
    expect(listRecipes(device.scope.database)).toMatchObject([
      {
        source: 'ai_import',
        program: 'Soil chart',
        weeks: [{ doses: [{ product: 'Grow', mlPerL: 2 }] }],
      },
    ])
  );
});

it('refuses text of more than 20,000 characters', async () => {
  await submitText('a'.repeat(20_001));
  expect(
    await screen.findByText('Use at most 20,000 characters')
  ).toBeOnTheScreen();
});

it('refuses a PDF of more than 10 MB without uploading it', async () => {
  await submitPdf(10 * 1024 * 1024 + 1);
  expect(
    await screen.findByText('This file is larger than 10 MB')
  ).toBeOnTheScreen();
  expect(device.server.listRequests(ROUTE)).toEqual([]);
});

it('uploads a PDF without its own name', async () => {
  await submitPdf();
  await screen.findByRole('heading', { name: 'Review recipe' });
  expect(device.server.uploadedFiles).toMatchObject([
    { name: 'chart.pdf', type: 'application/pdf' },
  ]);
});

it('deletes the copy of the PDF when the screen closes', async () => {
  await submitPdf();
  await screen.findByRole('heading', { name: 'Review recipe' });
  await waitFor(() =>
    expect(device.adapters.fileStorage.listUris()).toEqual([])
  );
});

it.each([
  ['encrypted_pdf', 'This PDF is locked with a password'],
  ['corrupt_file', 'This file is damaged'],
  ['no_chart_found', 'No feeding chart found'],
  ['ai_quota_exceeded', 'Daily AI limit reached'],
  ['model_not_configured', 'AI is not set up yet'],
  ['invalid_model_output', 'The answer could not be read'],
] as const)('names the cause of %s', async (code, title) => {
  device.server.setRoute(ROUTE, () => buildErrorResponse(422, code));
  await submitPdf();
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it('clears the failure when the source changes', async () => {
  await submitPdf(0);
  await screen.findByText('This file is damaged');
  await pressControl('Photo', 'radio');
  await waitFor(() =>
    expect(screen.queryByText('This file is damaged')).toBeNull()
  );
});
