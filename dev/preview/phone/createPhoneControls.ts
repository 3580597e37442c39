import { setTextScale } from '../../../src/redux/slices/installationSlice';
import { restoreState } from '../../../src/redux/store';
import type { AppServices } from '../../../src/services/appServices';
import {
  endSession,
  pairDevice,
} from '../../../src/services/session/sessionActions';
import type { PhoneControls } from '../phoneControls';
import { writeSwitches } from '../phoneSwitches';
import { audioLog } from './adapters/audio';
import { openLink } from './adapters/links';

export function createPhoneControls(
  phoneName: string,
  services: AppServices,
): PhoneControls {
  const { store } = services;
  return {
    services,
    audioLog,
    openLink,
    async pairPhone(code, installationId) {
      await services.initializeState();
      const state = store.getState();
      if (installationId) {
        store.dispatch(
          restoreState({
            ...state,
            installation: { ...state.installation, id: installationId },
          }),
        );
      }
      await pairDevice(services, code);
    },
    async resetPhone() {
      await services.initializeState();
      await endSession(services);
    },
    setSwitches: switches => writeSwitches(phoneName, switches),
    setTextScale: textScale => store.dispatch(setTextScale(textScale)),
  };
}
