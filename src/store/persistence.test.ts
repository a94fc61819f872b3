import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestStore } from '@test/createTestStore';
import { DROP_ID } from '@test/factories/drops';
import { USER_ID } from '@test/factories/profile';
// Never edit this fixture: phones hold data in its format. Add a migration instead.
import persistedStateV1 from '@test/fixtures/persistedStateV1.json';

import { dropsApi } from './api/drops';
import { selectSyncRecord } from './drafts/selectors';
import { selectEditedDrafts } from './slices/drafts';
import { selectAppearance } from './slices/preferences';
import { selectPendingReplies, selectUnsentText } from './slices/replies';
import { selectUnfinishedUploads } from './uploads/selectors';

const MEDIA_ID = '6579e87b-06cf-445d-a791-b2409094368c';

/** redux-persist stores a slice as a JSON object whose values are JSON strings. */
function serializeSlice(slice) {
  const entries = Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(entries));
}

async function restoreState() {
  for (const [key, slice] of Object.entries(persistedStateV1)) {
    await AsyncStorage.setItem(key, serializeSlice(slice));
  }
  return (await createTestStore()).getState();
}

describe('state stored by version 1', () => {
  test('restores a draft', async () => {
    expect(selectEditedDrafts(await restoreState())).toMatchObject([
      {
        recipient: { name: 'Maya Rossi', phone: '+12025550142' },
        place: { name: 'Da Michele' },
        amountCents: 2500,
        pages: [
          {
            blocks: [
              { type: 'text', text: 'Happy birthday!', textStyle: 'headline' },
              { type: 'photo', mediaId: MEDIA_ID },
            ],
          },
        ],
      },
    ]);
  });

  test('restores the server revision of a draft', async () => {
    const state = await restoreState();
    const [draft] = selectEditedDrafts(state);

    expect(selectSyncRecord(state, draft.id).revision).toBe(1);
  });

  test('restores an unfinished upload', async () => {
    expect(selectUnfinishedUploads(await restoreState())).toMatchObject([
      {
        id: MEDIA_ID,
        path: `uploads/${USER_ID}/${MEDIA_ID}/photo.jpg`,
        contentType: 'image/jpeg',
        bytes: 1000,
      },
    ]);
  });

  test('restores a pending reply', async () => {
    expect(selectPendingReplies(await restoreState())).toMatchObject([
      { dropId: DROP_ID, kind: 'text', text: 'Thank you!' },
    ]);
  });

  test('restores the unsent text of a thread', async () => {
    expect(selectUnsentText(await restoreState(), DROP_ID)).toBe('See you');
  });

  test('restores the preferences', async () => {
    expect(selectAppearance(await restoreState())).toBe('dark');
  });

  test('restores a cached card with its redeem code', async () => {
    const { data: drop } = dropsApi.endpoints.getDrop.select({ dropId: DROP_ID })(
      await restoreState(),
    );

    expect(drop).toMatchObject({
      amountCents: 4500,
      redeemCode: 'R4HD9WPC',
      pages: [{ blocks: [{ text: 'Happy birthday!' }] }],
    });
  });
});
