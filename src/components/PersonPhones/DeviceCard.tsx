import BellRing from 'lucide-react-native/icons/bell-ring';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unplug from 'lucide-react-native/icons/unplug';
import { type ReactNode, useState } from 'react';
import { useConsumer } from '../../context/ConsumerContext';
import { useServices } from '../../context/ServicesContext';
import { listDeviceProblems } from '../../domain/deviceHealth';
import { formatElapsedTime } from '../../domain/formatting';
import type { Device } from '../../domain/types';
import { useAppSelector } from '../../redux/hooks';
import { selectCanManagePeople } from '../../redux/selectors/session';
import { selectTeamMembers } from '../../redux/selectors/teams';
import type { RootState } from '../../redux/store';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { ConfirmRequestSheet } from '../ConfirmRequestSheet/ConfirmRequestSheet';
import { DeviceProblemPill } from '../DeviceProblemPill/DeviceProblemPill';
import { ListRow } from '../ListRow/ListRow';
import { Pill } from '../Pill/Pill';

function selectDeviceDescription(state: RootState, device: Device): string {
  const member = selectTeamMembers(state).find(
    ({ profile_id }) => profile_id === device.profile_id,
  );
  const connection = device.profile_id
    ? `Signed in as ${member?.display_name ?? 'a caregiver'}`
    : 'Paired';
  return `${connection} · synced ${formatElapsedTime(Date.parse(device.last_sync_at), state.runtime.minute)}`;
}

export function DeviceCard({ device }: { device: Device }): ReactNode {
  const { api } = useServices();
  const consumer = useConsumer();
  const now = useAppSelector(state => state.runtime.minute);
  const canManage = useAppSelector(selectCanManagePeople);
  const description = useAppSelector(state =>
    selectDeviceDescription(state, device),
  );
  const isThisPhone = useAppSelector(
    state =>
      state.installation.id === device.installation_id &&
      state.session.phoneUse[consumer.id],
  );
  const [isRevoking, setIsRevoking] = useState(false);
  const problems = listDeviceProblems(consumer, [device], now);
  const revocation = device.profile_id
    ? {
        verb: 'Remove',
        message: `It stays signed in, and shows here again if it's still in use. To stop its alerts, turn off “${consumer.display_name} uses this phone” on it.`,
      }
    : {
        verb: 'Disconnect',
        message: `${consumer.display_name}'s list and alerts are deleted from that phone as soon as it's online. Their history is kept.`,
      };

  return (
    <Card>
      <ListRow
        icon={Smartphone}
        title={isThisPhone ? `${device.name} (this phone)` : device.name}
        description={description}
      />
      {problems.length === 0 && (
        <Pill tone="success" icon={BellRing} label="Alerts are on" />
      )}
      {problems.map(problem => (
        <DeviceProblemPill key={problem.kind} problem={problem} />
      ))}
      {device.list_version < consumer.list_version && (
        <Pill label="Latest change not on this one yet" />
      )}
      {canManage && !isThisPhone && (
        <Button
          variant="danger"
          icon={Unplug}
          label={revocation.verb}
          aria-label={`${revocation.verb} ${device.name}`}
          onPress={() => setIsRevoking(true)}
        />
      )}
      {isRevoking && (
        <ConfirmRequestSheet
          message={revocation.message}
          confirmLabel={`${revocation.verb} phone`}
          title={`${revocation.verb} ${device.name}?`}
          sendRequest={() =>
            api.sendRequest('delete', '/devices/{device_id}', {
              path: { device_id: device.id },
            })
          }
          onClose={() => setIsRevoking(false)}
        />
      )}
    </Card>
  );
}
