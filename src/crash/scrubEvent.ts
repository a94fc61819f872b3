import type { ErrorEvent, Exception } from '@sentry/react-native';

const REMOVED_MESSAGE = '[message removed]';

/** Messages of Hermes and React that name nothing but source code. */
const SAFE_MESSAGE_PATTERNS = [
  /^Cannot (read|set) property '[a-z_$][A-Za-z_$]*' of (undefined|null)/,
  /^Property '[A-Za-z_$]+' doesn't exist/,
  /^(undefined|null) is not a function/,
  /^Cannot convert (undefined|null) value to object/,
  /^Invalid time value/,
  /^Maximum (call stack size|update depth) exceeded/,
  /^Minified React error #\d+/,
];

/** Any other message can quote user input, and no pattern can recognize the text of a card. */
function scrubMessage(message = ''): string {
  const matches = SAFE_MESSAGE_PATTERNS.map((pattern) => pattern.exec(message)?.[0]);
  return matches.find(Boolean) ?? REMOVED_MESSAGE;
}

function scrubException({ type, value, stacktrace, mechanism }: Exception): Exception {
  return {
    type,
    value: scrubMessage(value),
    stacktrace,
    mechanism: mechanism && { ...mechanism, data: undefined },
  };
}

/** Copies the fields that locate a fault. A field that a later SDK adds is dropped by default. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};

  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(scrubException) },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
  };
}
