import { API_PORT } from './support/environment';
import { expect, test } from './support/fixtures';

test('a new user’s first card survives a restart without the server', async ({
  app,
  page,
}) => {
  await app.startTrial();
  await app.pressControl('Create your first grow');
  await app.fillField('Name', 'First tent');
  await app.pressControl('Recipe: Water only');
  await app.fillField('Search brands and programs', 'canna terra');
  await app.pressControl(/CANNA/, 'radio');
  await app.pressControl('Vegetative', 'radio');
  await app.pressControl('Create grow');
  await expect(app.getText('Feed 3 pots')).toBeVisible();

  await page.route(`http://localhost:${API_PORT}/**`, route =>
    route.abort('connectionrefused')
  );
  await page.reload();
  await app.pressControl('Today', 'tab');

  await expect(app.getText('Feed 3 pots')).toBeVisible();
  await expect(app.getText('2.2 L each')).toBeVisible();
});
