import { wallClockAt } from '../calendar/workingDay';
import type { MessageText } from '../contract/messages';
import type { Shift } from '../contract/shifts';
import type { Workspace } from '../contract/workspaces';
import { formatDayWithWeekday } from '../text/format';
import type { Translate } from '../text/translate';
import { formatSpan } from './format';
import { claimedAt, type ClockTap } from './taps';

export type ShiftChange = 'added' | 'corrected' | 'voided';

/** What a person is told when a manager changes their hours. */
export function shiftChangeText(
  t: Translate,
  workspace: string,
  { change, shift, reason }: { change: ShiftChange; shift: Shift; reason: string },
): MessageText {
  const times = `${formatDayWithWeekday(t, shift.date)} · ${formatSpan(shift, shift.clockIn, shift.clockOut)}`;
  return {
    title: t(`shifts.${change}Title`, { workspace }),
    body: `${times}\n${t('leave.because', { reason })}`,
  };
}

/** What managers are told of a tap that fits no shift. */
export function strayTapText(
  t: Translate,
  workspace: Workspace,
  name: string,
  tap: ClockTap,
): MessageText {
  const { date, time } = wallClockAt(workspace, claimedAt(tap));
  return {
    title: t('shifts.strayTitle', { workspace: workspace.name, name }),
    body: t('shifts.stray', {
      tap: t(`shifts.${tap.kind}`),
      day: formatDayWithWeekday(t, date),
      time,
    }),
  };
}
