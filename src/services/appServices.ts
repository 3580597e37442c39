import { parseAppLink } from '../domain/links';
import type { PlatformAdapters, Unsubscribe } from '../platform/adapters';
import { selectUserId } from '../redux/selectors/session';
import { updateRuntime } from '../redux/slices/runtimeSlice';
import { watchState } from '../redux/watchState';
import {
  type AlertScheduler,
  createAlertScheduler,
} from './alerts/alertScheduler';
import { watchDueItems } from './alerts/dueItems';
import { watchLateItems } from './alerts/lateItems';
import { AudioPlayer } from './audio/audioPlayer';
import { refreshClock, startClock } from './clock';
import { type CoreServices, createCoreServices } from './coreServices';
import { MediaService } from './media/mediaService';
import { combineSubscriptions } from './subscriptions';
import {
  createDeviceStatusReporter,
  type DeviceStatusReporter,
} from './sync/deviceStatus';
import { createSyncService, type SyncService } from './sync/syncService';

/** One instance per process, shared by the screens and the background handlers. */
export interface AppServices extends CoreServices {
  alerts: AlertScheduler;
  audioPlayer: AudioPlayer;
  deviceStatus: DeviceStatusReporter;
  media: MediaService;
  sync: SyncService;
  /** Loads the stored state once. After a failure, the next call tries again. */
  initializeState(): Promise<void>;
  isStateInitialized(): boolean;
}

export function createAppServices(adapters: PlatformAdapters): AppServices {
  const core = createCoreServices(adapters);
  const media = new MediaService(core);
  watchState(core.store, selectUserId, userId =>
    adapters.crashReporter.setUserId(userId),
  );
  watchLateItems(core);
  let initialization: Promise<void> | undefined;
  let isInitialized = false;

  async function loadState(): Promise<void> {
    await core.persistence.loadState();
    core.store.dispatch(refreshClock());
    if (!core.store.getState().session.identity) {
      // The iOS keychain keeps the token of an uninstalled app.
      core.tokenStore.deleteToken().catch(adapters.crashReporter.reportError);
    }
    isInitialized = true;
  }

  return {
    ...core,
    alerts: createAlertScheduler(core),
    audioPlayer: new AudioPlayer(core, media),
    deviceStatus: createDeviceStatusReporter(core),
    media,
    sync: createSyncService(core),
    initializeState() {
      initialization ??= loadState().catch(error => {
        initialization = undefined;
        throw error;
      });
      return initialization;
    },
    isStateInitialized: () => isInitialized,
  };
}

/** Starts everything that runs while the screens are mounted. The state must be initialized. */
export function startAppServices(services: AppServices): Unsubscribe {
  const { adapters, audioPlayer, store } = services;
  return combineSubscriptions([
    startClock(services),
    services.sync.start(),
    services.media.start(),
    services.alerts.start(),
    services.deviceStatus.start(),
    watchDueItems(services, audioPlayer),
    adapters.links.subscribe(url =>
      store.dispatch(updateRuntime({ pendingLink: parseAppLink(url) })),
    ),
    adapters.appState.subscribe(isForeground => {
      if (!isForeground) {
        audioPlayer.stopPlayback();
      }
    }),
  ]);
}
