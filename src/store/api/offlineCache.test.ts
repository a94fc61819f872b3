import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestStore, flushTasks } from '@test/createTestStore';
import { buildReceivedDrop, DROP_ID } from '@test/factories/drops';
import { USER_ID } from '@test/factories/profile';
import { mockServer } from '@test/mockServer';

import { dropsApi } from './drops';

const MAX_ANDROID_ROW_BYTES = 2 ** 21;

const { getDrop, listDropPages } = dropsApi.endpoints;

/** Loads 30 cards of 120 kB each, with the ids "0" to "29". */
async function loadLargeCards() {
  const pages = [{ id: 'page-1', blocks: [{ type: 'text', text: '祝'.repeat(40_000) }] }];
  mockServer.setResponse('GET /drops/:id', buildReceivedDrop({ pages }));
  const { dispatch } = await createTestStore();
  for (let index = 0; index < 30; index++) {
    await dispatch(getDrop.initiate({ dropId: String(index) }));
    await flushTasks();
  }
}

test('a card that no screen shows survives an invalidation and a restart', async () => {
  mockServer.setResponse('GET /drops/:id', buildReceivedDrop());
  const { dispatch } = await createTestStore();
  await dispatch(getDrop.initiate({ dropId: DROP_ID }, { subscribe: false }));

  dispatch(dropsApi.util.invalidateTags(['drops']));
  await flushTasks();

  const { getState } = await createTestStore();
  expect(getDrop.select({ dropId: DROP_ID })(getState()).data).toEqual(buildReceivedDrop());
});

test('the stored cache fits a row that Android can read', async () => {
  await loadLargeCards();

  const row = await AsyncStorage.getItem(`persist:${USER_ID}:api`);

  expect(Buffer.byteLength(row)).toBeLessThan(MAX_ANDROID_ROW_BYTES);
});

test('a full cache keeps the most recently loaded card', async () => {
  await loadLargeCards();

  const { getState } = await createTestStore();

  expect(getDrop.select({ dropId: '29' })(getState()).data).toBeDefined();
});

test('a long list keeps its first pages and can load the rest', async () => {
  mockServer.setResponse('GET /drops', { items: [], nextCursor: 'next' });
  const query = { role: 'sender' };
  const { dispatch } = await createTestStore();
  for (let index = 0; index < 5; index++) {
    await dispatch(listDropPages.initiate(query, { direction: 'forward' }));
  }
  await flushTasks();

  const { getState } = await createTestStore();

  expect(listDropPages.select(query)(getState())).toMatchObject({
    data: { pageParams: ['', 'next', 'next'] },
    hasNextPage: true,
  });
});
