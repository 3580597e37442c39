import type { AppServices } from '../../src/services/appServices';
import type { PhoneSwitches } from './phoneSwitches';

/** What the panel, the end-to-end tests and the benchmarks can do with a preview phone. */
export interface PhoneControls {
  services: AppServices;
  /** The URL of each audio file and the text of each utterance that has started playing. */
  audioLog: string[];
  openLink(url: string): void;
  /** With `installationId`, the phone replaces the device that has it. */
  pairPhone(code: string, installationId?: string): Promise<void>;
  resetPhone(): Promise<void>;
  setSwitches(switches: Partial<PhoneSwitches>): void;
  setTextScale(textScale: number): void;
}

declare global {
  interface Window {
    phone: PhoneControls;
  }
}
