import type {
  AudioAdapter,
  SpeechAdapter,
} from '../../../../src/platform/adapters';

export const audioLog: string[] = [];

export const audioAdapter: AudioAdapter = {
  playAudio: (source, { rate, signal }) =>
    new Promise((resolve, reject) => {
      const audio = new Audio(String(source));
      audio.playbackRate = rate;
      audio.onplaying = () => audioLog.push(audio.src);
      audio.onended = () => resolve();
      signal.addEventListener('abort', () => {
        resolve();
        audio.pause();
      });
      audio.play().catch(reject);
    }),
  readDuration: uri =>
    new Promise((resolve, reject) => {
      const player = document.createElement('video');
      player.onloadedmetadata = () => resolve(player.duration);
      player.onerror = () => reject(new Error(`${uri} failed to load`));
      player.src = uri;
    }),
};

export const speechAdapter: SpeechAdapter = {
  speakText: (text, { rate, signal }) =>
    new Promise(resolve => {
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.rate = rate;
      // A browser without installed voices sends `error` instead of `end`.
      utterance.onend = utterance.onerror = () => resolve();
      signal.addEventListener('abort', () => speechSynthesis.cancel());
      audioLog.push(text);
      speechSynthesis.speak(utterance);
    }),
};
