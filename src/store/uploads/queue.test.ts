import AsyncStorage from '@react-native-async-storage/async-storage';

import { signOut } from '@/session/actions';
import { emptyApi } from '@/store/api/base';
import { deleteDraft, saveDrafts } from '@/store/drafts/thunks';
import { addDraft, createDraft, selectDrafts, updateDraft } from '@/store/slices/drafts';
import { retryUpload, selectUpload, selectUploadProgress } from '@/store/slices/uploads';
import { createTestStore, flushTasks } from '@test/createTestStore';
import { buildDraftPage, LOCAL_PHOTO } from '@test/factories/draftContent';
import { FAKE_FILE_BYTES } from '@test/fakeFiles';
import { mockDraftRoutes } from '@test/mockDraftRoutes';
import { mockServer } from '@test/mockServer';

import { enqueueUpload, releaseUpload } from './thunks';

const { onOffline, onOnline } = emptyApi.internalActions;
const DONE_STATUS = { offset: FAKE_FILE_BYTES, uploadState: 'done' };

let store: Awaited<ReturnType<typeof createTestStore>>;

function addDraftWithMedia(mediaId: string) {
  const pages = [buildDraftPage({ type: 'photo', mediaId })];
  return store.dispatch(addDraft({ ...createDraft({ pages }), isEdited: true })).payload;
}

async function addPhotoDraft() {
  const mediaId = await store.dispatch(enqueueUpload(LOCAL_PHOTO));
  const draft = addDraftWithMedia(mediaId);
  await flushTasks();
  return { mediaId, draft };
}

function getUpload(mediaId: string) {
  return selectUpload(store.getState(), mediaId);
}

function getLastTransfer() {
  return store.services.files.uploadFile.mock.lastCall[1];
}

function countFiles() {
  return store.services.files.paths.size;
}

function stallTransfers() {
  mockServer.setResponse('PUT /media/:id', () => new Promise(() => {}));
}

async function restartApp() {
  await flushTasks();
  store.stopUploadQueue();
  store = await createTestStore(store.services);
  await flushTasks();
}

beforeEach(async () => {
  mockDraftRoutes();
  mockServer.setResponse('POST /media', { offset: 0, uploadState: 'uploading' });
  mockServer.setResponse('PUT /media/:id', DONE_STATUS);
  store = await createTestStore();
});

describe('transfers', () => {
  test('resume from the server’s offset after a restart', async () => {
    stallTransfers();
    const { mediaId } = await addPhotoDraft();
    mockServer.setResponse('POST /media', { offset: 400, uploadState: 'uploading' });
    mockServer.setResponse('PUT /media/:id', DONE_STATUS);

    await restartApp();
    expect(getLastTransfer()).toMatchObject({
      offset: 400,
      headers: { 'Content-Range': 'bytes 400-999/1000', Authorization: 'Bearer test-token' },
    });
    expect(getUpload(mediaId).state).toBe('done');
  });

  test('wait for a connection', async () => {
    store.dispatch(onOffline());
    const { mediaId } = await addPhotoDraft();
    expect(mockServer.listRequests('POST /media')).toEqual([]);

    store.dispatch(onOnline());
    await flushTasks();
    expect(getUpload(mediaId).state).toBe('done');
  });

  test('double the delay between attempts', async () => {
    mockServer.setUnreachable('PUT /media/:id');
    await addPhotoDraft();
    await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000);
    expect(mockServer.listRequests('PUT /media/:id')).toHaveLength(4);
  });

  test('fail after a minute without progress, until Retry', async () => {
    mockServer.setUnreachable('PUT /media/:id');
    const { mediaId } = await addPhotoDraft();
    await jest.advanceTimersByTimeAsync(62_000);
    expect(getUpload(mediaId).failureCode).toBe('upload_interrupted');

    mockServer.setResponse('PUT /media/:id', DONE_STATUS);
    store.dispatch(retryUpload(mediaId));
    await flushTasks();
    expect(getUpload(mediaId)).toMatchObject({ state: 'done', failureCode: null });
  });

  test('continue for as long as the offset advances', async () => {
    let offset = 0;
    mockServer.setResponse('POST /media', () => ({ offset: offset++, uploadState: 'uploading' }));
    mockServer.setError('PUT /media/:id', 409, 'upload_in_progress');
    const { mediaId } = await addPhotoDraft();
    await jest.advanceTimersByTimeAsync(300_000);
    expect(getUpload(mediaId)).toMatchObject({ state: 'uploading', failureCode: null });
  });

  test('stop at the server’s refusal, with its cause', async () => {
    mockServer.setError('PUT /media/:id', 422, 'media_unsupported');
    const { mediaId } = await addPhotoDraft();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(getUpload(mediaId).failureCode).toBe('media_unsupported');
    expect(mockServer.listRequests('PUT /media/:id')).toHaveLength(1);
  });

  test('report a missing file', async () => {
    stallTransfers();
    const { mediaId } = await addPhotoDraft();
    store.services.files.paths.clear();
    await restartApp();
    expect(getUpload(mediaId).failureCode).toBe('file_missing');
  });

  test('report progress without writing to storage', async () => {
    stallTransfers();
    const { mediaId } = await addPhotoDraft();
    jest.mocked(AsyncStorage.setItem).mockClear();

    getLastTransfer().onProgress(250);
    await flushTasks();
    expect(selectUploadProgress(store.getState(), mediaId)).toBe(0.25);
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });
});

describe('a draft’s media', () => {
  test('is left out of the PUT while the server has no row for it', async () => {
    mockServer.setError('POST /media', 413, 'media_too_large');
    await addPhotoDraft();
    await store.dispatch(saveDrafts());
    const [{ body }] = mockServer.listRequests('PUT /drops/:id');
    expect(body.pages[0].blocks[0]).not.toHaveProperty('mediaId');
  });

  test('is uploaded again if the server has deleted it', async () => {
    await addPhotoDraft();
    mockServer.setError('PUT /drops/:id', 404, 'not_found');
    await store.dispatch(saveDrafts());
    await flushTasks();
    expect(mockServer.listRequests('PUT /media/:id')).toHaveLength(2);
  });

  test('pauses when its page is removed, and finishes after Undo', async () => {
    stallTransfers();
    const { mediaId, draft } = await addPhotoDraft();
    store.dispatch(updateDraft(draft.id, { pages: [] }));
    await store.dispatch(saveDrafts());
    expect(getLastTransfer().signal.aborted).toBe(true);

    mockServer.setResponse('PUT /media/:id', DONE_STATUS);
    store.dispatch(updateDraft(draft.id, { pages: draft.pages }));
    await flushTasks();
    expect(getUpload(mediaId).state).toBe('done');
  });
});

describe('a file', () => {
  test('is deleted with the last draft that uses it', async () => {
    const { mediaId, draft } = await addPhotoDraft();
    const secondDraft = addDraftWithMedia(mediaId);

    await store.dispatch(deleteDraft(draft));
    expect(countFiles()).toBe(1);
    await store.dispatch(deleteDraft(secondDraft));
    expect(countFiles()).toBe(0);
  });

  test('is deleted at the next start if its block was removed', async () => {
    const { draft } = await addPhotoDraft();
    store.dispatch(updateDraft(draft.id, { pages: [] }));
    await restartApp();
    expect(countFiles()).toBe(0);
  });

  test('is kept without a draft until it is released', async () => {
    const mediaId = await store.dispatch(enqueueUpload(LOCAL_PHOTO, { isRetained: true }));
    await restartApp();
    expect(getUpload(mediaId).state).toBe('done');

    await store.dispatch(releaseUpload(mediaId));
    expect(countFiles()).toBe(0);
  });

  test('is deleted at sign-out, with the cached images', async () => {
    await addPhotoDraft();
    store.dispatch(signOut({ isForced: false }));
    await flushTasks();
    expect(countFiles()).toBe(0);
    expect(store.services.mediaSources.clearImageCache).toHaveBeenCalled();
  });

  test('survives a forced sign-out only if its draft is unsynced', async () => {
    await addPhotoDraft();
    await store.dispatch(saveDrafts());
    const { draft: unsyncedDraft } = await addPhotoDraft();

    store.dispatch(signOut({ isForced: true }));
    await restartApp();
    expect(selectDrafts(store.getState())).toEqual([unsyncedDraft]);
    expect(countFiles()).toBe(1);
  });
});
