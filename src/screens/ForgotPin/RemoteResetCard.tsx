import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card/Card';
import { ListRow } from '../../components/ListRow/ListRow';
import { useIsCompact } from '../../hooks/useContentLayout';

export function RemoteResetCard({ name }: { name: string }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Card>
      <ListRow
        icon={isCompact ? undefined : Smartphone}
        title="On a caregiver's own phone"
        description={`Tap “Change PIN” in ${name}'s settings. It works here once this phone is online.`}
      />
    </Card>
  );
}
