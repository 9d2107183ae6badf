import {
  openChat,
  pickChartPdf,
  pickLeafPhoto,
  sendChatMessage,
  startChat,
  startDoctor,
  startRecipeImport,
} from './support/aiSteps';
import { expect, test } from './support/fixtures';

const COMPLETE_REPLY = /in the vegetative stage[^]*tell what helped/;

test('the doctor diagnoses a photo and saves it to the journal', async ({
  app,
}) => {
  await startDoctor(app);
  await app.pressControl('Check a leaf');
  await pickLeafPhoto(app);
  await app.pressControl('United Kingdom', 'radio');
  await app.pressControl('Cabinet', 'radio');
  await app.pressControl('Pot B', 'radio');

  await app.pressControl('Diagnose');

  await expect(app.getControl('Spider mites', 'heading')).toBeVisible();
  await expect(app.getText('never put soap on the flowers')).toBeVisible();
  await app.pressControl('Save to Pot B’s journal');
  await app.pressControl('Open the journal');
  await expect(app.getText('Plant doctor: Spider mites')).toBeVisible();
});

test('the chat streams a reply over a WebSocket whose URL has no token', async ({
  app,
  page,
}) => {
  await startChat(app);
  const socket = page.waitForEvent('websocket', candidate =>
    candidate.url().includes('/ai/')
  );

  await sendChatMessage(app, 'When do I water?');

  await expect(app.getText(COMPLETE_REPLY)).toBeVisible();
  expect((await socket).url()).toMatch(/:\d+\/ai\/chat\/stream$/);
});

test('queued messages survive a restart and are answered in order', async ({
  app,
  page,
}) => {
  const postedMessages: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/ai/chat'))
      postedMessages.push(request.postDataJSON().message);
  });
  await startChat(app);
  await app.runDevAction('Go offline');
  await sendChatMessage(app, 'first');
  await sendChatMessage(app, 'second');
  await expect(page.getByText('Waiting to be sent')).toHaveCount(2);

  await app.restartApp();
  await openChat(app);
  await app.runDevAction('Go online');

  await expect(page.getByText(COMPLETE_REPLY)).toHaveCount(2);
  expect(postedMessages).toEqual(['first', 'second']);
});

test('pasted text becomes a recipe once its marked figures are checked', async ({
  app,
}) => {
  await startRecipeImport(app);
  await app.pressControl('Pasted text', 'radio');
  await app.fillField('Chart text', 'Week 1: Grow 5 ml/gal');

  await app.pressControl('Read chart');

  await expect(
    app.getText('Check 2 marked figures before you save')
  ).toBeVisible();
  await app.pressControl('Leave it empty');
  await app.pressControl('It is correct');
  await app.pressControl('Save recipe');
  await expect(app.getControl('Review recipe', 'heading')).toBeHidden();
  await expect(app.getText('Sample chart')).toBeVisible();
});

test('a tap on a marked week reveals its figure, also when it is collapsed', async ({
  app,
}) => {
  await startRecipeImport(app);
  await app.pressControl('Pasted text', 'radio');
  await app.fillField('Chart text', 'Week 1: Grow 5 ml/gal');
  await app.pressControl('Read chart');
  await app.pressControl(/^Week 1 1 figure to check/);
  await app.getText('AI can misread a chart').scrollIntoViewIfNeeded();

  await app.pressControl('Show week: Flowering, week 1');

  await expect(app.getControl('Leave it empty')).toBeInViewport();
});

test('a photo of a chart opens in the recipe editor', async ({ app }) => {
  await startRecipeImport(app);
  await pickLeafPhoto(app, 'Add a photo of the chart');
  await app.pressControl('Read chart');
  await expect(app.getControl('Review recipe', 'heading')).toBeVisible();
});

test('a PDF of 11 pages is refused with its cause', async ({ app }) => {
  await startRecipeImport(app);
  await pickChartPdf(app, 11);
  await app.pressControl('Read chart');
  await expect(app.getText('This PDF has more than 10 pages')).toBeVisible();
});
