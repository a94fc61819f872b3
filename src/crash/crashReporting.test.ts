import * as Sentry from '@sentry/react-native';

import { startCrashReporting } from './crashReporting';
import { scrubEvent } from './scrubEvent';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

test.each([undefined, ''])('stays off with dsn=%p', (dsn) => {
  startCrashReporting(dsn);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('scrubs events and records no breadcrumbs', () => {
  startCrashReporting('https://key@sentry.example.com/1');

  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ beforeSend: scrubEvent, maxBreadcrumbs: 0 }),
  );
});
