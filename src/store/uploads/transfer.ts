import type { FetchBaseQueryError } from '@reduxjs/toolkit/query/react';

import type { FileUploadResponse } from '@/services/files';
import type { UploadStatus } from '@/store/api/generated';
import { getServerSource, mediaApi } from '@/store/api/media';
import { markUploadRegistered, setUploadProgress, type Upload } from '@/store/slices/uploads';
import type { AppThunk } from '@/store/types';

/** Returns the body of `response`, or throws it in the form of an RTK Query error. */
function parseResponse({ status, body }: FileUploadResponse): UploadStatus {
  const data = JSON.parse(body);
  if (status !== 200) {
    throw { status, data } satisfies FetchBaseQueryError;
  }
  return data;
}

/** Creates the media's row on the server if it is missing, and returns the stored offset. */
export function registerUpload(upload: Upload): AppThunk<Promise<UploadStatus>> {
  return async (dispatch) => {
    const { id, kind, contentType, bytes } = upload;
    const request = mediaApi.endpoints.createUpload.initiate(
      { uploadCreate: { id, kind, contentType, bytes } },
      { track: false },
    );
    const status = await dispatch(request).unwrap();
    dispatch(markUploadRegistered(id));
    return status;
  };
}

/** Sends the bytes from `offset` in one request, which iOS can finish in the background. */
export function sendRemainder(
  { id, path, bytes }: Upload,
  offset: number,
  signal: AbortSignal,
): AppThunk<Promise<void>> {
  return async (dispatch, _, dependencies) => {
    function reportProgress(sentByteCount: number): void {
      dispatch(setUploadProgress({ id, progress: (offset + sentByteCount) / bytes }));
    }

    reportProgress(0);
    const { uri, headers } = getServerSource(dependencies, id);
    const response = await dependencies.services.files.uploadFile(path, {
      url: uri,
      headers: {
        ...headers,
        'Content-Type': 'application/octet-stream',
        'Content-Range': `bytes ${offset}-${bytes - 1}/${bytes}`,
      },
      offset,
      onProgress: reportProgress,
      signal,
    });
    const status = parseResponse(response);
    if (status.uploadState !== 'done') {
      throw new Error(`mediaId=${id} stopped at offset=${status.offset} of bytes=${bytes}.`);
    }
  };
}
