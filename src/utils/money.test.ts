import { appendAmountKey, formatAmountInput, parseAmountCents } from './money';

test.each([
  ['19.99', 1999],
  ['5,50', 550],
  ['5.5', 550],
  ['45', 4500],
  ['45.', 4500],
  ['.50', 50],
  [' $ 19.99\n', 1999],
  ['19.99 USD', 1999],
  ['\u200e19.99\u202c', 1999],
  ['１９．９９', 1999],
  ['1,200', 120_000],
  ['$1,200.50', 120_050],
  ['1.200,50', 120_050],
  ['1\u202f200,50', 120_050],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseAmountCents(text)).toBe(expectedCents);
});

test.each(['', '.', '1.200', '0,500', '19.999', '1,2,3', '-5', '1e3', '€5', '5 50', '5\n50'])(
  'rejects the amount %j',
  (text) => {
    expect(parseAmountCents(text)).toBeNull();
  },
);

test('parses every gift amount back from its input text', () => {
  const amountsCents = Array.from({ length: 50_001 }, (_, cents) => cents);

  const mismatches = amountsCents.filter(
    (cents) => parseAmountCents(formatAmountInput(cents)) !== cents,
  );

  expect(mismatches).toEqual([]);
});

test.each([
  ['19.99', '19.99'],
  ['007', '7'],
  ['.5', '0.5'],
  ['1..5', '1.5'],
  ['1.999', '1.99'],
  ['123456', '1234'],
])('the keys %s enter %s', (keys, expectedText) => {
  expect([...keys].reduce(appendAmountKey, '')).toBe(expectedText);
});
