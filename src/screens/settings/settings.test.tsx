import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { signOut } from '@/session/actions';
import { addDraft, createDraft, selectDrafts, updateDraft } from '@/store/slices/drafts';
import { OTHER_USER_ID, USER_ID } from '@test/factories/profile';
import { mockServer } from '@test/mockServer';
import { advanceTime, fillField, pressButton, renderScreen } from '@test/renderApp';
import { signIn } from '@test/signIn';

const ALL_CHANNELS = { sms: true, email: true };
const PREFERENCES = {
  received: ALL_CHANNELS,
  opened: ALL_CHANNELS,
  reply: ALL_CHANNELS,
  expiring: ALL_CHANNELS,
  refunded: ALL_CHANNELS,
};
const DELETABLE_STATUS = {
  blockers: [],
  balanceCents: 0,
  scheduledDropCount: 0,
  unredeemedGiftCount: 0,
};

function renderWithUnsyncedDraft(screenName = 'Settings') {
  mockServer.setUnreachable('PUT /drops/:id');
  const draft = createDraft();
  const actions = [addDraft(draft), updateDraft(draft.id, { amountCents: 2500 })];
  return renderScreen(screenName, undefined, { actions });
}

async function expectSignedOutAndCleared() {
  await screen.findByLabelText('Phone number');
  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => key.includes(USER_ID))).toEqual([]);
}

describe('sign-out', () => {
  test('warns of unsynced work', async () => {
    await renderWithUnsyncedDraft();
    await pressButton('Sign out');

    expect(screen.getByText('Some work is only on this phone')).toBeVisible();
  });

  test('clears the account from the phone, even offline', async () => {
    mockServer.setUnreachable('DELETE /auth/session');
    await renderWithUnsyncedDraft();
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    await expectSignedOutAndCleared();
  });

  test('everywhere keeps the user signed in if the request fails', async () => {
    mockServer.setUnreachable('DELETE /auth/sessions');
    await renderScreen('Settings');
    await pressButton('Sign out');
    await pressButton('Sign out everywhere');

    expect(await screen.findByRole('alert')).toHaveTextContent('No connection');
  });

  test('everywhere clears the phone if the revocation arrives before the response', async () => {
    const { getStore } = await renderWithUnsyncedDraft();
    mockServer.setResponse('DELETE /auth/sessions', () => {
      getStore().dispatch(signOut({ isForced: true }));
    });
    await pressButton('Sign out');
    await pressButton('Sign out everywhere');

    await expectSignedOutAndCleared();
  });

  test('is offered when the profile cannot load', async () => {
    mockServer.setError('GET /me', 403, 'account_suspended');
    await renderScreen('Home');
    await pressButton('Sign out');
    await pressButton('Sign out of this phone');

    await expectSignedOutAndCleared();
  });

  test.each([
    ['keeps drafts for the same account', USER_ID, 1],
    ['shows no draft to another account', OTHER_USER_ID, 0],
  ])('that is forced %s', async (_, nextUserId, expectedDraftCount) => {
    const { getStore } = await renderWithUnsyncedDraft();
    await screen.findByText('Your account');
    await act(() => getStore().dispatch(signOut({ isForced: true })));

    await signIn(nextUserId);
    await screen.findByText('Your account');

    expect(selectDrafts(getStore().getState())).toHaveLength(expectedDraftCount);
  });
});

describe('notifications', () => {
  async function pressReplySwitch() {
    mockServer.setResponse('GET /me/notifications', PREFERENCES);
    await renderScreen('Notifications');
    await fireEvent.press(await screen.findByRole('switch', { name: 'Text: Someone replies' }));
    await advanceTime(100);
  }

  test('a switch changes only its event and channel', async () => {
    await pressReplySwitch();

    expect(mockServer.listRequests('PUT /me/notifications')[0].body).toEqual({
      ...PREFERENCES,
      reply: { sms: false, email: true },
    });
  });

  test('a switch returns to its position if the change is not saved', async () => {
    mockServer.setUnreachable('PUT /me/notifications');
    await pressReplySwitch();

    expect(screen.getByRole('switch', { name: 'Text: Someone replies' })).toBeChecked();
  });
});

describe('account deletion', () => {
  test.each([
    [{ blockers: ['balance'], balanceCents: 1250 }, 'Withdraw your $12.50'],
    [{ blockers: ['balance'], balanceCents: -500 }, 'Add the $5.00 you owe'],
    [{ blockers: ['pending_transfer'] }, 'Let your transfer finish'],
    [{ blockers: ['scheduled_drop'], scheduledDropCount: 2 }, '2 scheduled Drops'],
  ])('is blocked by %j', async (fields, expectedStep) => {
    mockServer.setResponse('GET /me/deletion', { ...DELETABLE_STATUS, ...fields });
    await renderScreen('DeleteAccount');

    await screen.findByText(expectedStep);
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  test('clears the account from the phone', async () => {
    mockServer.setResponse('GET /me/deletion', DELETABLE_STATUS);
    mockServer.setResponse('DELETE /me');
    await renderWithUnsyncedDraft('DeleteAccount');
    await pressButton('Delete my account');
    await pressButton('Delete for good');

    await expectSignedOutAndCleared();
  });
});

test('the appearance also applies to system views', async () => {
  const { services } = await renderScreen('Settings');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Dark' }));

  expect(services.display.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('lists only the legal links that are configured', async () => {
  mockServer.setResponse('GET /config', { termsUrl: 'https://example.com/terms' });
  await renderScreen('Settings');

  await screen.findByRole('button', { name: /Terms/ });
  expect(screen.queryByText('Privacy Policy')).toBeNull();
});

test('asks before discarding an edited name', async () => {
  await renderScreen('Profile');
  await fillField('Your name', 'Samantha');
  await pressButton('Back');

  expect(screen.getByText('Discard the new name?')).toBeVisible();
});

test('unblocks a person', async () => {
  mockServer.setItems('GET /blocks', [
    { userId: OTHER_USER_ID, name: 'Lena Weber', createdAt: '2027-03-01T12:00:00Z' },
  ]);
  await renderScreen('BlockedPeople');
  await pressButton('Unblock Lena Weber');

  expect(mockServer.listRequests(`DELETE /blocks/${OTHER_USER_ID}`)).toHaveLength(1);
});
