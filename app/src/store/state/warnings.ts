import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './session';

/** What went wrong in the background, and has yet to be shown. */
const initialState: string[] = [];

export const warningsSlice = createSlice({
  name: 'warnings',
  initialState,
  reducers: {
    warned: (warnings, { payload }: PayloadAction<string>) =>
      warnings.includes(payload) ? warnings : [...warnings, payload],
    warningRead: (warnings, { payload }: PayloadAction<string>) =>
      warnings.filter((warning) => warning !== payload),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { warned, warningRead } = warningsSlice.actions;
