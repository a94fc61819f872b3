import { USER_ID } from './factories/profile';
import { mockServer } from './mockServer';
import { fillField, pressButton } from './renderApp';

/** Completes the Welcome and code screens as `userId`. */
export async function signIn(userId = USER_ID) {
  mockServer.setResponse('POST /auth/code');
  mockServer.setResponse('POST /auth/verify', { token: `token-${userId}`, userId });
  await fillField('Phone number', '(202) 555-0142');
  await pressButton('Text me a code');
  await fillField('6-digit code', '012345');
}
