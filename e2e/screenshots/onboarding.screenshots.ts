import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenCapture';

test('age gate and sign-in', async ({ app }) => {
  await app.openApp();
  await expect(app.getControl('I am under 18')).toBeVisible();
  await captureScreen(app, 'onboarding-age-gate');
  await app.pressControl('I am under 18');
  await captureScreen(app, 'onboarding-age-block');
  await app.pressControl('I tapped this by mistake');
  await app.pressControl('I am 18 or older');
  await captureScreen(app, 'onboarding-email');

  await app.runDevAction('Go offline');
  await app.fillField('Email', 'grower@example.com');
  await app.pressControl('Send code');
  await captureScreen(app, 'onboarding-email-offline');
  await app.runDevAction('Go online');

  const code = await app.requestSignInCode();
  await app.fillField('6-digit code', code === '000000' ? '111111' : '000000');
  await expect(app.getText('That code is wrong')).toBeVisible();
  await captureScreen(app, 'onboarding-code-wrong');
  await app.fillField('6-digit code', code);
  await expect(app.getControl('Start 7-day free trial')).toBeVisible();
  await captureScreen(app, 'onboarding-paywall');
});
