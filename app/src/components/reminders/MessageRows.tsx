import { isAnswered } from '@tikir/core/instances/outcome';
import { isBehind } from '@tikir/core/instances/standing';
import { useState, type ReactNode } from 'react';
import type { TaskLine } from '../../hooks/taskLines';
import { useT } from '../../hooks/useStore';
import { Button } from '../common/Button';
import { TaskRow } from '../instances/TaskRow';

const FIRST_ROWS = 5;

/** What is behind, then what is open, then the rest. */
function urgencyOf({ instance, standing }: TaskLine): number {
  if (isAnswered(instance)) return 0;
  return isBehind(standing) ? 2 : 1;
}

interface Props {
  lines: TaskLine[];
  onOpen: (line: TaskLine) => void;
}

/** A message's tasks, the most urgent first. */
export function MessageRows({ lines, onOpen }: Props): ReactNode {
  const t = useT();
  const [rowCount, setRowCount] = useState(FIRST_ROWS);
  // Judged once, so that a row stays in its place when it is ticked.
  const [urgencies] = useState(() => new Map(lines.map((line) => [line.key, urgencyOf(line)])));
  const rows = [...lines].sort((a, b) => (urgencies.get(b.key) ?? 0) - (urgencies.get(a.key) ?? 0));
  return (
    <>
      {rows.slice(0, rowCount).map((line) => (
        <TaskRow key={line.key} line={line} onOpen={onOpen} />
      ))}
      {lines.length > rowCount && (
        <Button
          label={t('reminders.showAll', { count: lines.length })}
          look="plain"
          onPress={() => setRowCount(lines.length)}
        />
      )}
    </>
  );
}
