import { getErrorMessage } from './errorMessages';

test.each([
  ['rate_limited', 'That’s too many for now. Try again in 10 minutes.'],
  ['code_locked', 'Code incorrect. Try again in 10 minutes.'],
])('appends the retry delay to %s as a second sentence', (code, expectedMessage) => {
  const error = { status: 429, data: { code, details: { retryAfterSeconds: 600 } } };

  expect(getErrorMessage(error)).toBe(expectedMessage);
});
