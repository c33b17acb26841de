import { addMinutes, type Instant } from '@tikir/core/calendar/instants';
import type { Membership } from '@tikir/core/contract/accounts';
import type { Agenda } from '@tikir/core/contract/agenda';
import { planAlerts } from '@tikir/core/reminders/phonePlan';
import { isAnswered } from '@tikir/core/tasks/outcome';
import isEqual from 'fast-deep-equal';
import { callServer } from '../../services/api/callServer';
import { readNow } from '../clock';
import { agendasWithQueue } from '../queue/overlay';
import { selectTranslate } from '../selectors';
import type { RootState, Thunk } from '../types';
import { warned } from '../warnings';
import { selectClockErrorMin, toLocalAlert } from './localAlert';
import { permissionRead, planReported } from './slice';

/** A phone that the server pushes to schedules nothing, so that there is one alert either way. */
export function ringsItself({ alerts, account }: RootState, { member }: Membership): boolean {
  return (
    alerts.permission === 'granted' && account.details?.push !== 'registered' && member.pushEnabled
  );
}

/** Tells the server, so that a manager can see whose phone has picked a reminder up. */
function reportPlan({ workspace, revision }: Agenda, coversUntil: Instant | null): Thunk {
  return async (dispatch, getState) => {
    const { alerts, session } = getState();
    const workspaceId = workspace.id;
    const report = { revision, coversUntil };
    if (!session.online || !session.signIn || isEqual(alerts.reported[workspaceId], report)) return;

    const { error } = await dispatch(
      callServer({ method: 'PUT', url: '/reminders/phone-plan', body: report, workspaceId }),
    );
    if (!error) dispatch(planReported({ workspaceId, report }));
  };
}

/** Brings the system's notifications into line with the agendas and the queue. */
export function replan({ afresh = false } = {}): Thunk {
  return async (dispatch, getState, { device, locks }) => {
    const reports = await locks.alerts
      .runExclusive(async () => {
        dispatch(permissionRead(await device.alerts.permission()));
        const state = getState();
        if (state.alerts.permission === 'unsupported') return [];
        if (!state.session.signIn) await device.alerts.clear();

        const t = selectTranslate(state);
        const now = dispatch(readNow());
        const agendas = agendasWithQueue(state, now);
        const plan = planAlerts(
          agendas.filter((agenda) => ringsItself(state, agenda)),
          now,
        );
        const answered = agendas.flatMap(({ instances }) => instances.filter(isAnswered));

        await device.alerts.prepare(t);
        const clockErrorMin = selectClockErrorMin(state);
        const alerts = plan.alerts.map((alert) => toLocalAlert(t, alert, clockErrorMin));
        await device.alerts.schedule(alerts, {
          plannedFrom: addMinutes(now, -clockErrorMin),
          phoneNow: device.now(),
          afresh,
        });
        await device.alerts.withdrawAbout(new Set(answered.map(({ id }) => id)));
        return agendas.map((agenda) =>
          reportPlan(agenda, ringsItself(state, agenda) ? plan.coversUntil : null),
        );
      })
      .catch(() => {
        dispatch(warned(selectTranslate(getState())('device.couldNotSetAlerts')));
        return Object.values(getState().agendas).map((agenda) => reportPlan(agenda, null));
      });
    // Outside the lock, so that a poor signal never delays cancelling an alert.
    for (const report of reports) await dispatch(report);
  };
}
