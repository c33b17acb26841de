import type { PersonWeek } from '@tikir/core/contract/schedule';
import { memo, type ReactNode } from 'react';
import type { ChosenCell } from './CellSheet';
import { GridCell } from './GridCell';
import { GridLine } from './GridLine';

interface Props {
  person: PersonWeek;
  onChoose: (chosen: ChosenCell) => void;
}

export const PersonRow = memo(function PersonRow({ person, onChoose }: Props): ReactNode {
  return (
    <GridLine name={person.displayName}>
      {person.cells.map((cell) => (
        <GridCell
          key={cell.date}
          name={person.displayName}
          cell={cell}
          onPress={() => onChoose({ person, cell })}
        />
      ))}
    </GridLine>
  );
});
