import { workingDayAt } from '@tikir/core/calendar/workingDay';
import type { Membership } from '@tikir/core/contract/accounts';
import { instancesOn } from '@tikir/core/instances/instancesOn';
import { snoozeEnd } from '@tikir/core/reminders/ringing';
import { showNotice } from '../../services/notices';
import { enqueue } from '../queue/enqueue';
import { readNow } from '../state/clock';
import { selectTranslate } from '../state/selectors';
import type { Thunk } from '../state/types';

export function snooze(
  { workspace, member }: Membership,
  instanceIds: string[],
  actionId?: string,
): Thunk {
  return async (dispatch, getState) => {
    const t = selectTranslate(getState());
    const now = dispatch(readNow());
    const agenda = getState().agendas[workspace.id];
    if (
      agenda &&
      !instancesOn(agenda, workingDayAt(workspace, now)).some(({ id }) => instanceIds.includes(id))
    )
      return showNotice({ tone: 'warning', text: t('refusals.period_ended') });
    if (!snoozeEnd(workspace, now))
      return showNotice({ tone: 'warning', text: t('refusals.day_ends_first') });
    await dispatch(enqueue(member, { kind: 'snooze', instanceIds }, actionId));
    showNotice({ text: t('reminders.snoozed') });
  };
}
