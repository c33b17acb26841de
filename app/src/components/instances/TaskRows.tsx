import type { ReactNode } from 'react';
import type { TaskLine } from '../../hooks/taskLines';
import { TaskRow } from './TaskRow';
import { useNoteSheet } from './useNoteSheet';

/** A few of one person's rows inside another screen, which can be ticked in place. */
export function TaskRows({ lines }: { lines: TaskLine[] }): ReactNode {
  const { openSheet, sheet } = useNoteSheet();
  return (
    <>
      {lines.map((line) => (
        <TaskRow key={line.key} line={line} onOpen={openSheet} hideNames />
      ))}
      {sheet}
    </>
  );
}
