import BellRing from 'lucide-react-native/icons/bell-ring';
import Crown from 'lucide-react-native/icons/crown';
import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Avatar } from '../../components/Avatar/Avatar';
import { Banner } from '../../components/Banner/Banner';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { ButtonRow } from '../../components/ButtonRow/ButtonRow';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet/ConfirmRequestSheet';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { RolePicker } from '../../components/RolePicker/RolePicker';
import { useServices } from '../../context/ServicesContext';
import { useTeam } from '../../context/TeamContext';
import { getTeamNoun } from '../../domain/teams';
import type { AssignableRole, Membership } from '../../domain/types';
import { useTeamRequest } from '../../hooks/useTeamRequest';
import { useAppSelector } from '../../redux/hooks';
import { transferOwnership } from '../../services/session/teamActions';
import { removeMember, selectPhoneUserNames } from './members';

interface MemberSheetProps {
  member: Membership;
  onClose(): void;
}

/** What the owner can do with another member. */
export function MemberSheet({ member, onClose }: MemberSheetProps): ReactNode {
  const { api } = useServices();
  const team = useTeam();
  const [confirmation, setConfirmation] = useState<
    'transfer' | 'removal' | null
  >(null);
  const { team_id, profile_id, display_name: name } = member;
  const roleChange = useTeamRequest((role: AssignableRole) =>
    api.sendRequest('patch', '/teams/{team_id}/members/{profile_id}', {
      path: { team_id, profile_id },
      body: { role },
    }),
  );
  const phoneUserNames = useAppSelector(state =>
    selectPhoneUserNames(state, profile_id),
  );
  const alertWarning = phoneUserNames !== '' && (
    <Banner
      tone="warning"
      icon={BellRing}
      message={`Alerts for ${phoneUserNames} ring on a phone signed in as ${name}. They stop there if ${name} is removed or becomes a viewer.`}
    />
  );

  return (
    <BottomSheet
      title={name}
      leading={<Avatar name={name} />}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={roleChange.error} />
          <ButtonRow>
            <Button
              variant="danger"
              label={`Remove from ${getTeamNoun(team)}`}
              onPress={() => setConfirmation('removal')}
            />
            <Button
              variant="secondary"
              icon={Crown}
              label="Make owner"
              onPress={() => setConfirmation('transfer')}
            />
          </ButtonRow>
        </>
      }
    >
      <AppText variant="caption" color="mutedText">
        {member.email}
      </AppText>
      {alertWarning}
      <RolePicker
        value={roleChange.isPending ? roleChange.variables : member.role}
        disabled={roleChange.isPending}
        onChange={role => roleChange.mutate(role)}
      />
      {confirmation === 'transfer' && (
        <ConfirmRequestSheet
          title={`Make ${name} the owner?`}
          message={`You stay in ${team.name} and can still change lists. Only ${name} will be able to change roles, remove members or hand it back.`}
          confirmLabel="Transfer"
          sendRequest={() => transferOwnership(api, member)}
          onClose={() => setConfirmation(null)}
        />
      )}
      {confirmation === 'removal' && (
        <ConfirmRequestSheet
          title={`Remove ${name}?`}
          message={`They lose access to ${team.name} at once, and the invitations they sent are cancelled. Their tasks and the phones they paired are kept.`}
          confirmLabel="Remove"
          sendRequest={() => removeMember(api, member)}
          onClose={() => setConfirmation(null)}
        />
      )}
    </BottomSheet>
  );
}
