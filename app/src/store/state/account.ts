import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { mayCreateWorkspace, type Account } from '@tikir/core/contract/accounts';
import isEqual from 'fast-deep-equal';
import { lostWorkspacesAfter, type LostWorkspace } from './lostWorkspaces';
import { signedOut } from './session';
import { withSameParts } from './withSameParts';

interface AccountState {
  details: Account | null;
  workspaceId: string | null;
  /** Whether they answered "Not now" when asked to turn reminders on. */
  alertsPutOff: boolean;
  /** The same, when asked to replace a temporary password. */
  passwordPutOff: boolean;
  /** Whether Telegram has been offered. Missing from a copy that the first release stored. */
  telegramPutOff?: boolean;
  /** Kept until they have read of it. A copy that the first release stored has none. */
  lost?: LostWorkspace[];
}

const initialState: AccountState = {
  details: null,
  workspaceId: null,
  alertsPutOff: false,
  passwordPutOff: false,
};

/** The server refused something that the stored account says is allowed. */
export const accessDoubted = createAction('account/accessDoubted');

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountRead(account, { payload }: PayloadAction<Account>) {
      const lost = lostWorkspacesAfter(account.lost ?? [], account.details, payload);
      if (!isEqual(lost, account.lost ?? [])) account.lost = lost;
      account.details = withSameParts(account.details, payload);
      const [only, another] = payload.memberships;
      if (only && !another) account.workspaceId = only.workspace.id;
    },
    workspaceChosen(account, { payload }: PayloadAction<string>) {
      account.workspaceId = payload;
    },
    workspaceDeleted({ details }, { payload }: PayloadAction<string>) {
      if (!details) return;
      details.memberships = details.memberships.filter(({ workspace }) => workspace.id !== payload);
    },
    lossRead(account, { payload }: PayloadAction<string>) {
      account.lost = account.lost?.filter(({ id }) => id !== payload);
    },
    alertsPutOff(account) {
      account.alertsPutOff = true;
    },
    telegramPutOff(account) {
      account.telegramPutOff = true;
    },
    passwordPutOff(account) {
      account.passwordPutOff = true;
    },
  },
  selectors: {
    selectMayCreateWorkspace: ({ details }) => details !== null && mayCreateWorkspace(details),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const {
  telegramPutOff,
  accountRead,
  workspaceChosen,
  workspaceDeleted,
  lossRead,
  alertsPutOff,
  passwordPutOff,
} = accountSlice.actions;
export const { selectMayCreateWorkspace } = accountSlice.selectors;
