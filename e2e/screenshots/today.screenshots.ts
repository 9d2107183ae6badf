import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

test('today while growing', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.pressControl('Today', 'tab');
  await captureScreen(app, 'today');
  await app.pressControl('Grows', 'tab');
  await app.openGrow('Main tent');
  await app.pressControl(/^Top above the fourth node/);
  await captureScreen(app, 'today-how-to');
  await app.pressControl('Mark as done');
  await app.pressControl('Still wet');
  await captureScreen(app, 'today-still-wet');
  await app.pressControl('Close');
  await app.pressControl('Log feed for all 4');
  await captureScreen(app, 'today-logged');
});

test('today from harvest to finished', async ({ app }) => {
  await app.startWithSampleGrows();
  await app.openGrow('Cabinet');
  await app.runDevAction('+30 days');
  await app.runDevAction('+1 day');
  await captureScreen(app, 'today-harvest');
  await app.pressControl('I harvested');
  await app.fillField('Wet weight of pot A', '412');
  await captureScreen(app, 'weights-after-harvest');
  await app.pressControl('Save weights');
  await app.runDevAction('+7 days');
  await captureScreen(app, 'today-drying');
  await app.runDevAction('+7 days');
  await app.pressControl('It is in jars');
  await captureScreen(app, 'today-late-stage-change');
  await app.pressControl(/^As planned/);
  await app.pressControl('Later');
  await captureScreen(app, 'today-curing');
  await app.runDevAction('+30 days');
  await captureScreen(app, 'today-finished');
});

test('today during germination', async ({ app }) => {
  await app.startTrial();
  await app.createFirstGrow(
    'The long tent at the back of the cellar, beside the boiler and the winter tyres'
  );
  await app.getControl('Grow options').waitFor();
  await captureScreen(app, 'today-germination-long-name');
});
