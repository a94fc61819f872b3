import { expectText, fillField, tapButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('welcome', async ({ openApp }) => {
  const page = await openApp(null);
  await expectText(page, 'Text me a code');
  await captureScreen(page, 'sign-in/welcome');

  await tapButton(page, /Country/);
  await captureScreen(page, 'sign-in/countries');
  await tapButton(page, 'Close');

  await page.context().setOffline(true);
  await fillField(page, 'Phone number', '(202) 555-0150');
  await tapButton(page, 'Text me a code');
  await captureScreen(page, 'sign-in/welcome-offline');
});

test('code entry', async ({ openApp }) => {
  const page = await openApp(null);
  await fillField(page, 'Phone number', '(202) 555-0151');
  await tapButton(page, 'Text me a code');
  await fillField(page, '6-digit code', '012');
  await captureScreen(page, 'sign-in/code');

  for (let failureCount = 0; failureCount < 4; failureCount++) {
    await fillField(page, '6-digit code', '000000');
    await expect(page.getByRole('textbox', { name: '6-digit code' })).toHaveValue('');
  }
  await captureScreen(page, 'sign-in/code-incorrect');

  await fillField(page, '6-digit code', '000000');
  await expectText(page, 'Too many tries');
  await captureScreen(page, 'sign-in/code-locked');
});
