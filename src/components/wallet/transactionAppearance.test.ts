import { buildTransaction, buildTransfer } from '@test/factories/wallet';

import { getDisplayStatus, getTransactionAppearance } from './transactionAppearance';

const { gift } = buildTransaction();

test.each([
  ['Gift to Jon', {}],
  ['Gift to +1 202 555 0142', { gift: { ...gift, counterpartyName: '+12025550142' } }],
  ['Donation for Jon', { gift: { ...gift, isDonation: true } }],
  ['Gift from Jon', { type: 'redemption_payout' }],
  ['Returned top-up', { type: 'reversal', amountCents: -2500 }],
  ['Returned withdrawal', { type: 'reversal', amountCents: 2500 }],
])('titles a transaction "%s"', (expectedTitle, fields) => {
  expect(getTransactionAppearance(buildTransaction(fields)).title).toBe(expectedTitle);
});

test('does not read the digits of an e-mail address as a phone number', () => {
  const counterpartyName = 'jon+12025550142@example.com';
  const transaction = buildTransaction({ gift: { ...gift, counterpartyName } });

  expect(getTransactionAppearance(transaction).title).toBe(`Gift to ${counterpartyName}`);
});

test('a settled withdrawal is pending until its transfer completes', () => {
  const transfer = buildTransfer({ kind: 'withdrawal', status: 'pending' });

  expect(getDisplayStatus(buildTransaction({ type: 'withdrawal', transfer }))).toBe('pending');
});
