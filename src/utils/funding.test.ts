import { buildWallet } from '@test/factories/wallet';

import { getShortfallCents } from './funding';

test.each([
  [{ balanceCents: 2000 }, 1000],
  [{ balanceCents: 3000 }, 0],
  [{ balanceCents: 2000, pendingCents: 400 }, 600],
  [{ balanceCents: 2000, pendingCents: 4000 }, 0],
  [{ balanceCents: -500 }, 3500],
])('a wallet with %j is %i cents short of 30.00', (fields, expectedCents) => {
  expect(getShortfallCents(buildWallet(fields), 3000)).toBe(expectedCents);
});
