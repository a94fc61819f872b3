import AsyncStorage from '@react-native-async-storage/async-storage';

import { CHUNK_LENGTH, chunkedStorage } from './chunkedStorage';

const ANDROID_ROW_LIMIT_BYTES = 2 * 2 ** 20;

async function listRows() {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return entries.map(([, value]) => value);
}

test.each([1, CHUNK_LENGTH, 2 * CHUNK_LENGTH + 1])(
  'reads back a value of length %d',
  async (length) => {
    await chunkedStorage.setItem('drafts', 'a'.repeat(length));

    expect(await chunkedStorage.getItem('drafts')).toHaveLength(length);
  },
);

test('keeps each row within Android’s limit', async () => {
  await chunkedStorage.setItem('drafts', '祝'.repeat(1_200_000));

  const rowSizes = (await listRows()).map((row) => Buffer.byteLength(row));
  expect(Math.max(...rowSizes)).toBeLessThan(ANDROID_ROW_LIMIT_BYTES);
});

test('keeps an emoji at a chunk boundary in one row', async () => {
  await chunkedStorage.setItem('drafts', `${'a'.repeat(CHUNK_LENGTH - 1)}🎁b`);

  expect((await listRows()).map((row) => row.slice(-2))).toEqual(['🎁', 'b']);
});

test('a short value replaces a long one', async () => {
  await chunkedStorage.setItem('drafts', 'a'.repeat(CHUNK_LENGTH + 1));
  await chunkedStorage.setItem('drafts', 'short');

  expect(await chunkedStorage.getItem('drafts')).toBe('short');
});

test('removes every chunk', async () => {
  await chunkedStorage.setItem('drafts', 'a'.repeat(CHUNK_LENGTH + 1));
  await chunkedStorage.removeItem('drafts');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
