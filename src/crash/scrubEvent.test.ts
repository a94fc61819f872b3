import { scrubEvent } from './scrubEvent';

const STACKTRACE = { frames: [{ filename: 'app:///main.jsbundle', lineno: 1, colno: 900 }] };

function buildEvent(text: string) {
  return {
    message: text,
    transaction: text,
    user: { username: text },
    request: { url: text, headers: { Authorization: text } },
    breadcrumbs: [{ message: text }],
    extra: { __serialized__: { data: text } },
    tags: { route: text },
    contexts: { state: { text }, device: { name: text, model: 'iPhone17,1' } },
    exception: {
      values: [
        {
          type: 'TypeError',
          value: text,
          stacktrace: STACKTRACE,
          mechanism: { type: 'onerror', handled: false, data: { text } },
        },
      ],
    },
  };
}

test.each([
  ['token', 'Bearer eyJhbGciOiJIUzI1NiJ9.eyJzaWQiOiIxIn0.c2ln'],
  ['sign-in code', '048213'],
  ['redeem code', 'K7QM4XTD'],
  ['phone number', '+12025550142'],
  ['e-mail address', 'maya@example.com'],
  ['street address', '205 E Houston St'],
  ['position', 'lat=40.7223&lon=-73.9874'],
  ['card text', 'Happy birthday, Maya!'],
])('removes a %s from every field', (_, text) => {
  expect(JSON.stringify(scrubEvent(buildEvent(text)))).not.toContain(text);
});

test.each([
  "Cannot read property 'maya@example.com' of undefined",
  'Invalid time value: maya@example.com',
])('removes the user input from "%s"', (message) => {
  expect(JSON.stringify(scrubEvent(buildEvent(message)))).not.toContain('maya');
});

test('keeps what locates the fault', () => {
  const message = "Cannot read property 'pages' of undefined";

  expect(scrubEvent(buildEvent(message)).exception.values).toEqual([
    {
      type: 'TypeError',
      value: message,
      stacktrace: STACKTRACE,
      mechanism: { type: 'onerror', handled: false },
    },
  ]);
});
