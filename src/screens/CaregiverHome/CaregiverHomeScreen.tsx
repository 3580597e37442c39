import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import peopleIllustration from '../../../assets/illustrations/people.png';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { IconButton } from '../../components/IconButton/IconButton';
import { ReceivedInvitations } from '../../components/ReceivedInvitations/ReceivedInvitations';
import { Screen } from '../../components/Screen/Screen';
import { ScreenList } from '../../components/ScreenList/ScreenList';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SettingsButton } from '../../components/SettingsButton/SettingsButton';
import { SummaryCard } from '../../components/SummaryCard/SummaryCard';
import { SyncBanner } from '../../components/SyncBanner/SyncBanner';
import { TaskDraftBanners } from '../../components/TaskDraftBanners/TaskDraftBanners';
import { TeamHeader } from '../../components/TeamHeader/TeamHeader';
import { useTeam } from '../../context/TeamContext';
import { useTheme } from '../../context/ThemeContext';
import { getDayPeriod } from '../../domain/formatting';
import { useAppSelector } from '../../redux/hooks';
import { selectLocalDateTime } from '../../redux/selectors/day';
import {
  selectCanManagePeople,
  selectTeamConsumers,
} from '../../redux/selectors/session';
import { AlertPermissionBanner } from './AlertPermissionBanner';
import { PersonCard } from './PersonCard';
import { useSignInLink } from './useSignInLink';
import { useStyles } from './CaregiverHomeScreen.styles';

const MIN_CARD_WIDTH = 340;

export function CaregiverHomeScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { textScale } = useTheme();
  const team = useTeam();
  const consumers = useAppSelector(selectTeamConsumers);
  const canAddPeople = useAppSelector(selectCanManagePeople);
  const dayPeriod = useAppSelector(state =>
    getDayPeriod(selectLocalDateTime(state, state.runtime.timeZone).time),
  );
  const addPersonAction = {
    label: 'Add person',
    icon: Plus,
    onPress: () => navigation.navigate('AddPerson'),
  };
  useSignInLink();

  return (
    <Screen
      scrolling="custom"
      width="wide"
      header={
        <TeamHeader
          overline={`Good ${dayPeriod === 'night' ? 'evening' : dayPeriod}`}
          title={team.name}
        >
          <IconButton
            icon={History}
            label="History"
            onPress={() => navigation.navigate('History')}
          />
          <SettingsButton />
        </TeamHeader>
      }
    >
      <ScreenList
        data={consumers}
        keyExtractor={consumer => consumer.id}
        renderItem={({ item }) => <PersonCard consumer={item} />}
        minColumnWidth={MIN_CARD_WIDTH * textScale}
        initialNumToRender={6}
        windowSize={5}
        ListHeaderComponentStyle={styles.listHeader}
        ListHeaderComponent={
          <>
            <TaskDraftBanners />
            <SyncBanner />
            <AlertPermissionBanner />
            <ReceivedInvitations />
            {consumers.length > 0 && (
              <>
                <SummaryCard consumers={consumers} />
                <SectionHeader title="People">
                  {canAddPeople && (
                    <Button variant="text" {...addPersonAction} />
                  )}
                </SectionHeader>
              </>
            )}
          </>
        }
        ListEmptyComponent={
          canAddPeople ? (
            <EmptyState
              illustration={peopleIllustration}
              title="Who do you support?"
              message="Add a person, then pick tasks for their day."
              action={addPersonAction}
            />
          ) : (
            <EmptyState
              illustration={peopleIllustration}
              title="No people yet"
              message="They show here when a caregiver adds them."
            />
          )
        }
      />
    </Screen>
  );
}
