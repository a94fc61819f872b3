import { act, screen } from '@testing-library/react-native';

import { signOut } from '@/session/actions';
import { buildProfile, OTHER_USER_ID } from '@test/factories/profile';
import { createServicesWithPin, enterPin, PIN } from '@test/lock';
import { mockServer } from '@test/mockServer';
import { advanceTime, fillField, pressButton, renderApp } from '@test/renderApp';
import { signIn } from '@test/signIn';

const DROP_ID = '3f2b8c1e-7a4d-4e0f-9b6a-1c2d3e4f5a6b';
const HOME_TITLE = 'Make someone’s day';
const INVITE_TITLE = 'A Drop from Lena';
const PHONE_INVITE = {
  role: null,
  senderName: 'Lena Weber',
  addressKind: 'phone',
  maskedAddress: '+1 ••• •••42',
};

async function renderAppWithLink(options = {}) {
  const result = await renderApp(options);
  await act(() => result.services.subscribeToLinks.openLink(`pinpost://d/${DROP_ID}`));
  return result;
}

function countDropRequests() {
  return mockServer.listRequests(`GET /drops/${DROP_ID}`).length;
}

beforeEach(() => mockServer.setResponse('GET /invites/:id', PHONE_INVITE));

test('names the masked address of a Drop sent elsewhere', async () => {
  await renderAppWithLink();

  expect(await screen.findByText('Sent to +1 ••• •••42')).toBeVisible();
});

test('explains a link to a cancelled Drop', async () => {
  mockServer.setError('GET /invites/:id', 404, 'not_found');
  await renderAppWithLink();

  expect(await screen.findByText('This Drop isn’t here')).toBeVisible();
});

test('loads the Drop only once the app is unlocked', async () => {
  mockServer.setResponse('GET /invites/:id', { ...PHONE_INVITE, role: 'recipient' });
  await renderAppWithLink({ services: await createServicesWithPin() });
  await screen.findByText('Welcome back, Sam');
  await advanceTime(1000);
  expect(countDropRequests()).toBe(0);

  await enterPin(PIN);
  await advanceTime(1000);

  expect(countDropRequests()).toBe(1);
});

test('keeps the link when the app restarts during sign-in', async () => {
  await renderAppWithLink({ isSignedIn: false });
  await screen.unmount();

  await renderApp({ isSignedIn: false });
  await signIn();

  expect(await screen.findByText(INVITE_TITLE)).toBeVisible();
});

test('keeps the link when the user signs out to use the invited number', async () => {
  await renderAppWithLink();
  await pressButton('Use that number');
  await pressButton('Sign out of this phone');
  await signIn(OTHER_USER_ID);

  expect(await screen.findByText(INVITE_TITLE)).toBeVisible();
});

test('does not open a used link for the next account', async () => {
  const { getStore } = await renderAppWithLink();
  await pressButton('Close');
  await act(() => getStore().dispatch(signOut({ isForced: false })));
  await signIn(OTHER_USER_ID);
  await advanceTime(1000);

  expect(await screen.findByText(HOME_TITLE)).toBeVisible();
  expect(mockServer.listRequests('GET /invites/:id')).toHaveLength(1);
});

describe('profile setup', () => {
  async function submitProfile(name: string, email: string) {
    await fillField('Your name', name);
    await fillField('Email (optional)', email);
    await pressButton('Continue');
  }

  beforeEach(() => {
    mockServer.setResponse('GET /me', buildProfile({ displayName: '' }));
    mockServer.setResponse('PATCH /me', buildProfile());
    mockServer.setResponse('POST /me/email/code');
  });

  test('names the invited e-mail address', async () => {
    mockServer.setResponse('GET /invites/:id', {
      ...PHONE_INVITE,
      addressKind: 'email',
      maskedAddress: 't•••@example.com',
    });
    await renderAppWithLink();

    expect(await screen.findByText(/Your Drop was sent to t•••@example.com/)).toBeVisible();
  });

  test('refuses a malformed e-mail address', async () => {
    await renderApp();
    await submitProfile('Maya', 'maya@');

    expect(await screen.findByText('That email address doesn’t look right.')).toBeVisible();
  });

  test('returns to the code entry without requesting a second code', async () => {
    await renderApp();
    await submitProfile('Maya', 'maya@example.com');
    await pressButton('Back');
    await pressButton('Continue');

    await screen.findByText('Check your inbox');
    expect(mockServer.listRequests('POST /me/email/code')).toHaveLength(1);
  });

  test('saves the name when the e-mail code is skipped', async () => {
    await renderApp();
    await submitProfile(' Maya ', 'maya@example.com');
    await pressButton('Skip for now');
    await advanceTime(100);

    expect(mockServer.listRequests('PATCH /me')[0].body).toEqual({ displayName: 'Maya' });
  });
});
