import { daysBetween, type Day, type DayRange } from '../calendar/days';
import type { Leave } from '../contract/leave';
import type { MessageText } from '../contract/messages';
import { formatDays } from '../text/formatDays';
import type { Translate } from '../text/translate';

/** "3 days", counting the first and the last. */
export function describeLength(t: Translate, { from, to }: DayRange): string {
  return t('leave.days', { count: daysBetween(from, to) + 1 });
}

/** "Annual leave: 15–17 March" */
export function describeLeave(t: Translate, leave: Leave, today: Day): string {
  return `${t(`leave.${leave.type}`)}: ${formatDays(t, leave, today)}`;
}

/** What the other side is told of a request that was just made, taken back or decided. */
export function leaveText(t: Translate, workspace: string, leave: Leave, today: Day): MessageText {
  const what = describeLeave(t, leave, today);
  if (leave.state === 'pending' || !leave.decidedBy) {
    const title = leave.state === 'pending' ? 'leave.requestedTitle' : 'leave.withdrawnTitle';
    // The note may be about someone's health, so it stays off lock screens and out of Telegram.
    return {
      title: t(title, { workspace, name: leave.displayName }),
      body: `${what} (${describeLength(t, leave)})`,
    };
  }
  const reason = leave.declineReason;
  return {
    title: t(`leave.${leave.state}Title`, { workspace }),
    body: reason ? `${what}\n${t('leave.because', { reason })}` : what,
  };
}
