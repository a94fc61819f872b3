import { createEntityAdapter, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { emptyApi } from '@/store/api/base';
import type { ErrorCode } from '@/store/api/errors';
import type { MediaKind, UploadState } from '@/store/api/generated';

/** A file that was just picked, recorded or drawn. */
export interface LocalMedia {
  kind: MediaKind;
  /** A file URI or a base64 data URI. */
  uri: string;
  contentType: string;
  width?: number;
  height?: number;
  durationS?: number;
  /** Peaks from 0 to 100. */
  waveform?: number[];
}

export type UploadFailureCode = ErrorCode | 'file_missing';

export interface Upload extends Omit<LocalMedia, 'uri'> {
  /** The media identifier. */
  id: string;
  /** The file's path in the file service. */
  path: string;
  bytes: number;
  /** `local` until the server has a row for the media. */
  state: Exclude<UploadState, 'failed'>;
  /** While this is set, the queue skips the upload. */
  failureCode: UploadFailureCode | null;
  /** Whether the upload is sent and kept although no draft uses it. */
  isRetained: boolean;
}

const uploadsAdapter = createEntityAdapter<Upload>();
const uploadSelectors = uploadsAdapter.getSelectors();
const { onFocus, onOnline } = emptyApi.internalActions;

/** Progress changes ten times a second, so it is not stored. */
export const uploadsPersistOptions = { blacklist: ['progressById'] };

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: uploadsAdapter.getInitialState({ progressById: {} as Record<string, number> }),
  reducers: {
    addUpload: uploadsAdapter.addOne,
    updateUpload: uploadsAdapter.updateOne,
    removeUploads: uploadsAdapter.removeMany,
    markUploadRegistered(state, { payload: id }: PayloadAction<string>) {
      const upload = state.entities[id];
      if (upload?.state === 'local') {
        upload.state = 'uploading';
      }
    },
    retryUpload(state, { payload: id }: PayloadAction<string>) {
      uploadsAdapter.updateOne(state, { id, changes: { failureCode: null } });
    },
    /** Queues finished uploads again. The server reports those that it still has as done. */
    restartUploads(state, { payload: ids }: PayloadAction<string[]>) {
      for (const upload of Object.values(state.entities)) {
        if (upload.state === 'done' && ids.includes(upload.id)) {
          upload.state = 'local';
        }
      }
    },
    setUploadProgress(state, { payload }: PayloadAction<{ id: string; progress: number }>) {
      state.progressById[payload.id] = payload.progress;
    },
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(onFocus, onOnline), (state) => {
      for (const upload of Object.values(state.entities)) {
        if (upload.failureCode === 'upload_interrupted') {
          upload.failureCode = null;
        }
      }
    });
  },
  selectors: {
    selectUpload: uploadSelectors.selectById,
    selectUploads: uploadSelectors.selectAll,
    selectUploadProgress: (state, id: string) => state.progressById[id] ?? 0,
  },
});

export const {
  addUpload,
  markUploadRegistered,
  removeUploads,
  restartUploads,
  retryUpload,
  setUploadProgress,
  updateUpload,
} = uploadsSlice.actions;
export const { selectUpload, selectUploadProgress, selectUploads } = uploadsSlice.selectors;
