import type { MediaKind } from '../domain/types';

/** A stored file is in durable storage under a name. Any other URI is that of a temporary file. */
export interface FileAdapter {
  /** The URI can change between launches, so only the name is persisted. */
  getStoredUri(name: string): string;
  listStoredNames(): Promise<string[]>;
  /** Moves a temporary file to durable storage, and replaces a file of that name. */
  storeFile(uri: string, name: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  getByteCount(uri: string): Promise<number>;
  /** Returns one character per byte. The range must be within the file. */
  readBinaryString(
    uri: string,
    offset: number,
    length: number,
  ): Promise<string>;
  /** Returns lowercase hexadecimal. */
  calculateSha256(uri: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(byteCount: number): void;
}

/** Streams files. Both methods resolve for any HTTP status, and reject on abort or a lost connection. */
export interface TransferAdapter {
  uploadFile(
    uri: string,
    request: TransferRequest,
  ): Promise<{ status: number; body: string }>;
  /** Writes the response to a temporary file called `name`. A rejection leaves no file. */
  downloadFile(
    name: string,
    request: TransferRequest,
  ): Promise<{ status: number; uri: string }>;
}

export type PickRequest =
  | { source: 'camera' | 'library'; kind: 'picture' | 'video' }
  | { source: 'files'; kind: MediaKind };

/** A temporary copy, which the app may move or delete. */
export interface PickedFile {
  uri: string;
  name: string;
}

export interface PickerAdapter {
  /** Resolves to null when the user cancels. */
  pickFile(request: PickRequest): Promise<PickedFile | null>;
}

export interface ResizerAdapter {
  /** Returns the URI of an upright temporary copy without metadata. It never enlarges. */
  resizePicture(
    uri: string,
    options: { maxSidePixels: number; format: 'jpg' | 'png' },
  ): Promise<string>;
}

export interface RecordingProgress {
  elapsedSeconds: number;
  /** Relative to full scale, so 0 is the loudest. */
  decibels: number;
}

export interface Recording {
  /** Returns the URI of a temporary file. Call it once. */
  stopRecording(): Promise<string>;
}

export interface RecorderAdapter {
  startRecording(
    onProgress: (progress: RecordingProgress) => void,
  ): Promise<Recording>;
}

export type CapturePermission = 'camera' | 'microphone';

export interface PermissionAdapter {
  /** Shows the system prompt when it may. Resolves to true when access is granted. */
  requestPermission(permission: CapturePermission): Promise<boolean>;
  openSettings(): Promise<void>;
}

export interface MediaAdapters {
  files: FileAdapter;
  permissions: PermissionAdapter;
  picker: PickerAdapter;
  recorder: RecorderAdapter;
  resizer: ResizerAdapter;
  transfer: TransferAdapter;
}
