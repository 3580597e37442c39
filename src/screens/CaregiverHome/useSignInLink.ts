import { showToast } from '../../components/ToastHost/showToast';
import { useServices } from '../../context/ServicesContext';
import { usePendingLink } from '../../hooks/usePendingLink';
import { getErrorMessage } from '../../services/api/errorMessages';
import { signInWithProof } from '../../services/session/sessionActions';

/** A sign-in link renews an expired session. It never replaces a working one. */
export function useSignInLink(): void {
  const services = useServices();
  usePendingLink('sign-in', token => {
    if (services.store.getState().runtime.syncErrorCode === 'unauthenticated') {
      signInWithProof(services, { token }).catch(error =>
        showToast(getErrorMessage(error)),
      );
    } else {
      showToast('This phone is already signed in.');
    }
  });
}
