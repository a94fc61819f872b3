import { getFileRefusal } from './mediaLimits';

const VIDEO = { kind: 'video', contentType: 'video/mp4', durationS: 30 };
const GIF = { kind: 'gif', contentType: 'image/gif' };

test.each([
  ['a video within the duration tolerance', { media: { ...VIDEO, durationS: 60.5 } }],
  ['a video of exactly 250 MB', { media: VIDEO, byteCount: 250_000_000 }],
  ['a GIF of exactly 20 MB', { media: GIF, byteCount: 20_000_000 }],
])('accepts %s', (_, file) => {
  expect(getFileRefusal(file)).toBeNull();
});

test.each([
  ['lasts 1:01', { media: { ...VIDEO, durationS: 60.6 } }],
  ['is 251 MB', { media: VIDEO, byteCount: 250_000_001 }],
  ['is 21 MB', { media: GIF, byteCount: 20_000_001 }],
  ['isn’t a GIF', { media: { ...GIF, contentType: 'image/jpeg' } }],
])('refuses a file that %s with that cause', (expectedCause, file) => {
  expect(getFileRefusal(file)).toContain(expectedCause);
});
