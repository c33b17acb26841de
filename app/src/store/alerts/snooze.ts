import type { Member } from '@tikir/core/contract/members';
import { showNotice } from '../../services/notices';
import { enqueue } from '../queue/enqueue';
import { selectTranslate } from '../selectors';
import type { Thunk } from '../types';

export function snooze(member: Member, instanceIds: string[], actionId?: string): Thunk {
  return async (dispatch, getState) => {
    await dispatch(enqueue(member, { kind: 'snooze', instanceIds }, actionId));
    showNotice({ text: selectTranslate(getState())('reminders.snoozed') });
  };
}
