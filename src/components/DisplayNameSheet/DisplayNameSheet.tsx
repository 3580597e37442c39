import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../redux/hooks';
import { selectOwnMembership } from '../../redux/selectors/session';
import { changeDisplayName } from '../../services/session/sessionActions';
import { RenameSheet } from '../RenameSheet/RenameSheet';

/** Changes the name of the signed-in account. */
export function DisplayNameSheet({ onClose }: { onClose(): void }): ReactNode {
  const services = useServices();
  const membership = useAppSelector(selectOwnMembership);
  return (
    <RenameSheet
      title="Your name"
      initialName={membership?.display_name ?? ''}
      saveName={name => changeDisplayName(services, name)}
      onClose={onClose}
    />
  );
}
