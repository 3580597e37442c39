import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAppSelector } from '../../redux/hooks';
import { selectOwnName } from '../../redux/selectors/session';
import { changeDisplayName } from '../../services/session/sessionActions';
import { RenameSheet } from '../RenameSheet/RenameSheet';

/** Changes the name of the signed-in account. */
export function DisplayNameSheet({ onClose }: { onClose(): void }): ReactNode {
  const services = useServices();
  const ownName = useAppSelector(selectOwnName);
  return (
    <RenameSheet
      title="Your name"
      initialName={ownName}
      saveName={name => changeDisplayName(services, name)}
      onClose={onClose}
    />
  );
}
