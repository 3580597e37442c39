import type { LinkAdapter } from '../../../../src/platform/adapters';

let activeListener: ((url: string) => void) | null = null;
let launchUrl: string | null = null;

/** A link that is opened before the app subscribes counts as the link that launched it. */
export function openLink(url: string): void {
  if (activeListener) {
    activeListener(url);
  } else {
    launchUrl = url;
  }
}

export const linkAdapter: LinkAdapter = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  subscribe(listener) {
    activeListener = listener;
    if (launchUrl) {
      listener(launchUrl);
      launchUrl = null;
    }
    return () => {
      activeListener = null;
    };
  },
};
