import { createStore } from '@/store/createStore';
import { startUploadQueue } from '@/store/uploads/queue';

import { USER_ID } from './factories/profile';
import { createFakeServices } from './fakeServices';

/** Lets pending requests, storage writes and zero-delay timers finish. */
export function flushTasks() {
  return jest.advanceTimersByTimeAsync(20);
}

/** A signed-in store with its upload queue and no screens. A second call simulates a restart. */
export async function createTestStore(services = createFakeServices()) {
  const session = { token: 'test-token', userId: USER_ID };
  const { store } = createStore({ services, session }, async () => {});
  await flushTasks();
  const stopUploadQueue = startUploadQueue(store, store.dispatch);
  return { ...store, services, stopUploadQueue };
}
