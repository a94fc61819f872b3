import { PIN } from '@test/lock';

import { createLockRecord } from './lockStorage';

test('hashes the same PIN differently each time', async () => {
  const [first, second] = await Promise.all([createLockRecord(PIN), createLockRecord(PIN)]);

  expect(first.pinHash).not.toBe(second.pinHash);
});
