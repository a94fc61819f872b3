import { parseAddress } from './addresses';

test.each([
  '(202) 555-0142',
  '+1 202.555.0142',
  '\u202a+1 (202) 555\u20110142\u202c',
  '202\u200b555\u00a00142',
  'tel:+12025550142',
])('reads %j as one phone number', (text) => {
  expect(parseAddress(text, 'US')).toBe('+12025550142');
});

test('reads a national number in the given region', () => {
  expect(parseAddress('07700 900123', 'GB')).toBe('+447700900123');
});

test.each([
  ' Maya@Example.com\n',
  '\u200emaya@example.com',
  'mailto:maya@example.com',
  'Maya Rossi <maya@example.com>',
])('reads %j as one e-mail address', (text) => {
  expect(parseAddress(text, 'US')).toBe('maya@example.com');
});

test.each([
  '',
  'Maya',
  '555-0142',
  '202 555 014',
  '2025550142@example',
  '<maya@example.com>, <ben@example.com>',
  '202 555 0142, 202 555 0143',
])('refuses %j', (text) => {
  expect(parseAddress(text, 'US')).toBeNull();
});
