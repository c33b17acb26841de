import type {
  Account,
  Provider,
  ProviderSignIn,
  SignInReply,
  StaffSignIn,
} from '@tikir/core/contract/accounts';
import type { KeyValueStore } from '../../services/device/device';
import { callServer, type Call } from '../api/callServer';
import { accountRead } from '../state/account';
import { workspaceCodeUsed } from '../state/phone';
import { selectLanguage, selectOwnActions, selectTranslate } from '../state/selectors';
import { signedIn, signedOut, type SignIn } from '../state/session';
import type { Thunk } from '../state/types';
import { parseStored } from '../storage/readStored';
import { dropAction } from '../storage/storedQueue';

const SECRET_KEY = 'tikir.signIn';

/** Null if nobody is signed in. Rejects if the keystore won't say, as on an iPhone not yet unlocked. */
export async function readSignIn(secrets: KeyValueStore): Promise<SignIn | null> {
  return parseStored(await secrets.getItem(SECRET_KEY));
}

export function forgetSignIn(): Thunk {
  return (_dispatch, _getState, { device }) => device.secrets.removeItem(SECRET_KEY);
}

/** Rejects with the server's refusal. */
function signIn(url: string, body: object): Thunk {
  return async (dispatch, getState, { device }) => {
    const ask = async <Reply>(call: Call): Promise<Reply> => {
      const result = await dispatch(callServer<Reply>(call));
      if (result.error) throw result.error;
      return result.data;
    };

    const { token } = await ask<SignInReply>({ method: 'POST', url, body });
    let account = await ask<Account>({ url: '/me', token });
    if (!account.language) {
      // So that their messages come in the language in which they read the app.
      const language = selectLanguage(getState());
      account = await ask<Account>({ method: 'PATCH', url: '/me', body: { language }, token });
    }

    const details = { token, userId: account.userId };
    await device.secrets.setItem(SECRET_KEY, JSON.stringify(details));
    dispatch(signedIn(details));
    dispatch(accountRead(account));
  };
}

export function signInAsStaff(input: StaffSignIn): Thunk {
  return async (dispatch) => {
    await dispatch(signIn('/auth/staff', input));
    dispatch(workspaceCodeUsed(input.workspaceCode || null));
  };
}

export function signInAsOwner(provider: Provider, proof: ProviderSignIn): Thunk {
  return signIn(`/auth/${provider}`, proof);
}

/** Rejects with the server's refusal. */
export function deleteAccount(): Thunk {
  return async (dispatch, getState) => {
    const state = getState();
    // Another call may be first to learn that the account has gone, and sign them out.
    const token = state.session.signIn?.token;
    const { error } = await dispatch(callServer({ method: 'DELETE', url: '/me', token }));
    if (error) throw error;

    dispatch(signedOut({ because: selectTranslate(state)('branches.accountDeleted') }));
    // Nobody can sign in to send these now.
    for (const action of selectOwnActions(state)) {
      await dispatch(dropAction(action));
    }
  };
}
