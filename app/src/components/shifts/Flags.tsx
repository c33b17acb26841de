import type { BoardEntry } from '@tikir/core/contract/board';
import { flagsOf, type Flagged } from '@tikir/core/shifts/flags';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Badge } from '../common/Badge';
import { Row } from '../common/Layout';

/** What stands out about a person, a day or a shift, if anything does. */
export function Flags({
  of,
}: {
  of: Flagged & Partial<Pick<BoardEntry, 'openTasks' | 'notInYet'>>;
}): ReactNode {
  const t = useT();
  const { openTasks: count = 0, notInYet } = of;
  const flags = flagsOf(t, of);
  if (flags.length === 0 && count === 0 && !notInYet) return null;
  return (
    <Row wrap gap={6}>
      {notInYet && <Badge tone="warning" label={t('shifts.notInYet')} />}
      {count > 0 && <Badge tone="primary" label={t('shifts.openTasks', { count })} />}
      {flags.map((flag) => (
        <Badge key={flag.label} {...flag} />
      ))}
    </Row>
  );
}
