import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { generateId } from '../../domain/ids';

export type AppearancePreference = 'system' | 'light' | 'dark';

interface InstallationState {
  id: string;
  appearance: AppearancePreference;
  /** Multiplies the system's font scale. */
  textScale: number;
}

/** Values of this installation, which survive a sign-out. */
export const installationSlice = createSlice({
  name: 'installation',
  initialState: (): InstallationState => ({
    id: generateId(),
    appearance: 'system',
    textScale: 1,
  }),
  reducers: {
    setAppearance(
      state,
      { payload: appearance }: PayloadAction<AppearancePreference>,
    ) {
      state.appearance = appearance;
    },
    setTextScale(state, { payload: textScale }: PayloadAction<number>) {
      state.textScale = textScale;
    },
  },
});

export const { setAppearance, setTextScale } = installationSlice.actions;
