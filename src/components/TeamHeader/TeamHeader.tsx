import { type ReactNode, useState } from 'react';
import { useTeam } from '../../context/TeamContext';
import { useAppSelector } from '../../redux/hooks';
import { selectIsPairedDevice } from '../../redux/selectors/session';
import { ScreenHeader } from '../ScreenHeader/ScreenHeader';
import { TeamSwitcherSheet } from './TeamSwitcherSheet';

interface TeamHeaderProps {
  title: string;
  overline: string;
  toolbar?: ReactNode;
  children?: ReactNode;
}

/** The header of a tab whose title opens the team switcher. A paired device has only one team. */
export function TeamHeader(headerProps: TeamHeaderProps): ReactNode {
  const team = useTeam();
  const isPairedDevice = useAppSelector(selectIsPairedDevice);
  const [isSwitching, setIsSwitching] = useState(false);
  const menu = {
    label: `${team.name}, switch team`,
    onOpen: () => setIsSwitching(true),
  };
  return (
    <>
      <ScreenHeader {...headerProps} menu={isPairedDevice ? undefined : menu} />
      {isSwitching && (
        <TeamSwitcherSheet onClose={() => setIsSwitching(false)} />
      )}
    </>
  );
}
