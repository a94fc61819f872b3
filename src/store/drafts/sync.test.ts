import { emptyApi } from '@/store/api/base';
import {
  addDraft,
  createDraft,
  selectDraft,
  selectDrafts,
  updateDraft,
} from '@/store/slices/drafts';
import { createTestStore, flushTasks } from '@test/createTestStore';
import { buildDraftContent } from '@test/factories/draftContent';
import { buildSentDrop } from '@test/factories/drops';
import { mockDraftRoutes } from '@test/mockDraftRoutes';
import { mockServer } from '@test/mockServer';

import { selectHasUnsyncedWork } from './selectors';
import { deleteDraft, DraftChangedError, saveDrafts, sendDraft, syncDrafts } from './thunks';

const { onFocusLost, onOffline, onOnline } = emptyApi.internalActions;

let server: ReturnType<typeof mockDraftRoutes>;
let store: Awaited<ReturnType<typeof createTestStore>>;
let draftId: string;

function getDraft() {
  return selectDraft(store.getState(), draftId);
}

function setAmount(amountCents: number) {
  store.dispatch(updateDraft(draftId, { amountCents }));
}

function listLocalAmounts() {
  return selectDrafts(store.getState()).map((draft) => draft.amountCents);
}

function listServerAmounts(status: 'draft' | 'sent' = 'draft') {
  return server.listDrops(status).map((drop) => drop.amountCents);
}

async function restartApp() {
  await flushTasks();
  store = await createTestStore();
}

// Each test starts with one synced draft of 25.00.
beforeEach(async () => {
  server = mockDraftRoutes();
  store = await createTestStore();
  draftId = store.dispatch(addDraft(createDraft())).payload.id;
  store.dispatch(updateDraft(draftId, buildDraftContent()));
  await store.dispatch(saveDrafts());
});

describe('saving', () => {
  test('makes no request for an unchanged draft', async () => {
    await store.dispatch(saveDrafts());
    expect(mockServer.listRequests('PUT /drops/:id')).toHaveLength(1);
  });

  test('saves when the app goes to the background', async () => {
    setAmount(3000);
    store.dispatch(onFocusLost());
    await flushTasks();
    expect(listServerAmounts()).toEqual([3000]);
  });

  test('saves an offline edit on reconnect', async () => {
    store.dispatch(onOffline());
    setAmount(3000);
    await store.dispatch(saveDrafts());
    expect(selectHasUnsyncedWork(store.getState())).toBe(true);

    store.dispatch(onOnline());
    await flushTasks();
    expect(listServerAmounts()).toEqual([3000]);
    expect(selectHasUnsyncedWork(store.getState())).toBe(false);
  });

  test('a lost response causes no conflict, even after a restart', async () => {
    server.loseNextResponse('PUT /drops/:id');
    setAmount(3000);
    await store.dispatch(saveDrafts());
    setAmount(3500);
    await restartApp();

    await store.dispatch(syncDrafts());
    expect(listServerAmounts()).toEqual([3500]);
  });

  test('a rejected draft does not block the others', async () => {
    const { id } = store.dispatch(addDraft(createDraft())).payload;
    await flushTasks();
    setAmount(3000);
    await flushTasks();
    store.dispatch(updateDraft(id, { amountCents: 1 }));
    mockServer.setError(`PUT /drops/${id}`, 422, 'invalid_request');

    await store.dispatch(saveDrafts());
    expect(listServerAmounts()).toEqual([3000]);
  });

  test('an unedited draft is neither saved nor kept', async () => {
    store.dispatch(addDraft(createDraft({ amountCents: 5000 })));
    await store.dispatch(saveDrafts());
    await restartApp();
    expect(listServerAmounts()).toEqual([2500]);
    expect(listLocalAmounts()).toEqual([2500]);
  });

  test('an offline deletion reaches the server after a restart', async () => {
    store.dispatch(onOffline());
    await store.dispatch(deleteDraft(getDraft()));
    await restartApp();

    await store.dispatch(syncDrafts());
    expect(listServerAmounts()).toEqual([]);
    expect(listLocalAmounts()).toEqual([]);
  });
});

describe('another device', () => {
  test('its edit replaces an unchanged draft', async () => {
    server.editElsewhere(draftId, { amountCents: 4000 });
    await store.dispatch(syncDrafts());
    expect(listLocalAmounts()).toEqual([4000]);
    expect(selectHasUnsyncedWork(store.getState())).toBe(false);
  });

  test('its drafts are loaded from every page of the list', async () => {
    const drop = buildSentDrop({ status: 'draft', amountCents: 4000 });
    mockServer.setResponse(`GET /drops/${drop.id}`, drop);
    mockServer.setResponse('GET /drops', ({ params }) =>
      params.has('cursor')
        ? { items: [drop], nextCursor: null }
        : { items: server.listDrops('draft'), nextCursor: 'next' },
    );
    await store.dispatch(syncDrafts());
    expect(listLocalAmounts()).toEqual([2500, 4000]);
  });

  test.each(['sendElsewhere', 'deleteElsewhere'])('%s removes an unchanged draft', async (name) => {
    server[name](draftId);
    await store.dispatch(syncDrafts());
    expect(listLocalAmounts()).toEqual([]);
  });

  test('both versions survive a conflict, and the open draft keeps its content', async () => {
    server.editElsewhere(draftId, { amountCents: 4000 });
    setAmount(3000);
    await store.dispatch(syncDrafts());

    expect(getDraft()).toMatchObject({ amountCents: 3000, copyReason: 'edited_elsewhere' });
    expect(listLocalAmounts()).toEqual([3000, 4000]);
    expect(listServerAmounts()).toEqual([4000, 3000]);
  });

  test('an edit made during a download is not overwritten', async () => {
    server.editElsewhere(draftId, { amountCents: 4000 });
    mockServer.setResponse('GET /drops/:id', () => {
      setAmount(3000);
      return server.listDrops('draft')[0];
    });
    await store.dispatch(syncDrafts());
    expect(getDraft().amountCents).toBe(3000);
  });

  test('an edit survives its deletion of the draft', async () => {
    server.deleteElsewhere(draftId);
    setAmount(3000);
    await store.dispatch(syncDrafts());
    expect(listServerAmounts()).toEqual([3000]);
  });
});

describe('sending', () => {
  test('saves the latest edit first', async () => {
    setAmount(3000);
    await store.dispatch(sendDraft(getDraft()));
    expect(listServerAmounts('sent')).toEqual([3000]);
    expect(listLocalAmounts()).toEqual([]);
  });

  test('shows another device’s edit instead of sending it', async () => {
    server.editElsewhere(draftId, { amountCents: 4000 });
    await expect(store.dispatch(sendDraft(getDraft()))).rejects.toMatchObject({ status: 409 });
    expect(listServerAmounts('sent')).toEqual([]);
    expect(listLocalAmounts()).toEqual([4000]);
  });

  test('rejects if a sync replaces the draft after the tap', async () => {
    server.editElsewhere(draftId, { amountCents: 4000 });
    void store.dispatch(syncDrafts());
    await expect(store.dispatch(sendDraft(getDraft()))).rejects.toThrow(DraftChangedError);
    expect(listServerAmounts('sent')).toEqual([]);
  });

  test('an edit after a lost response does not send a second Drop', async () => {
    server.loseNextResponse('POST /drops/:id/send');
    await expect(store.dispatch(sendDraft(getDraft()))).rejects.toMatchObject({
      status: 'FETCH_ERROR',
    });
    setAmount(3000);

    await expect(store.dispatch(sendDraft(getDraft()))).rejects.toMatchObject({ status: 409 });
    expect(listServerAmounts('sent')).toEqual([2500]);
    expect(getDraft()).toMatchObject({ amountCents: 3000, copyReason: 'already_sent' });
  });
});
