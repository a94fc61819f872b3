import { parseInviteUrl } from './inviteLinks';

const DROP_ID = '3f2b8c1e-7a4d-4e0f-9b6a-1c2d3e4f5a6b';

test.each([
  `https://pinpost.example.com/d/${DROP_ID}`,
  `https://pinpost.example.com/d/${DROP_ID}/?utm_source=mail#top`,
  `https://pinpost.example.com/d/${DROP_ID}.`,
  `https://pinpost.example.com/d/${DROP_ID.toUpperCase()}`,
  `pinpost://d/${DROP_ID}`,
])('reads the Drop id of %s', (url) => {
  expect(parseInviteUrl(url)).toBe(DROP_ID);
});

test.each([
  'pinpost://',
  'pinpost://d/../me',
  `pinpost://d/${DROP_ID}0`,
  `pinpost://wallet?next=/d/${DROP_ID}`,
])('ignores %s', (url) => {
  expect(parseInviteUrl(url)).toBeNull();
});
