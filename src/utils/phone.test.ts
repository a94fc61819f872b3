import { parsePhone } from './phone';

test.each([
  '(202) 555-0142',
  '+1 202.555.0142',
  '\u202a+1\u00a0(202)\u200b 555\u20110142\u202c',
  '1-202-555-0142',
  '２０２５５５０１４２',
  'tel:+12025550142',
])('parses %j as one number', (text) => {
  expect(parsePhone(text, 'US')).toBe('+12025550142');
});

test('prefers a typed country code to the region', () => {
  expect(parsePhone('+44 7700 900123', 'US')).toBe('+447700900123');
});

test.each(['', '555-0142', 'Maya', '202555014299'])('rejects %j', (text) => {
  expect(parsePhone(text, 'US')).toBeNull();
});
