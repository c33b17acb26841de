import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TaskActionKind } from '@tikir/core/contract/instances';
import { signedOut } from './session';

interface Draft {
  key: string;
  text: string;
  /** For an edit, the note that it was begun over. Once that has changed, the draft is stale. */
  over?: string | null;
}

const MOST_DRAFTS = 50;

/** Half-typed notes, oldest first. */
const initialState: Draft[] = [];

/** A tick and "Couldn't do it" share one draft, since the same box serves both. */
export function draftKey(instanceId: string, kind: TaskActionKind | 'reading'): string {
  return `${instanceId} ${kind === 'unable' ? 'complete' : kind}`;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftTyped: (drafts, { payload }: PayloadAction<Draft>) =>
      [...drafts.filter(({ key }) => key !== payload.key), payload].slice(-MOST_DRAFTS),
    draftUsed: (drafts, { payload }: PayloadAction<string>) =>
      drafts.filter(({ key }) => key !== payload),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { draftTyped, draftUsed } = draftsSlice.actions;
