import { expect, test } from './support/fixtures';

test('the server verifies the proof of a new trial', async ({ app }) => {
  await app.signIn();
  const verification = app.page.waitForResponse(
    response =>
      response.url().endsWith('/billing/purchases') &&
      response.request().method() === 'POST'
  );

  await app.pressControl('Start 7-day free trial');

  expect(await (await verification).json()).toMatchObject({
    tier: 'premium',
    period: 'yearly',
    status: 'trial',
  });
});
