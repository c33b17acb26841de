import { useNavigation } from '@react-navigation/native';
import { instantAt, wallClockAt } from '@tikir/core/calendar/workingDay';
import type { TimeFigures } from '@tikir/core/contract/timeReport';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { Button } from '../common/Button';

type Props = TimeFigures['absences'][number] & { memberId: string };

/** For a scheduled day with no shift, whose person may only have forgotten to press Start. */
export function AddWorkedShiftButton(scheduled: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { workspace } = useWorkspace();
  // Hours that begin before the day's start fall on the next calendar day.
  const { date } = wallClockAt(workspace, instantAt(workspace, scheduled.date, scheduled.start));
  return (
    <Button
      label={t('shifts.theyWorked')}
      look="soft"
      onPress={() => navigation.navigate('NewShift', { ...scheduled, date })}
    />
  );
}
