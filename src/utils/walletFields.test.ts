import { createWithdrawalAmountField, giftAmountField, transferAmountField } from './walletFields';

test.each([
  ['5', 500],
  ['500.00', 50_000],
])('accepts a gift of %s', (text, expectedCents) => {
  expect(giftAmountField.parse(text)).toBe(expectedCents);
});

test.each([
  ['', 'Enter an amount.'],
  ['4.99', 'A Drop holds at least $5.'],
  ['500.01', 'A Drop holds at most $500.'],
  ['1.200', 'Use up to two decimals, like 19.99.'],
])('rejects a gift of %j', (text, expectedMessage) => {
  expect(() => giftAmountField.parse(text)).toThrow(expectedMessage);
});

test('rejects a transfer of zero', () => {
  expect(() => transferAmountField.parse('0.00')).toThrow('Enter an amount above zero.');
});

test('limits a withdrawal to the balance', () => {
  const field = createWithdrawalAmountField(2000);

  expect(field.parse('20')).toBe(2000);
  expect(() => field.parse('20.01')).toThrow('You have $20.00 to withdraw.');
});
