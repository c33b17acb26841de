import { toggled, unique } from '@tikir/core/collections';
import { countsToday, isBehind } from '@tikir/core/instances/standing';
import type { Translate } from '@tikir/core/text/translate';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { TaskLine } from '../../hooks/taskLines';
import { useMoment } from '../../hooks/useMoment';
import { useT } from '../../hooks/useStore';
import { useVisitStart } from '../../hooks/useVisitStart';
import type { Tone } from '../../theme/themes';
import { FoldButton } from '../common/FoldButton';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { ListScreen, type ListFrameProps } from '../frames/ListScreen';
import type { Arrange, Fold, Group } from './arrange';
import { describePeople } from './describeLine';
import { TaskRow } from './TaskRow';
import { useNoteSheet } from './useNoteSheet';

type Entry = { key: string } & (
  | { kind: 'heading'; title: string; tone?: Tone; names?: string }
  | { kind: 'fold'; fold: Fold; title: string }
  | { kind: 'line'; line: TaskLine; hideNames: boolean }
);

function foldTitle(t: Translate, fold: Fold, lines: TaskLine[]): string {
  const count = lines.length;
  const late = lines.filter(({ standing }) => isBehind(standing)).length;
  if (fold === 'otherShifts' && late > 0) return t('instances.otherShiftsLate', { count, late });

  const isAllDone = fold === 'answered' && lines.every(({ instance }) => instance.state === 'done');
  return t(isAllDone ? 'instances.doneFold' : `instances.${fold}`, { count });
}

function entriesOf(t: Translate, group: Group, openFolds: Fold[]): Entry[] {
  const rows = (hideNames: boolean): Entry[] =>
    group.lines.map((line) => ({ kind: 'line', key: line.key, line, hideNames }));
  if ('fold' in group) {
    const { fold, lines } = group;
    const title = foldTitle(t, fold, lines);
    return [
      { kind: 'fold', key: fold, fold, title },
      ...(openFolds.includes(fold) ? rows(false) : []),
    ];
  }
  const { key, title, tone, lines } = group;
  if (!title) return rows(false);
  // Where every row is the same people's, the heading names them once.
  const [first, other] = unique(lines.map((line) => describePeople(t, line)));
  const names = other === undefined && lines.length > 1 ? first : undefined;
  return [{ kind: 'heading', key, title, tone, names }, ...rows(Boolean(names))];
}

interface Props extends ListFrameProps {
  lines: TaskLine[];
  arrange: Arrange;
  onEndReached?: () => void;
}

/** A screen that is a day's list of tasks. */
export function TaskList({ lines, arrange, ...frame }: Props): ReactNode {
  const t = useT();
  const { openSheet, sheet } = useNoteSheet();
  const [chosenFolds, setChosenFolds] = useState<Fold[] | null>(null);
  const groups = arrange(t, lines, useMoment(), useVisitStart()).filter(
    (group) => group.lines.length > 0,
  );
  // With nothing due today, a folded list would look empty.
  const isQuietDay = !lines.some(({ standing }) => countsToday(standing));
  const openFolds = chosenFolds ?? (isQuietDay ? ['later', 'answeredEarlier'] : []);

  const render = (entry: Entry): ReactElement => {
    switch (entry.kind) {
      case 'heading':
        return (
          <Row spread wrap gap={4}>
            <Text variant="row" role="heading" tone={entry.tone}>
              {entry.title}
            </Text>
            {entry.names ? <Text variant="quiet">{entry.names}</Text> : null}
          </Row>
        );
      case 'fold':
        return (
          <FoldButton
            title={entry.title}
            isOpen={openFolds.includes(entry.fold)}
            onPress={() => setChosenFolds(toggled(openFolds, entry.fold))}
          />
        );
      case 'line':
        return <TaskRow line={entry.line} onOpen={openSheet} hideNames={entry.hideNames} />;
    }
  };

  return (
    <>
      <ListScreen
        items={groups.flatMap((group) => entriesOf(t, group, openFolds))}
        keyOf={({ key }) => key}
        render={render}
        {...frame}
      />
      {sheet}
    </>
  );
}
