import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { RangeSheet } from './RangeSheet';
import type { ReportChoice } from './ReportFilters';

interface Props {
  title: string;
  choice: Binding<ReportChoice>;
}

export function EmptyReport({ title, choice: { value, onChange } }: Props): ReactNode {
  const t = useT();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <EmptyState icon={ChartColumn} title={title} help={t('reports.emptyHelp')}>
      <Button label={t('reports.changeDates')} look="soft" onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <RangeSheet
          value={{ from: value.from, to: value.to }}
          onChange={(range) => onChange({ ...value, ...range })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </EmptyState>
  );
}
