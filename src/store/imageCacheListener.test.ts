import { createTestStore, flushTasks } from '@test/createTestStore';
import { buildReceivedDrop, DROP_ID } from '@test/factories/drops';
import { API_URL, mockServer } from '@test/mockServer';

import { dropsApi } from './api/drops';

test('opening a card caches its photos and video posters', async () => {
  const media = ['photo', 'video', 'audio'].map((kind) => ({ id: `${kind}-1`, kind }));
  mockServer.setResponse('POST /drops/:id/open', buildReceivedDrop({ media }));
  const { dispatch, services } = await createTestStore();

  await dispatch(dropsApi.endpoints.openDrop.initiate({ dropId: DROP_ID }));
  await flushTasks();

  expect(services.mediaSources.cacheImage.mock.calls.map(([source]) => source.cacheKey)).toEqual([
    `${API_URL}/media/photo-1`,
    `${API_URL}/media/photo-1/thumbnail`,
    `${API_URL}/media/video-1/thumbnail`,
  ]);
});
