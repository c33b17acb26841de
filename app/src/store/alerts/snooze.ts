import type { Membership } from '@tikir/core/contract/accounts';
import { snoozeEnd } from '@tikir/core/reminders/ringing';
import { showNotice } from '../../services/notices';
import { readNow } from '../clock';
import { enqueue } from '../queue/enqueue';
import { selectTranslate } from '../selectors';
import type { Thunk } from '../types';

export function snooze(
  { workspace, member }: Membership,
  instanceIds: string[],
  actionId?: string,
): Thunk {
  return async (dispatch, getState) => {
    const t = selectTranslate(getState());
    if (!snoozeEnd(workspace, dispatch(readNow())))
      return showNotice({ tone: 'warning', text: t('refusals.day_ends_first') });
    await dispatch(enqueue(member, { kind: 'snooze', instanceIds }, actionId));
    showNotice({ text: t('reminders.snoozed') });
  };
}
