import { Linking } from 'react-native';
import type { LinkAdapter } from '../adapters';

export function createLinkAdapter(): LinkAdapter {
  // getInitialURL repeats its result after a remount, and a link's token is valid only once.
  let deliveredInitialUrl: string | undefined;

  return {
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
