import type { Minutes } from '@tikir/core/shifts/times';
import { formatDuration } from '@tikir/core/text/format';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { TotalCards } from '../reports/TotalCards';

export function Totals({ of: { workedMin, breakMin } }: { of: Minutes }): ReactNode {
  const t = useT();
  const figures = [
    { label: t('shifts.worked'), text: formatDuration(t, workedMin) },
    { label: t('shifts.breaks'), text: formatDuration(t, breakMin) },
  ];
  return <TotalCards figures={figures} />;
}
