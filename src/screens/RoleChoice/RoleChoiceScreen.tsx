import type { ReactNode } from 'react';
import myselfIllustration from '../../../assets/illustrations/myself.png';
import supportIllustration from '../../../assets/illustrations/support.png';
import { Button } from '../../components/Button/Button';
import { Column, Columns } from '../../components/Columns/Columns';
import { ReceivedInvitations } from '../../components/ReceivedInvitations/ReceivedInvitations';
import { Screen } from '../../components/Screen/Screen';
import { ScreenHeader } from '../../components/ScreenHeader/ScreenHeader';
import { SettingsButton } from '../../components/SettingsButton/SettingsButton';
import { useServices } from '../../context/ServicesContext';
import type { ScreenProps } from '../../navigation/stack';
import { signOutUser } from '../../services/session/sessionActions';
import { RoleCard } from './RoleCard';

export function RoleChoiceScreen({
  navigation,
}: ScreenProps<'RoleChoice'>): ReactNode {
  const services = useServices();
  return (
    <Screen
      width="wide"
      header={
        <ScreenHeader overline="Welcome to Steplark" title="Who is it for?">
          <SettingsButton />
        </ScreenHeader>
      }
    >
      <ReceivedInvitations />
      <Columns>
        <Column>
          <RoleCard
            illustration={supportIllustration}
            title="Support others"
            description="Make lists for family, students or a work crew, and follow their day."
            onPress={() => navigation.navigate('NewTeam')}
          />
        </Column>
        <Column>
          <RoleCard
            illustration={myselfIllustration}
            title="Set up for myself"
            description="Make your own list, and get its alerts on this phone."
            onPress={() => navigation.navigate('SelfSetup')}
          />
        </Column>
      </Columns>
      <Button
        variant="text"
        label="Use another account"
        onPress={() => signOutUser(services)}
      />
    </Screen>
  );
}
