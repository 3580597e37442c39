import { type ReactNode, useState } from 'react';
import { Avatar } from '../../components/Avatar/Avatar';
import { BottomSheet } from '../../components/BottomSheet/BottomSheet';
import { Button } from '../../components/Button/Button';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { SelectableRow } from '../../components/SelectableRow/SelectableRow';
import { showToast } from '../../components/ToastHost/showToast';
import { useServices } from '../../context/ServicesContext';
import type { Membership } from '../../domain/types';
import { useTeamRequest } from '../../hooks/useTeamRequest';
import { transferOwnership } from '../../services/session/teamActions';
import type { OwnedTeam } from './ownedTeams';

interface NewOwnerSheetProps {
  team: OwnedTeam;
  onClose(): void;
}

export function NewOwnerSheet({
  team,
  onClose,
}: NewOwnerSheetProps): ReactNode {
  const { api } = useServices();
  const [newOwner, setNewOwner] = useState<Membership>();
  const transfer = useTeamRequest(async (member: Membership) => {
    await transferOwnership(api, member);
    showToast(`${member.display_name} now owns ${team.name}`);
  });

  return (
    <BottomSheet
      title={`Who takes over ${team.name}?`}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={transfer.error} />
          <Button
            label="Transfer"
            disabled={!newOwner}
            isLoading={transfer.isPending}
            onPress={() =>
              newOwner && transfer.mutate(newOwner, { onSuccess: onClose })
            }
          />
        </>
      }
    >
      {team.otherMembers.map(member => (
        <SelectableRow
          key={member.id}
          role="radio"
          leading={<Avatar name={member.display_name} />}
          title={member.display_name}
          description={member.email}
          truncatedText="description"
          isSelected={member.id === newOwner?.id}
          onPress={() => setNewOwner(member)}
        />
      ))}
    </BottomSheet>
  );
}
