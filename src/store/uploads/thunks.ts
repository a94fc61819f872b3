import { randomUUID } from 'expo-crypto';

import type { Session } from '@/session/sessionStorage';
import { addUpload, type LocalMedia, removeUploads, updateUpload } from '@/store/slices/uploads';
import type { AppThunk } from '@/store/types';

import { selectUsedUploads } from './selectors';

function getAccountDirectory(session: Session | null): string {
  return `uploads/${session?.userId}`;
}

function getUploadDirectory(session: Session | null, mediaId: string): string {
  return `${getAccountDirectory(session)}/${mediaId}`;
}

/** iOS players choose a decoder by the file's extension. */
function getExtension({ uri, contentType }: LocalMedia): string | undefined {
  return uri.match(/\.(\w+)$/)?.[1] ?? contentType.split(/[/;]/)[1];
}

/**
 * Copies `media` out of the cache and resolves to its media identifier. Rejects if the copy fails.
 * The queue sends the file while a draft uses it or, with `isRetained`, until `releaseUpload`.
 */
export function enqueueUpload(
  media: LocalMedia,
  { isRetained = false } = {},
): AppThunk<Promise<string>> {
  return async (dispatch, _, { services, session }) => {
    const { uri, ...properties } = media;
    const id = randomUUID();
    const path = `${getUploadDirectory(session, id)}/${media.kind}.${getExtension(media)}`;
    const bytes = await services.files.importFile(uri, path);
    dispatch(
      addUpload({ ...properties, id, path, bytes, isRetained, state: 'local', failureCode: null }),
    );
    return id;
  };
}

/** Stops a retained upload and deletes its file from the phone. */
export function releaseUpload(mediaId: string): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(updateUpload({ id: mediaId, changes: { isRetained: false } }));
    return dispatch(deleteUnusedUploads([mediaId]));
  };
}

/** Deletes the uploads in `mediaIds` that are neither retained nor used by a draft. */
export function deleteUnusedUploads(mediaIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, session }) => {
    const usedIds = selectUsedUploads(getState()).map((upload) => upload.id);
    const unusedIds = mediaIds.filter((id) => !usedIds.includes(id));
    dispatch(removeUploads(unusedIds));
    for (const id of unusedIds) {
      await services.files.deleteDirectory(getUploadDirectory(session, id));
    }
  };
}

export function deleteAccountFiles(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services, session }) =>
    services.files.deleteDirectory(getAccountDirectory(session));
}
