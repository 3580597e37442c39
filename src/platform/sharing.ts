export interface SharedFile {
  /** The name that the recipient sees, with its extension. It can be any text. */
  fileName: string;
  mimeType: string;
  /** Bytes in memory, or the URI of an existing local file, which is left in place. */
  source: { bytes: Uint8Array<ArrayBuffer> } | { uri: string };
}

export interface SharingAdapter {
  /** Opens the system's share dialog. Resolves when it closes, also when the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens the system's viewer, or the share dialog when no viewer supports the file's type. */
  openFile(file: SharedFile): Promise<void>;
  /** Deletes the temporary copy of the last shared file. */
  deleteSharedCopy(): Promise<void>;
}
