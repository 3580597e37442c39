import alertSound from '../../../assets/sounds/alert.m4a';
import doneSound from '../../../assets/sounds/done.m4a';
import gateSound from '../../../assets/sounds/gate.m4a';
import { isCatalogRef } from '../../domain/tasks';
import type { Consumer } from '../../domain/types';
import type { MediaSource, Unsubscribe } from '../../platform/adapters';
import type { CoreServices } from '../coreServices';
import type { MediaService } from '../media/mediaService';
import { findMediaSource } from '../media/mediaSources';
import { waitForDelay } from '../waiting';

const SOUNDS = { alert: alertSound, done: doneSound, gate: gateSound };

// A recording that takes longer than this to download is replaced by speech.
const DOWNLOAD_TIMEOUT_MS = 1500;

export const ALERT_SOUND_DURATION_MS = 2000;

export interface Clip {
  /** Identifies the control that shows this clip as playing. */
  id: string;
  text: string;
  audioRef: string | null;
}

export type VoiceSettings = Pick<Consumer, 'voice' | 'speech_rate'>;

export const DEFAULT_VOICE_SETTINGS: VoiceSettings = {
  voice: 'builtin',
  speech_rate: 1,
};

function getAudioRef(
  { audioRef }: Clip,
  { voice }: VoiceSettings,
): string | null {
  return audioRef && isCatalogRef(audioRef) && voice === 'phone'
    ? null
    : audioRef;
}

/** The one owner of audio output. Starting a clip or a sound stops the previous one. */
export class AudioPlayer {
  private playback: { id: string; controller: AbortController } | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly services: CoreServices,
    private readonly media: MediaService,
  ) {}

  /**
   * Plays the recording or bundled clip, and speaks the text when there is none or it fails.
   * Resolves to false when playback was interrupted.
   */
  playClip(clip: Clip, settings: VoiceSettings): Promise<boolean> {
    const { audio, speech, crashReporter } = this.services.adapters;
    const ref = getAudioRef(clip, settings);
    const findSource = (): MediaSource | undefined =>
      ref ? findMediaSource(this.services, ref) : undefined;
    return this.runPlayback(clip.id, async signal => {
      if (ref && !isCatalogRef(ref) && findSource() === undefined) {
        await Promise.race([
          Promise.allSettled([this.media.fetchFile(ref)]),
          waitForDelay(DOWNLOAD_TIMEOUT_MS, signal),
        ]);
      }
      if (signal.aborted) {
        return;
      }
      const source = findSource();
      const options = { rate: settings.speech_rate, signal };
      if (source === undefined) {
        return speech.speakText(clip.text, options);
      }
      return audio.playAudio(source, options).catch(error => {
        crashReporter.reportError(error);
        return signal.aborted
          ? undefined
          : speech.speakText(clip.text, options);
      });
    });
  }

  /** Speaks a sentence that has no clip, unless it is being spoken. The sentence is its clip id. */
  speakText(text: string, settings: VoiceSettings): void {
    if (this.getPlayingId() !== text) {
      void this.playClip({ id: text, text, audioRef: null }, settings);
    }
  }

  playSound(name: keyof typeof SOUNDS): Promise<boolean> {
    return this.runPlayback(`sound:${name}`, signal =>
      this.services.adapters.audio.playAudio(SOUNDS[name], { rate: 1, signal }),
    );
  }

  /** With `clipId`, stops only that clip. */
  stopPlayback(clipId?: string): void {
    if (clipId === undefined || clipId === this.playback?.id) {
      this.setPlayback(null);
    }
  }

  getPlayingId(): string | null {
    return this.playback?.id ?? null;
  }

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  private async runPlayback(
    id: string,
    play: (signal: AbortSignal) => Promise<void>,
  ): Promise<boolean> {
    const playback = { id, controller: new AbortController() };
    this.setPlayback(playback);
    await play(playback.controller.signal).catch(
      this.services.adapters.crashReporter.reportError,
    );
    if (this.playback !== playback) {
      return false;
    }
    this.setPlayback(null);
    return true;
  }

  private setPlayback(playback: typeof this.playback): void {
    this.playback?.controller.abort();
    this.playback = playback;
    this.listeners.forEach(listener => listener());
  }
}
