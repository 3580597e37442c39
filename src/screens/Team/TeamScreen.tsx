import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { CaregiverPhoneNotice } from '../../components/CaregiverPhoneNotice/CaregiverPhoneNotice';
import { Chip } from '../../components/Chip/Chip';
import { ChipBar } from '../../components/ChipBar/ChipBar';
import { TeamHeader } from '../../components/TeamHeader/TeamHeader';
import { useTeam } from '../../context/TeamContext';
import type { TabParams, TeamSectionName } from '../../navigation/stack';
import { useAppSelector } from '../../redux/hooks';
import { selectIsPairedDevice } from '../../redux/selectors/session';
import { CrewBoard } from '../CrewBoard/CrewBoard';
import { ResourcesSection } from '../Resources/ResourcesSection';
import { InviteButton } from './InviteButton';
import { PeopleSection } from './PeopleSection';

interface TeamSection {
  name: TeamSectionName;
  /** Renders its own `Screen` with `header`. */
  Component: ComponentType<{ header: ReactNode }>;
}

const SECTIONS: [TeamSection, ...TeamSection[]] = [
  { name: 'Today', Component: CrewBoard },
  { name: 'People', Component: PeopleSection },
  { name: 'Resources', Component: ResourcesSection },
];

export function TeamScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParams, 'Team'>): ReactNode {
  const team = useTeam();
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  const title = team.kind === 'work' ? 'Crew' : 'Team';
  const section =
    SECTIONS.find(({ name }) => name === route.params?.section) ?? SECTIONS[0];

  if (isPairedDevice) {
    return (
      <CaregiverPhoneNotice
        title={title}
        message="Sign in to Steplark there to see everyone, open resources and invite others."
      />
    );
  }
  return (
    <section.Component
      header={
        <TeamHeader
          overline={team.name}
          title={title}
          toolbar={
            <ChipBar>
              {SECTIONS.map(({ name }) => (
                <Chip
                  key={name}
                  label={name}
                  isSelected={name === section.name}
                  onPress={() => navigation.setParams({ section: name })}
                />
              ))}
            </ChipBar>
          }
        >
          <InviteButton />
        </TeamHeader>
      }
    />
  );
}
