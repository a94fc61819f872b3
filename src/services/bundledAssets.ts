import { Asset } from 'expo-asset';

/** Returns a file URI with the content of an asset from `require`. */
export async function getAssetFileUri(assetModule: number): Promise<string> {
  // In an Android release, fromModule marks an image as downloaded although its localUri is only
  // a drawable's name. A new Asset copies the drawable to the cache.
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return localUri ?? uri;
}
