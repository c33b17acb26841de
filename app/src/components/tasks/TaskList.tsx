import { toggled } from '@tikir/core/collections';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { FoldButton } from '../common/FoldButton';
import { Section } from '../common/Section';
import { ListScreen, type ListFrameProps } from '../frames/ListScreen';
import { arrange, dueLines, type Entry, type Fold } from './arrange';
import type { TaskLine } from './lines';
import { TaskRow } from './TaskRow';
import { useNoteSheet } from './useNoteSheet';

/** A screen that is a day's list of tasks. */
export function TaskList({ lines, ...frame }: ListFrameProps & { lines: TaskLine[] }): ReactNode {
  const t = useT();
  const open = useWorkspace();
  const { openSheet, sheet } = useNoteSheet();
  const [chosenFolds, setChosenFolds] = useState<Fold[] | null>(null);
  // With nothing due today, a folded list would look empty.
  const openFolds =
    chosenFolds ?? (dueLines(lines, open).length === 0 ? ['later', 'doneEarlier'] : []);

  const render = (entry: Entry): ReactElement => {
    switch (entry.kind) {
      case 'heading':
        return <Section title={entry.title} tone={entry.tone} />;
      case 'fold':
        return (
          <FoldButton
            title={entry.title}
            isOpen={entry.isOpen}
            onPress={() => setChosenFolds(toggled(openFolds, entry.key))}
          />
        );
      case 'line':
        return <TaskRow line={entry.line} onOpen={openSheet} />;
    }
  };
  return (
    <>
      <ListScreen
        items={arrange(t, lines, open, openFolds)}
        keyOf={({ key }) => key}
        render={render}
        {...frame}
      />
      {sheet}
    </>
  );
}
