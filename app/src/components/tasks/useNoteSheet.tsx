import { useState, type ReactNode } from 'react';
import type { TaskLine } from './lines';
import { NoteSheet } from './NoteSheet';

/** The note sheet for a list of rows, and the function that opens it. */
export function useNoteSheet(): {
  openSheet: (line: TaskLine) => void;
  sheet: ReactNode;
} {
  const [line, setLine] = useState<TaskLine>();
  return {
    openSheet: setLine,
    sheet: line && <NoteSheet key={line.key} line={line} onClose={() => setLine(undefined)} />,
  };
}
