import { SERVER_TIME_HEADER } from '@tikir/core/contract/common';
import { errorReplySchema, type ErrorReply } from '@tikir/core/contract/refusal';
import { create, type AxiosInstance } from 'axios';
import { accessDoubted } from '../state/account';
import { keepTime } from '../state/clock';
import { selectLanguage, selectTranslate, selectWorkspaceId } from '../state/selectors';
import { serverAnswered, serverUnreachable, signedOut } from '../state/session';
import type { Thunk } from '../state/types';

const TIMEOUT_MS = 15_000;

export interface Call {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  params?: object;
  body?: object;
  /** The open workspace, unless given. */
  workspaceId?: string;
  /** The signed-in person's, unless given. A call with its own is answered though they sign out meanwhile. */
  token?: string;
  /** Makes a repeat of the call take effect once. */
  actionId?: string;
  /** For a call that may rightly take longer than most. */
  timeoutMs?: number;
}

export interface CallError extends ErrorReply {
  /** Null when no reply of ours came. */
  status: number | null;
}

export type CallResult<Reply> =
  { data: Reply; error?: undefined } | { data?: undefined; error: CallError };

export function createClient(serverUrl: string): AxiosInstance {
  return create({ baseURL: serverUrl, timeout: TIMEOUT_MS, validateStatus: null });
}

/** Makes one call. It never rejects: a failure comes back as an error in the reader's words. */
export function callServer<Reply>(call: Call): Thunk<Promise<CallResult<Reply>>> {
  return async (dispatch, getState, { client, device }) => {
    const state = getState();
    const token = call.token ?? state.session.signIn?.token;
    const headers = {
      Authorization: token && `Bearer ${token}`,
      'X-Workspace-Id': call.workspaceId ?? selectWorkspaceId(state),
      'Accept-Language': selectLanguage(state),
      'Idempotency-Key': call.actionId,
    };
    const { method = 'GET', url, params, timeoutMs: timeout } = call;
    const data = method === 'GET' ? undefined : (call.body ?? {});
    const askedAt = device.now();
    const reply = await client
      .request({ method, url, params, data, headers, timeout })
      .catch(() => null);

    // A reply that outlives its sign-in must not reach whoever uses the phone next.
    const isStale = !call.token && getState().session.signIn !== state.session.signIn;
    const serverTime: string | undefined = reply?.headers[SERVER_TIME_HEADER];
    if (!reply || !serverTime || typeof reply.data !== 'object' || isStale) {
      if (!isStale) dispatch(serverUnreachable());
      const message = selectTranslate(state)('common.needsNetwork');
      return { error: { status: null, code: 'no_connection', message } };
    }

    dispatch(serverAnswered({ askedAt, serverTime, answeredAt: device.now() }));
    dispatch(keepTime());
    if (reply.status < 300) return { data: reply.data };

    const error = { ...errorReplySchema.parse(reply.data), status: reply.status };
    if (error.code === 'not_signed_in' && !call.token)
      dispatch(signedOut({ because: error.message }));
    const isAboutAccess = error.status === 403 || error.code === 'workspace_not_found';
    if (isAboutAccess && url !== '/me') dispatch(accessDoubted());
    return { error };
  };
}
