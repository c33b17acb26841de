import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { startOfMinute, toInstant, type Instant } from '@tikir/core/calendar/instants';
import type { News } from '@tikir/core/contract/news';
import type { Language } from '@tikir/core/languages';

export interface SignIn {
  token: string;
  userId: string;
}

interface Session {
  /** Whether storage has been read. Nothing shows before that. */
  restored: boolean;
  /** Whether the keystore failed when asked for the sign-in, which leaves storage unread. */
  keystoreFailed: boolean;
  signIn: SignIn | null;
  /** Why the server ended the last sign-in, if it did. */
  endedBecause: string | null;
  phoneLanguage: Language;
  /** Whether the last call got an answer. */
  online: boolean;
  /** The server's time as best known, to the minute. */
  minute: Instant;
  /** What the last check for news was told. */
  news: News | null;
}

/** The server's clock, read at some moment between two readings of the phone's. */
interface ClockReadings {
  askedAt: Instant;
  serverTime: Instant;
  answeredAt: Instant;
}

const initialState: Session = {
  restored: false,
  keystoreFailed: false,
  signIn: null,
  endedBecause: null,
  phoneLanguage: 'en',
  online: true,
  minute: toInstant(0),
  news: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    keystoreFailed(session, { payload }: PayloadAction<{ phoneLanguage: Language }>) {
      session.phoneLanguage = payload.phoneLanguage;
      session.keystoreFailed = true;
    },
    signedIn(session, { payload }: PayloadAction<SignIn>) {
      session.signIn = payload;
      session.endedBecause = null;
    },
    signedOut(session, { payload }: PayloadAction<{ because: string | null }>) {
      session.signIn = null;
      session.endedBecause = payload.because;
    },
    serverAnswered(session, _readings: PayloadAction<ClockReadings>) {
      session.online = true;
    },
    serverUnreachable(session) {
      session.online = false;
    },
    newsRead(session, { payload }: PayloadAction<News>) {
      session.news = payload;
    },
    clockRead(session, { payload }: PayloadAction<Instant>) {
      session.minute = startOfMinute(payload);
    },
  },
});

export const {
  newsRead,
  keystoreFailed,
  signedIn,
  signedOut,
  serverAnswered,
  serverUnreachable,
  clockRead,
} = sessionSlice.actions;
