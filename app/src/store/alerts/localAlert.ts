import { CLOCK_TOLERANCE_MIN } from '@tikir/core/calendar/actionTime';
import { addMinutes, MINUTE_MS } from '@tikir/core/calendar/instants';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import type { MessageText } from '@tikir/core/contract/messages';
import type { Alert } from '@tikir/core/reminders/phonePlan';
import { phoneReminderText } from '@tikir/core/reminders/wording';
import type { Translate } from '@tikir/core/text/translate';
import type { LocalAlert } from '../../services/device/alertTypes';
import type { RootState } from '../state/types';

/** How far the phone's clock is behind the server's. A small difference counts as none. */
export function selectClockErrorMin({ phone }: RootState): number {
  const minutes = Math.round(phone.clockOffsetMs / MINUTE_MS);
  return Math.abs(minutes) > CLOCK_TOLERANCE_MIN ? minutes : 0;
}

function wordsOf(
  t: Translate,
  { kind, agenda, instances, workspaceCount: count }: Alert,
): MessageText {
  const workspace = agenda.workspace.name;
  if (kind === 'reminder')
    return phoneReminderText(
      t,
      workspace,
      instances.map(({ title }) => title),
    );
  const title =
    count > 1 ? t('messages.summariesTitle', { count }) : t('messages.summaryTitle', { workspace });
  return { title, body: t('messages.phoneSummaryBody') };
}

/** A planned alert as the system takes it. The system rings by the phone's clock, right or wrong. */
export function toLocalAlert(t: Translate, alert: Alert, clockErrorMin: number): LocalAlert {
  const { kind, at, agenda, instances } = alert;
  return {
    id: `${kind}.${agenda.member.id}.${Date.parse(at)}`,
    at: addMinutes(at, -clockErrorMin),
    ...wordsOf(t, alert),
    subject: {
      kind,
      workspaceId: agenda.workspace.id,
      memberId: agenda.member.id,
      instanceIds: instances.map(({ id }) => id),
      day: workingDayAt(agenda.workspace, at),
    },
  };
}
