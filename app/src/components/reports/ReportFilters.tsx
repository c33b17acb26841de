import type { DayRange } from '@tikir/core/calendar/days';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { Chips } from '../common/Chips';
import { Column } from '../common/Layout';
import { ChoiceChips } from '../fields/ChoiceField';
import { MemberChip } from '../members/MemberChip';
import { RangeChip } from './RangeChip';
import { TaskChip, type TaskChoice } from './TaskChip';

const KINDS = ['tasks', 'time'] as const;

export interface ReportChoice extends DayRange, TaskChoice {
  kind: (typeof KINDS)[number];
  /** Everyone, unless given. */
  memberId?: string;
}

export function ReportFilters({ value, onChange }: Binding<ReportChoice>): ReactNode {
  const t = useT();
  const { forClients } = useWorkspace().workspace;
  const change = (changes: Partial<ReportChoice>): void => onChange({ ...value, ...changes });
  return (
    <Column gap={0}>
      {!forClients && (
        <ChoiceChips
          label={t('reports.title')}
          options={KINDS.map((kind) => ({ value: kind, label: t(`reports.${kind}`) }))}
          value={value.kind}
          onChange={(kind) => change({ kind })}
        />
      )}
      <Chips>
        <RangeChip value={{ from: value.from, to: value.to }} onChange={change} />
        <MemberChip
          value={value.memberId ?? null}
          onChange={(memberId) => change({ memberId: memberId ?? undefined })}
        />
        {value.kind === 'tasks' && <TaskChip value={value} onChange={change} />}
      </Chips>
    </Column>
  );
}
