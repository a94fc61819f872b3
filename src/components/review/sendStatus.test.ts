import { buildDraftContent, buildDraftPage } from '@test/factories/draftContent';
import { buildWallet } from '@test/factories/wallet';

import { getSendStatus } from './sendStatus';

function getStatus(conditions = {}) {
  return getSendStatus({
    draft: buildDraftContent(),
    unfinishedUploads: [],
    isOnline: true,
    wallet: buildWallet({ balanceCents: 2500, sendLimit: null }),
    ...conditions,
  });
}

test('a balance equal to the amount is enough', () => {
  expect(getStatus().type).toBe('ready');
});

test('an unknown balance does not block Send', () => {
  expect(getStatus({ wallet: undefined }).type).toBe('ready');
});

test.each([
  [{ recipient: null }, 'Choose who it’s for first.'],
  [{ place: null }, 'Choose a place first.'],
  [{ amountCents: null }, 'Choose an amount first.'],
  [{ pages: [buildDraftPage({ type: 'text', text: ' ' })] }, 'Add something to the card first.'],
  [{ deliverAt: '2027-03-01T08:00:00Z' }, 'That delivery time has passed. Pick a later one.'],
])('incomplete draft %# blocks Send with its reason', (fields, message) => {
  expect(getStatus({ draft: buildDraftContent(fields) })).toEqual({ type: 'blocked', message });
});

test('an unfinished upload blocks Send', () => {
  expect(getStatus({ unfinishedUploads: [{ failureCode: null }] })).toEqual({
    type: 'blocked',
    message: 'Waiting for 1 upload to finish.',
  });
});

test('identity is checked before the balance', () => {
  const sendLimit = { limitCents: 5000, remainingCents: 2499 };
  const wallet = buildWallet({ balanceCents: 0, sendLimit });
  expect(getStatus({ wallet }).type).toBe('needs_identity');
});

test('a shortfall excludes pending money', () => {
  const wallet = buildWallet({ balanceCents: 1000, pendingCents: 500 });
  expect(getStatus({ wallet })).toMatchObject({ type: 'needs_funds', shortfallCents: 1000 });
});

test('pending money that covers the amount blocks Send until it is due', () => {
  const wallet = buildWallet({
    balanceCents: 0,
    pendingCents: 3000,
    pendingExpectedAt: '2027-03-16T12:00:00',
  });
  expect(getStatus({ wallet })).toEqual({
    type: 'blocked',
    message: '$30.00 is due by Tue, Mar 16. You can send this then.',
  });
});
