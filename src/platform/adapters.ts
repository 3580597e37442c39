import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { PlannedNotification } from '../domain/notificationSchedule';
import type { MediaAdapters } from './media';
import type { SharingAdapter } from './sharing';

export type Unsubscribe = () => void;

/** An imported asset, or a URI. */
export type MediaSource = number | string;

export interface ServerConfig {
  url: string;
  /** Replaces axios's transport. Absent on a phone. */
  transport?: AxiosAdapter;
}

export interface ClockAdapter {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
  getTimeZone(): string;
}

export interface StorageAdapter {
  /** Returns every value by its key. */
  getAll(): Promise<Record<string, string>>;
  /** Writes all of `values` or none. */
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface KeychainAdapter {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface NetworkAdapter {
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppStateAdapter {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface LinkAdapter {
  /** Also delivers the link that launched the app. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens a web, mailto:, tel: or geo: URL in its app. Rejects when no app opens it. */
  openUrl(url: string): Promise<void>;
}

export interface AlertPermissions {
  notificationsEnabled: boolean;
  /** Always true on iOS. */
  exactAlarmsEnabled: boolean;
}

/** Android settings that can stop alerts. Both values are false on iOS. */
export interface PowerRestrictions {
  isBatteryOptimized: boolean;
  /** The manufacturer has its own power manager, whose setting cannot be read. */
  hasPowerManager: boolean;
}

export interface NotificationSettingsAdapter {
  getPermissions(): Promise<AlertPermissions>;
  /** Shows the system prompt, unless the user has answered it before. */
  requestPermission(): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  getPowerRestrictions(): Promise<PowerRestrictions>;
  openBatterySettings(): Promise<void>;
  openPowerManagerSettings(): Promise<void>;
}

export interface NotificationAdapter extends NotificationSettingsAdapter {
  /** Replaces a notification with the same id. */
  scheduleNotification(notification: PlannedNotification): Promise<void>;
  /** Lists scheduled and displayed notifications. */
  listNotificationIds(): Promise<string[]>;
  /** Removes a scheduled or displayed notification. */
  cancelNotification(id: string): Promise<void>;
  /** Reports each press on a notification while the app is in the foreground. */
  subscribeToPresses(listener: () => void): Unsubscribe;
}

export interface PlaybackOptions {
  /** 1 is normal speed. */
  rate: number;
  signal: AbortSignal;
}

export interface AudioAdapter {
  /** Resolves when playback ends or `signal` aborts. Rejects when `source` cannot be played. */
  playAudio(source: MediaSource, options: PlaybackOptions): Promise<void>;
  /** Returns the seconds of sound in an audio or video file. Rejects when it cannot be played. */
  readDuration(uri: string): Promise<number>;
}

export interface SpeechAdapter {
  /** Resolves when speech ends or `signal` aborts. */
  speakText(text: string, options: PlaybackOptions): Promise<void>;
}

export interface CrashReporterAdapter {
  reportError(error: unknown): void;
  /** Identifies the user in later reports. `null` clears the id. */
  setUserId(id: string | null): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, without a zone. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  isDark: boolean;
  onChange(value: string): void;
  /** Called when a picker that is a dialog closes. An inline picker stays open. */
  onClose(): void;
}

/** Everything that the app needs from its platform. Each entry point builds one. */
export interface PlatformAdapters extends MediaAdapters {
  server: ServerConfig;
  /** Shown to caregivers, such as "iPhone". */
  deviceName: string;
  appState: AppStateAdapter;
  audio: AudioAdapter;
  clock: ClockAdapter;
  crashReporter: CrashReporterAdapter;
  keychain: KeychainAdapter;
  links: LinkAdapter;
  network: NetworkAdapter;
  notifications: NotificationAdapter;
  sharing: SharingAdapter;
  speech: SpeechAdapter;
  storage: StorageAdapter;
  /** The picker is open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The screen stays on while this is mounted. */
  KeepAwake: ComponentType;
}
