import { wallClockAt, type Calendar } from '@tikir/core/calendar/workingDay';
import type { Correction, ShiftTimes } from '@tikir/core/contract/shifts';
import { formatSpan } from '@tikir/core/shifts/format';
import { formatDay } from '@tikir/core/text/format';
import type { Translate } from '@tikir/core/text/translate';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

function describeTimes(
  t: Translate,
  calendar: Calendar,
  { clockIn, clockOut, breaks }: ShiftTimes,
): string {
  const day = formatDay(t, wallClockAt(calendar, clockIn).date);
  return [
    `${day} ${formatSpan(calendar, clockIn, clockOut)}`,
    ...breaks.map(({ start, end }) => `${t('shifts.break')} ${formatSpan(calendar, start, end)}`),
  ].join(' · ');
}

interface Props {
  correction: Correction;
  calendar: Calendar;
  isVoiding: boolean;
}

export function CorrectionCard({ correction, calendar, isVoiding }: Props): ReactNode {
  const t = useT();
  const when = useWhen();
  const { managerName, reason, at, before } = correction;
  const name = managerName ?? t('shifts.formerManager');
  const edit = before ? 'shifts.correctedBy' : 'shifts.addedBy';
  return (
    <Card>
      <Caption title={t(isVoiding ? 'shifts.voidedBy' : edit, { name })} help={when(at)} />
      <Text selectable>“{reason}”</Text>
      {before && !isVoiding && (
        <Text variant="quiet">
          {t('shifts.before', { times: describeTimes(t, calendar, before) })}
        </Text>
      )}
    </Card>
  );
}
