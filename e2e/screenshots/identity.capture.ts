import { expectText, tapButton, tapTab } from '../support/actions';
import { createSender } from '../support/api';
import { test } from '../support/fixtures';
import {
  addDocumentPhoto,
  decideIdentityCheck,
  fillIdentityForm,
  submitIdentityForm,
} from '../support/identity';
import { captureScreen } from '../support/screenshots';

test('identity check', async ({ openApp }) => {
  const user = await createSender({ kycStatus: 'none' });
  const page = await openApp(user);
  await tapTab(page, 'Wallet');
  await tapButton(page, /Verify your identity/);
  await captureScreen(page, 'identity/form');
  await tapButton(page, 'Send for review');
  await captureScreen(page, 'identity/form-invalid');
  await fillIdentityForm(page);
  await page.getByText('Change photo').scrollIntoViewIfNeeded();
  await captureScreen(page, 'identity/form-filled');
  await tapButton(page, 'Back');
  await captureScreen(page, 'identity/discard-sheet');
  await tapButton(page, 'Keep editing');

  await submitIdentityForm(page);
  await captureScreen(page, 'identity/pending');
  await decideIdentityCheck(user, 'Your ID has expired. Please send a current one.');
  await expectText(page, 'We couldn’t verify you');
  await captureScreen(page, 'identity/rejected');

  await addDocumentPhoto(page);
  await submitIdentityForm(page);
  await decideIdentityCheck(user);
  await expectText(page, 'You’re verified');
  await captureScreen(page, 'identity/verified');
});
