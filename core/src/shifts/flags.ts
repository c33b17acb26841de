import type { Shift } from '../contract/shifts';
import type { TimeReportDay } from '../contract/timeReport';
import { formatDuration } from '../text/format';
import type { Translate } from '../text/translate';

export type Flagged = Partial<
  Pick<TimeReportDay, 'needsReview' | 'lateMin' | 'earlyMin' | 'corrected'> & Pick<Shift, 'voided'>
>;

interface Flag {
  label: string;
  tone: 'danger' | 'warning' | 'neutral';
}

/** What stands out about a day or a shift. */
export function flagsOf(
  t: Translate,
  { needsReview, lateMin, earlyMin, corrected, voided }: Flagged,
): Flag[] {
  if (voided) return [{ tone: 'neutral', label: t('shifts.voided') }];
  const flags: Flag[] = [];
  if (needsReview) flags.push({ tone: 'danger', label: t('shifts.needsReview') });
  if (lateMin)
    flags.push({
      tone: 'warning',
      label: t('shifts.late', { duration: formatDuration(t, lateMin) }),
    });
  if (earlyMin)
    flags.push({
      tone: 'warning',
      label: t('shifts.early', { duration: formatDuration(t, earlyMin) }),
    });
  if (corrected) flags.push({ tone: 'neutral', label: t('shifts.corrected') });
  return flags;
}

/** The same in one line, such as "12 min late · Corrected". Empty if nothing stands out. */
export function describeFlags(t: Translate, day: Flagged): string {
  return flagsOf(t, day)
    .map(({ label }) => label)
    .join(' · ');
}

export function toneOfFlags({
  needsReview,
  lateMin,
  earlyMin,
}: Flagged): 'danger' | 'warning' | undefined {
  if (needsReview) return 'danger';
  return lateMin || earlyMin ? 'warning' : undefined;
}
