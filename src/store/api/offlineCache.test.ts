import { createTestStore, flushTasks } from '@test/createTestStore';
import { buildReceivedDrop, DROP_ID } from '@test/factories/drops';
import { mockServer } from '@test/mockServer';

import { dropsApi } from './drops';

const { getDrop } = dropsApi.endpoints;

test('a card that no screen shows survives an invalidation and a restart', async () => {
  mockServer.setResponse('GET /drops/:id', buildReceivedDrop());
  const { dispatch } = await createTestStore();
  await dispatch(getDrop.initiate({ dropId: DROP_ID }, { subscribe: false }));

  dispatch(dropsApi.util.invalidateTags(['drops']));
  await flushTasks();

  const { getState } = await createTestStore();
  expect(getDrop.select({ dropId: DROP_ID })(getState()).data).toEqual(buildReceivedDrop());
});
