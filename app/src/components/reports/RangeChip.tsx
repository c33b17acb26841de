import type { DayRange } from '@tikir/core/calendar/days';
import { quickRangeOf } from '@tikir/core/reports/quickRanges';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { Chip } from '../common/Chip';
import { RangeSheet } from './RangeSheet';

export function RangeChip(range: Binding<DayRange>): ReactNode {
  const t = useT();
  const { today } = useWorkspace();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`reports.${quickRangeOf(range.value, today) ?? 'custom'}`);
  return (
    <>
      <Chip
        icon={CalendarRange}
        label={label}
        spokenLabel={`${t('reports.dates')}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RangeSheet {...range} onClose={() => setIsOpen(false)} />}
    </>
  );
}
