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

/** For managers, of a request that was just made or taken back. */
export function requestText(
  t: Translate,
  workspace: string,
  leave: Leave,
  today: Day,
): MessageText {
  const title = leave.state === 'pending' ? 'leave.requestedTitle' : 'leave.withdrawnTitle';
  // The note may be about someone's health, so it stays off lock screens and out of Telegram.
  return {
    title: t(title, { workspace, name: leave.displayName }),
    body: `${describeLeave(t, leave, today)} (${describeLength(t, leave)})`,
  };
}

/** For its person, of leave that a manager has just approved, declined or cancelled. */
export function decisionText(
  t: Translate,
  workspace: string,
  leave: Leave,
  today: Day,
): MessageText {
  const what = describeLeave(t, leave, today);
  const reason = leave.declineReason;
  return {
    title: t(`leave.${leave.state}Title`, { workspace }),
    body: reason ? `${what}\n${t('leave.because', { reason })}` : what,
  };
}
