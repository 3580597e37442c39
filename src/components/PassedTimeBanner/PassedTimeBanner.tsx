import BellRing from 'lucide-react-native/icons/bell-ring';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactNode } from 'react';
import { Banner } from '../Banner/Banner';

/** Warns that a new time is earlier than now, and offers to leave today out. */
export function PassedTimeBanner({
  skipsToday,
  onChange,
}: {
  skipsToday: boolean;
  onChange(skipsToday: boolean): void;
}): ReactNode {
  return skipsToday ? (
    <Banner
      tone="neutral"
      icon={SkipForward}
      message="A task whose time has passed is skipped today."
      action={{ label: 'Keep today', onPress: () => onChange(false) }}
    />
  ) : (
    <Banner
      tone="warning"
      icon={BellRing}
      message="A task whose time has passed today shows as due right away."
      action={{ label: 'Not today', onPress: () => onChange(true) }}
    />
  );
}
