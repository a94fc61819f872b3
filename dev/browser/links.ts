import type { SubscribeToLinks } from '@/services/links';

/** Treats the page's address as the launch URL, and resets it so that a reload has none. */
export const subscribeToBrowserLinks: SubscribeToLinks = (onLink) => {
  onLink(location.href);
  history.replaceState(null, '', '/');
  return () => {};
};
