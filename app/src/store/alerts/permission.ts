import type { Account } from '@tikir/core/contract/accounts';
import { callServer } from '../../services/api/callServer';
import { accountRead } from '../account';
import { selectTranslate } from '../selectors';
import type { Thunk } from '../types';
import { permissionRead } from './slice';

export function askForAlerts(): Thunk {
  return async (dispatch, getState, { device }) => {
    // Android shows its question only once a channel exists.
    await device.alerts.prepare(selectTranslate(getState()));
    dispatch(permissionRead(await device.alerts.ask()));
  };
}

/** Hands the server this phone's token. A phone that can't get one goes on ringing by itself. */
export function registerForPush(): Thunk {
  return async (dispatch, _getState, { device }) => {
    const deviceToken = await device.pushToken().catch(() => null);
    if (!deviceToken) return;
    const { data } = await dispatch(
      callServer<Account>({ method: 'POST', url: '/push/register', body: { deviceToken } }),
    );
    if (data) dispatch(accountRead(data));
  };
}
