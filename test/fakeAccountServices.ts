export function createFakeBiometrics() {
  return {
    getType: jest.fn(async () => 'faceId'),
    authenticateUser: jest.fn(async () => true),
  };
}

export function createFakeDisplay() {
  return { setAppearance: jest.fn(), setSnapshotBlocked: jest.fn(async () => {}) };
}

/** A `subscribeToLinks` whose `openLink` delivers a URL to the subscriber. */
export function createFakeLinks() {
  const subscribeToLinks = jest.fn(() => () => {});
  const openLink = (url: string) => subscribeToLinks.mock.lastCall[0](url);
  return Object.assign(subscribeToLinks, { openLink });
}
