import { addMinutes } from '@tikir/core/calendar/instants';
import type { Membership } from '@tikir/core/contract/accounts';
import type { Agenda } from '@tikir/core/contract/agenda';
import { isAnswered } from '@tikir/core/instances/outcome';
import { planAlerts, planReportOf, type PhonePlan } from '@tikir/core/reminders/phonePlan';
import isEqual from 'fast-deep-equal';
import { callServer } from '../api/callServer';
import { selectWithQueue } from '../queue/overlayInstances';
import { permissionRead, planReported } from '../state/alerts';
import { readNow } from '../state/clock';
import { selectTranslate, selectWorkspaceId } from '../state/selectors';
import type { RootState, Thunk } from '../state/types';
import { warned } from '../state/warnings';
import { selectClockErrorMin, toLocalAlert } from './localAlert';

/** A phone that the server pushes to schedules nothing, so that there is one alert either way. */
export function ringsItself({ alerts, account }: RootState, { member }: Membership): boolean {
  return (
    alerts.permission === 'granted' && account.details?.push !== 'registered' && member.pushEnabled
  );
}

/** Tells the server, so that a manager can see whose phone has picked a reminder up. */
function reportPlan(agenda: Agenda, plan: PhonePlan | null): Thunk {
  return async (dispatch, getState) => {
    const { alerts, session } = getState();
    const workspaceId = agenda.workspace.id;
    const report = { ...planReportOf(agenda, plan), turnedOff: alerts.permission === 'denied' };
    const hasReminders = agenda.tasks.some(({ reminderTime }) => reminderTime);
    // Or an owner of many branches would report to each on every launch.
    if (!hasReminders && workspaceId !== selectWorkspaceId(getState())) return;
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
        const agendas = Object.values(state.agendas).map((agenda) =>
          selectWithQueue(state)(agenda, now),
        );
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
          reportPlan(agenda, ringsItself(state, agenda) ? plan : null),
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
