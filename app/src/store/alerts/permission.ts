import { callServer } from '../api/callServer';
import { refreshAccount } from '../copies/refresh';
import { permissionRead } from '../state/alerts';
import { selectTranslate } from '../state/selectors';
import type { Thunk } from '../state/types';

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
      callServer({ method: 'POST', url: '/push/register', body: { deviceToken } }),
    );
    if (data) await dispatch(refreshAccount());
  };
}
