import AsyncStorage from '@react-native-async-storage/async-storage';

// Android cannot read a row of more than 2 MiB, and a UTF-16 unit takes up to 3 bytes in a row.
export const CHUNK_LENGTH = 500_000;

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}#${index}`;
}

/** Only the last chunk is shorter than CHUNK_LENGTH. No chunk ends inside a surrogate pair. */
function splitIntoChunks(value: string): string[] {
  if (value.length < CHUNK_LENGTH) {
    return [value];
  }
  const endsInsidePair = (value.codePointAt(CHUNK_LENGTH - 1) ?? 0) > 0xffff;
  const endIndex = endsInsidePair ? CHUNK_LENGTH + 1 : CHUNK_LENGTH;
  return [value.slice(0, endIndex), ...splitIntoChunks(value.slice(endIndex))];
}

async function readChunks(key: string, index: number): Promise<string | null> {
  const chunk = await AsyncStorage.getItem(getChunkKey(key, index));
  if (chunk === null || chunk.length < CHUNK_LENGTH) {
    return chunk;
  }
  return chunk + ((await readChunks(key, index + 1)) ?? '');
}

/** A redux-persist storage that spreads a long value over several AsyncStorage rows. */
export const chunkedStorage = {
  getItem(key: string): Promise<string | null> {
    return readChunks(key, 0);
  },

  setItem(key: string, value: string): Promise<void> {
    return AsyncStorage.multiSet(
      splitIntoChunks(value).map((chunk, index) => [getChunkKey(key, index), chunk]),
    );
  },

  async removeItem(key: string): Promise<void> {
    const storedKeys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove([
      key,
      ...storedKeys.filter((storedKey) => storedKey.startsWith(`${key}#`)),
    ]);
  },
};
