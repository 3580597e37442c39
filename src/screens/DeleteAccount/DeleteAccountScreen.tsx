import { useMutation } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { type ReactNode, useState } from 'react';
import { AppText } from '../../components/AppText/AppText';
import { Button } from '../../components/Button/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet/ConfirmSheet';
import { ErrorBanner } from '../../components/ErrorBanner/ErrorBanner';
import { ListRow } from '../../components/ListRow/ListRow';
import { RowGroup } from '../../components/RowGroup/RowGroup';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { useServices } from '../../context/ServicesContext';
import { formatList } from '../../domain/formatting';
import type { ScreenProps } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { deleteAccount } from './deleteAccount';
import { OwnedTeamRow } from './OwnedTeamRow';
import { selectOwnedTeams } from './ownedTeams';

export function DeleteAccountScreen({
  navigation,
}: ScreenProps<'DeleteAccount'>): ReactNode {
  const services = useServices();
  const ownedTeams = useAppSelector(selectOwnedTeams);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(services, ownedTeams),
  });

  return (
    <Screen
      header={
        <ScreenHeader title="Delete account" onBack={navigation.goBack} />
      }
      footer={
        <Button
          variant="danger"
          icon={Trash}
          label="Delete my account"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      {ownedTeams.length > 0 && (
        <>
          <AppText color="mutedText">
            The teams you own are deleted for everyone, with their lists,
            history, pictures and videos. Alerts stop on their phones. To keep a
            team, transfer it first.
          </AppText>
          <RowGroup title="Deleted with your account">
            {ownedTeams.map(team => (
              <OwnedTeamRow key={team.id} team={team} />
            ))}
          </RowGroup>
        </>
      )}
      <RowGroup title="What happens">
        <ListRow
          icon={UserX}
          title="Your account"
          description="Access ends at once. Your data is erased within 30 days."
        />
        <ListRow
          icon={Users}
          title="Other people's teams"
          description="Your name, address and messages are erased. Tasks you made stay."
        />
        <ListRow
          icon={Smartphone}
          title="Your phones"
          description="Each is signed out and cleared when it next connects."
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message={`This deletes ${formatList(['your account', ...ownedTeams.map(team => team.name)])}. It can't be undone.`}
          confirmLabel="Delete"
          isLoading={deletion.isPending}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorBanner error={deletion.error} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
