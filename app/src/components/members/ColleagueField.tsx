import type { Member } from '@tikir/core/contract/members';
import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { ChoiceField } from '../fields/ChoiceField';
import { PickerField } from '../fields/PickerField';
import { MOST_WITHOUT_SEARCH } from '../fields/SearchBox';

interface Props extends Binding<string> {
  label: string;
  people: Member[];
  /** Inside a sheet, over which no picker may open. */
  asChips?: boolean;
}

/** One of some people, or nobody. A small team's are a tap away. */
export function ColleagueField({ label, people, asChips, ...binding }: Props): ReactNode {
  const t = useT();
  if (people.length === 0) return null;
  const options = [
    { value: '', label: t('lists.nobody') },
    ...people.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  const Chooser = people.length > MOST_WITHOUT_SEARCH && !asChips ? PickerField : ChoiceField;
  return <Chooser label={label} options={options} {...binding} />;
}
