import { screen } from '@testing-library/react-native';

import { buildProfile, USER_ID } from '@test/factories/profile';
import { mockServer } from '@test/mockServer';
import { advanceTime, fillField, pressButton, renderApp } from '@test/renderApp';

async function requestCode(phoneText = '(202) 555-0142') {
  await fillField('Phone number', phoneText);
  await pressButton('Text me a code');
}

beforeEach(async () => {
  mockServer.setResponse('POST /auth/code');
  mockServer.setResponse('POST /auth/verify', { token: 'new-token', userId: USER_ID });
  await renderApp({ isSignedIn: false });
});

test('reads a national number in the selected country', async () => {
  await pressButton(/Country/);
  await fillField('Country or dialling code', 'united king');
  await pressButton(/United Kingdom/);
  await requestCode('07700 900123');

  await screen.findByText('Check your texts');
  expect(mockServer.listRequests('POST /auth/code')[0].body).toEqual({ phone: '+447700900123' });
});

test('refuses an incomplete number without a request', async () => {
  await requestCode('555');

  expect(await screen.findByRole('alert')).toHaveTextContent('Check the number and the country.');
  expect(mockServer.listRequests('POST /auth/code')).toEqual([]);
});

test('shows "No connection" with Retry when the server is unreachable', async () => {
  mockServer.setUnreachable('POST /auth/code');
  await requestCode();

  expect(await screen.findByText('No connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('submits a code with its leading zero', async () => {
  await requestCode();
  await fillField('6-digit code', '012345');

  await screen.findByText('Make someone’s day');
  expect(mockServer.listRequests('POST /auth/verify')[0].body.code).toBe('012345');
});

test('leads a user without a name to profile setup', async () => {
  mockServer.setResponse('GET /me', buildProfile({ displayName: '' }));
  await requestCode();
  await fillField('6-digit code', '012345');

  expect(await screen.findByLabelText('Your name')).toBeVisible();
});

test('shows "Code incorrect" for a wrong code', async () => {
  mockServer.setError('POST /auth/verify', 422, 'code_incorrect');
  await requestCode();
  await fillField('6-digit code', '000000');

  expect(await screen.findByText('Code incorrect')).toBeVisible();
});

test('counts the lockout down', async () => {
  mockServer.setError('POST /auth/verify', 429, 'code_locked', { retryAfterSeconds: 600 });
  await requestCode();
  await fillField('6-digit code', '000000');
  await screen.findByText(/10:00/);

  await advanceTime(5000);

  expect(screen.getByText(/9:55/)).toBeVisible();
});
