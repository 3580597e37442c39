import { Linking, Platform } from 'react-native';
import { MAP_URL_PREFIX } from '../../domain/textLinks';
import type { LinkAdapter } from '../adapters';

// iOS has no handler for the geo: scheme.
const APPLE_MAP_URL_PREFIX = 'https://maps.apple.com/?q=';

export function createLinkAdapter(): LinkAdapter {
  // getInitialURL repeats its result after a remount, and a link's token is valid only once.
  let deliveredInitialUrl: string | undefined;

  return {
    async openUrl(url) {
      const isAppleMap =
        Platform.OS === 'ios' && url.startsWith(MAP_URL_PREFIX);
      await Linking.openURL(
        isAppleMap ? url.replace(MAP_URL_PREFIX, APPLE_MAP_URL_PREFIX) : url,
      );
    },
    subscribe(listener) {
      let isSubscribed = true;
      const subscription = Linking.addEventListener('url', ({ url }) =>
        listener(url),
      );
      void Linking.getInitialURL().then(url => {
        if (isSubscribed && url && url !== deliveredInitialUrl) {
          deliveredInitialUrl = url;
          listener(url);
        }
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },
  };
}
