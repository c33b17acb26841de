import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@tikir/core/languages';
import { serverAnswered } from './session';

/** What belongs to the phone rather than to a person, and so outlives a sign-out. */
interface Phone {
  language: Language | null;
  workspaceCode: string | null;
  clockOffsetMs: number;
  exactAlarmsOffered: boolean;
}

const initialState: Phone = {
  language: null,
  workspaceCode: null,
  clockOffsetMs: 0,
  exactAlarmsOffered: false,
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    languageChosen(phone, { payload }: PayloadAction<Language>) {
      phone.language = payload;
    },
    exactAlarmsOffered(phone) {
      phone.exactAlarmsOffered = true;
    },
    workspaceCodeUsed(phone, { payload }: PayloadAction<string | null>) {
      phone.workspaceCode = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(serverAnswered, (phone, { payload }) => {
      // A call only bounds the offset, so it moves no further than it must. A slow call can't spoil it.
      const least = Date.parse(payload.serverTime) - Date.parse(payload.answeredAt);
      const most = Date.parse(payload.serverTime) - Date.parse(payload.askedAt);
      phone.clockOffsetMs = Math.min(Math.max(phone.clockOffsetMs, least), most);
    }),
});

export const { languageChosen, exactAlarmsOffered, workspaceCodeUsed } = phoneSlice.actions;
