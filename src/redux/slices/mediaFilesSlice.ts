import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MediaKind } from '../../domain/types';

export interface MediaFile {
  ref: string;
  kind: MediaKind;
  byteCount: number;
  durationSeconds: number | null;
  storedTime: number;
  isOnServer: boolean;
}

const initialState: Record<string, MediaFile> = {};

/** The files in this phone's durable storage, by ref. */
export const mediaFilesSlice = createSlice({
  name: 'mediaFiles',
  initialState,
  reducers: {
    addMediaFile(state, { payload: file }: PayloadAction<MediaFile>) {
      state[file.ref] = file;
    },
    setIsOnServer(
      state,
      { payload }: PayloadAction<{ refs: string[]; isOnServer: boolean }>,
    ) {
      for (const file of payload.refs.flatMap(ref => state[ref] ?? [])) {
        file.isOnServer = payload.isOnServer;
      }
    },
    removeMediaFiles(state, { payload: refs }: PayloadAction<string[]>) {
      refs.forEach(ref => delete state[ref]);
    },
  },
});

export const { addMediaFile, setIsOnServer, removeMediaFiles } =
  mediaFilesSlice.actions;
