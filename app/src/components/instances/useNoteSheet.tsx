import type { TaskActionKind } from '@tikir/core/contract/instances';
import { useCallback, useState, type ReactNode } from 'react';
import type { TaskLine } from '../../hooks/taskLines';
import { NoteSheet } from './NoteSheet';

/** The note sheet for a list of rows, and the function that opens it, on its main action or another. */
export function useNoteSheet(): {
  openSheet: (line: TaskLine, kind?: TaskActionKind) => void;
  sheet: ReactNode;
} {
  const [opened, setOpened] = useState<{ line: TaskLine; kind?: TaskActionKind }>();
  return {
    openSheet: useCallback((line, kind) => setOpened({ line, kind }), []),
    sheet: opened && (
      <NoteSheet key={opened.line.key} {...opened} onClose={() => setOpened(undefined)} />
    ),
  };
}
