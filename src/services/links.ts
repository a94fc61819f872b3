import * as Linking from 'expo-linking';

/**
 * Calls `onLink` once for each URL that opens the app, including the one that launched it.
 * Returns the function that unsubscribes.
 */
export type SubscribeToLinks = (onLink: (url: string) => void) => () => void;

export const subscribeToDeviceLinks: SubscribeToLinks = (onLink) => {
  function consumeUrl(url: string): void {
    // The native module would otherwise return `url` to the next subscriber.
    Linking.clearInitialURL();
    onLink(url);
  }

  const subscription = Linking.addEventListener('url', ({ url }) => consumeUrl(url));
  const launchUrl = Linking.getLinkingURL();
  if (launchUrl) {
    consumeUrl(launchUrl);
  }
  return () => subscription.remove();
};
