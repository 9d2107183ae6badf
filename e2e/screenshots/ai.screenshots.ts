import {
  pickChartPdf,
  pickLeafPhoto,
  sendChatMessage,
  startChat,
  startDoctor,
  startRecipeImport,
} from '../support/aiSteps';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

test('AI consent', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.pressControl('Doctor', 'tab');
  await captureScreen(app, 'ai-consent');
  await app.getText('The provider handles').scrollIntoViewIfNeeded();
  await captureScreen(app, 'ai-consent-summary');
  await app.pressControl('Not now');
  await captureScreen(app, 'doctor-without-consent');
  await app.runDevAction('Plus');
  await captureScreen(app, 'doctor-upsell');
  await app.runDevAction('Expired');
  await captureScreen(app, 'doctor-read-only');
});

test('plant doctor', async ({ app, page }) => {
  await startDoctor(app);
  await captureScreen(app, 'doctor-empty');
  await app.pressControl('Check a leaf');
  await app.pressControl('Diagnose');
  await captureScreen(app, 'doctor-form-errors');
  await pickLeafPhoto(app);
  await app.pressControl('United Kingdom', 'radio');
  await app.pressControl('Cabinet', 'radio');
  await app.pressControl('Pot B', 'radio');
  await app.runDevAction('Go offline');
  await app.pressControl('Diagnose');
  await app.getText('Needs connection').waitFor();
  await captureScreen(app, 'doctor-offline');
  await app.runDevAction('Go online');
  await app.pressControl('Diagnose');
  await app.getText('Most likely').waitFor();
  await captureScreen(app, 'diagnosis');
  await app.pressControl('Back');

  for (const outcome of ['healthy', 'cannot_tell']) {
    const json = { outcome, summary: 'This is a sample result.', problems: [] };
    await page.route('**/ai/diagnose', route => route.fulfill({ json }), {
      times: 1,
    });
    await app.pressControl('Check a leaf');
    await pickLeafPhoto(app);
    await app.pressControl('Diagnose');
    await app.getControl('Delete diagnosis').waitFor();
    await captureScreen(app, `diagnosis-${outcome}`);
    await app.pressControl('Back');
  }
  await captureScreen(app, 'doctor-history');
  await app.pressControl('Check a leaf');
  await captureScreen(app, 'doctor-form');
});

test('plant doctor without a grow', async ({ app }) => {
  await app.startTrial();
  await app.pressControl('Doctor', 'tab');
  await app.pressControl('Allow and continue');
  await app.pressControl('Check a leaf');
  await captureScreen(app, 'doctor-without-grow');
  await app.pressControl('Close');
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^AI consent/);
  await captureScreen(app, 'ai-consent-granted');
});

test('grow chat', async ({ app }) => {
  await startChat(app);
  await captureScreen(app, 'chat-empty');
  await app.pressControl('How do I know when to water?');
  await app.getText('tell what helped').waitFor();
  await captureScreen(app, 'chat');
  await sendChatMessage(app, 'What about this? #refuse');
  await app.getText('The AI declined to answer').waitFor();
  await app.runDevAction('Go offline');
  await sendChatMessage(
    app,
    'The lower leaves of pot B are turning yellow. Is that normal?'
  );
  await captureScreen(app, 'chat-offline');
  await app.runDevAction('Plus');
  await captureScreen(app, 'chat-upsell');
  await app.runDevAction('Expired');
  await captureScreen(app, 'chat-expired');
});

test('recipe import', async ({ app }) => {
  await startRecipeImport(app);
  await captureScreen(app, 'import-photo');
  await pickChartPdf(app, 11);
  await app.pressControl('Read chart');
  await app.getText('more than 10 pages').waitFor();
  await captureScreen(app, 'import-pdf-error');
  await app.pressControl('Pasted text', 'radio');
  await app.fillField('Chart text', 'Week 1: Grow 5 ml/gal, Micro 2.5 ml/gal');
  await captureScreen(app, 'import-text');
  await app.pressControl('Read chart');
  await app.getControl('Review recipe', 'heading').waitFor();
  await captureScreen(app, 'import-review');
  await app
    .getControl(/^Show week/)
    .first()
    .click();
  await expect(app.getControl(/figures? to check/).first()).toBeInViewport();
  await captureScreen(app, 'import-review-flag');
});
