import { getAssetFileUri } from './bundledAssets';

// An image in an Android release, where `fromModule` resolves to the name of a drawable.
jest.mock('expo-asset', () => ({
  Asset: class {
    static fromModule() {
      return new this({ name: 'star', type: 'gif', uri: 'gifs_star', localUri: 'gifs_star' });
    }

    constructor(fields) {
      Object.assign(this, fields);
    }

    async downloadAsync() {
      this.localUri ??= `file:///cache/${this.uri}.${this.type}`;
      return this;
    }
  },
}));

test('copies an Android drawable to a file', async () => {
  expect(await getAssetFileUri(1)).toBe('file:///cache/gifs_star.gif');
});
