import { expect, test } from '../support/fixtures';
import { createGeotaggedJpeg, pickPhoto } from '../support/photoFiles';
import { captureScreen } from '../support/screenCapture';

test('journal and entry editor', async ({ app, page }) => {
  await app.startWithSampleGrows();
  await app.openGrow('Main tent');
  await app.getControl('Log').scrollIntoViewIfNeeded();
  await captureScreen(app, 'journal-latest-reading');
  await app.pressControl('Journal', 'tab');
  await captureScreen(app, 'journal');
  await app.getText('pH high').scrollIntoViewIfNeeded();
  await captureScreen(app, 'journal-amber');
  await app.pressControl(/pH high/);
  await app.getControl('Delete entry').scrollIntoViewIfNeeded();
  await captureScreen(app, 'journal-editor-edit');
  await app.pressControl('Close');
  await app.pressControl('Log');
  await app.fillField('pH', '15');
  await app.fillField('EC', '2,7');
  await captureScreen(app, 'journal-editor-invalid');
  await app.pressControl(/^When:/);
  await captureScreen(app, 'journal-editor-time');
  await app.pressControl('Done');
  await app.pressControl('Problem', 'radio');
  await pickPhoto(app, await createGeotaggedJpeg(page));
  await captureScreen(app, 'journal-editor-problem');
});

test('trends and gallery', async ({ app, page }) => {
  await app.startWithSampleGrows();
  await app.openGrow('Cabinet', 'Journal');
  await app.pressControl(/^Chart:/);
  await app.pressControl('Humidity', 'radio');
  await page
    .getByLabel(/^Chart of/)
    .first()
    .click();
  await captureScreen(app, 'journal-trend-humidity');
  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(app.getText('All sprouted')).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100] });
  await captureScreen(app, 'journal-last-page');
  await app.pressControl('Photos', 'tab');
  await captureScreen(app, 'photos');
  await app
    .getControl(/^Photo from/)
    .first()
    .click();
  await captureScreen(app, 'photos-viewer');
  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(60, 400, { steps: 10 });
  await page.mouse.up();
  await expect(app.getText(/^2 of/)).toBeVisible();
  await page.mouse.dblclick(195, 260, { delay: 40 });
  await captureScreen(app, 'photos-viewer-zoomed');
  await app.pressControl('Back');
  await app.pressControl('Compare');
  await app
    .getControl(/^Photo from/, 'checkbox')
    .first()
    .click();
  await captureScreen(app, 'photos-select');
  await app
    .getControl(/^Photo from/, 'checkbox')
    .nth(7)
    .click();
  await captureScreen(app, 'photos-compare');
});

test('cloud photo settings', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.runDevAction('Go offline');
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/^Photo storage/);
  await app.pressControl(/^Private cloud/, 'radio');
  await captureScreen(app, 'photos-upload-older');
  await app.pressControl('Upload');
  await captureScreen(app, 'photos-queue');
});

test('empty journal and gallery', async ({ app }) => {
  await app.startTrial();
  await app.createFirstGrow('Tent');
  await app.pressControl('Journal', 'tab');
  await captureScreen(app, 'journal-empty');
  await app.pressControl('Photos', 'tab');
  await captureScreen(app, 'photos-empty');
});
