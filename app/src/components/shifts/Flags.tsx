import type { BoardEntry } from '@tikir/core/contract/board';
import type { TimeReportDay } from '@tikir/core/contract/timeReport';
import { formatDuration } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Badge } from '../common/Badge';
import { Row } from '../common/Layout';

type Flag = 'needsReview' | 'lateMin' | 'earlyMin' | 'corrected' | 'openTasks';

/** What stands out about a person, a day or a shift, if anything does. */
export function Flags({ of }: { of: Partial<Pick<TimeReportDay & BoardEntry, Flag>> }): ReactNode {
  const t = useT();
  const { needsReview, lateMin = 0, earlyMin = 0, corrected, openTasks = 0 } = of;
  if (![needsReview, lateMin, earlyMin, corrected, openTasks].some(Boolean)) return null;
  return (
    <Row wrap gap={6}>
      {openTasks > 0 && (
        <Badge tone="primary" label={t('shifts.openTasks', { count: openTasks })} />
      )}
      {needsReview && <Badge tone="danger" label={t('shifts.needsReview')} />}
      {lateMin > 0 && (
        <Badge tone="warning" label={t('shifts.late', { duration: formatDuration(t, lateMin) })} />
      )}
      {earlyMin > 0 && (
        <Badge
          tone="warning"
          label={t('shifts.early', { duration: formatDuration(t, earlyMin) })}
        />
      )}
      {corrected && <Badge label={t('shifts.corrected')} />}
    </Row>
  );
}
