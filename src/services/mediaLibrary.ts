import * as ImagePicker from 'expo-image-picker';

import type { LocalMedia } from '@/store/slices/uploads';

import type { PermissionService } from './permissions';
import { convertPhoto } from './photos';

export type LibraryMediaKind = 'photo' | 'video' | 'gif';

export interface PickedFile {
  media: LocalMedia;
  /** The size of a file that is uploaded unchanged, if the library reports it. */
  byteCount?: number;
}

export interface MediaLibraryService extends PermissionService {
  /** Opens the system picker. Resolves to null if the user cancels. */
  pickFile(kind: LibraryMediaKind): Promise<PickedFile | null>;
}

export const deviceMediaLibrary: MediaLibraryService = {
  getPermission: async () => (await ImagePicker.getMediaLibraryPermissionsAsync()).status,
  requestPermission: async () => (await ImagePicker.requestMediaLibraryPermissionsAsync()).status,

  async pickFile(kind) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: kind === 'video' ? 'videos' : 'images',
      // With these two options the picker copies the original file, so a GIF keeps its frames.
      quality: 1,
      preferredAssetRepresentationMode:
        ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
      shouldDownloadFromNetwork: true,
    });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    if (kind === 'photo') {
      return { media: await convertPhoto(asset.uri) };
    }
    return {
      byteCount: asset.fileSize,
      media: {
        kind,
        uri: asset.uri,
        contentType: asset.mimeType ?? 'application/octet-stream',
        width: asset.width,
        height: asset.height,
        durationS: asset.duration ? asset.duration / 1000 : undefined,
      },
    };
  },
};
