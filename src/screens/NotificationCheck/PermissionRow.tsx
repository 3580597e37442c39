import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner/Banner';
import { Button, type ButtonProps } from '../../components/Button/Button';
import { Icon } from '../../components/Icon/Icon';
import { ListRow } from '../../components/ListRow/ListRow';

interface PermissionRowProps {
  icon: LucideIcon;
  title: string;
  isGranted?: boolean;
  problem: string;
  action: ButtonProps;
}

export function PermissionRow({
  isGranted,
  problem,
  action,
  ...rowProps
}: PermissionRowProps): ReactNode {
  if (isGranted) {
    return (
      <ListRow
        {...rowProps}
        description="Allowed"
        trailing={<Icon icon={CircleCheck} color="action" size={24} />}
      />
    );
  }
  return (
    <>
      <ListRow {...rowProps} />
      <Banner tone="warning" icon={TriangleAlert} message={problem} />
      <Button variant="outline" {...action} />
    </>
  );
}
