import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

test('city search and forecast', async ({ app }) => {
  await app.startTrial();
  await app.pressControl('Create your first grow');
  await app.fillField('Name', 'Garden');
  await app.pressControl('Outdoor', 'radio');
  await app.pressControl('Create grow');
  await app.getControl('Add a city').scrollIntoViewIfNeeded();
  await captureScreen(app, 'weather-no-city');

  await app.pressControl('Add a city');
  await app.pressControl(/^City:/);
  await captureScreen(app, 'city-search-empty');
  await app.runDevAction('Go offline');
  await captureScreen(app, 'city-search-offline');
  await app.runDevAction('Go online');
  await app.fillField('Search cities', 'Ber');
  await app.getControl(/^Berlin/).waitFor();
  await captureScreen(app, 'city-search');
  await app.pressControl(/^Berlin/);
  await app.getText(/expect the first flowers/).scrollIntoViewIfNeeded();
  await captureScreen(app, 'flowering-proposal');

  await app.pressControl('Save changes');
  await app.getText('Weather data by Open-Meteo.com').scrollIntoViewIfNeeded();
  await captureScreen(app, 'weather');
});
