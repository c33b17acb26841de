import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Account } from '@tikir/core/contract/accounts';
import { signedOut } from './session';
import { withSameParts } from './withSameParts';

interface AccountState {
  details: Account | null;
  workspaceId: string | null;
  /** Whether they answered "Not now" when asked to turn reminders on. */
  alertsPutOff: boolean;
}

const initialState: AccountState = { details: null, workspaceId: null, alertsPutOff: false };

/** The server refused something that the stored account says is allowed. */
export const accessDoubted = createAction('account/accessDoubted');

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    accountRead(account, { payload }: PayloadAction<Account>) {
      account.details = withSameParts(account.details, payload);
      const [only, another] = payload.memberships;
      if (only && !another) account.workspaceId = only.workspace.id;
    },
    workspaceChosen(account, { payload }: PayloadAction<string>) {
      account.workspaceId = payload;
    },
    alertsPutOff(account) {
      account.alertsPutOff = true;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { accountRead, workspaceChosen, alertsPutOff } = accountSlice.actions;
