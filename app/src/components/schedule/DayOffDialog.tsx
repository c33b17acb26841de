import type { Day } from '@tikir/core/calendar/days';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { useGiveDayOffMutation } from '../../store/api/schedule';
import { ConfirmDialog } from '../common/ConfirmDialog';

export function DayOffDialog({ date, onClose }: { date: Day; onClose: () => void }): ReactNode {
  const t = useT();
  const [giveDayOff] = useGiveDayOffMutation();
  return (
    <ConfirmDialog
      title={formatDayWithWeekday(t, date)}
      help={t('schedule.dayOffForAllHelp')}
      confirmLabel={t('schedule.dayOffForAll')}
      onConfirm={() => giveDayOff({ date }).unwrap()}
      onClose={onClose}
    />
  );
}
