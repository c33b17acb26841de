import Search from 'lucide-react-native/icons/search';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Chip } from '../common/Chip';
import { ChipLine } from '../common/Chips';
import { Column } from '../common/Layout';
import { SearchBox } from '../fields/SearchBox';
import { MemberChip } from '../members/MemberChip';
import type { Filters } from './filters';

const STATES = ['open', 'done', 'unable'] as const;

interface Props extends PropsWithChildren {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

/** Its children are chips that stand before its own. */
export function TaskFilters({ filters, onChange, children }: Props): ReactNode {
  const t = useT();
  const change = (changes: Partial<Filters>): void => onChange({ ...filters, ...changes });
  const [isSearching, setIsSearching] = useState(false);
  const toggleSearch = (): void => {
    setIsSearching(!isSearching);
    change({ search: '' });
  };

  return (
    <Column gap={6}>
      <ChipLine>
        {children}
        <Chip
          role="checkbox"
          icon={Search}
          label={t('common.search')}
          chosen={isSearching}
          onPress={toggleSearch}
        />
        <MemberChip value={filters.memberId} onChange={(memberId) => change({ memberId })} />
        {STATES.map((state) => (
          <Chip
            key={state}
            role="checkbox"
            label={t(`instances.${state}`)}
            chosen={filters.state === state}
            onPress={() => change({ state: filters.state === state ? null : state })}
          />
        ))}
        <Chip
          role="checkbox"
          label={t('instances.hasNote')}
          chosen={filters.hasNote}
          onPress={() => change({ hasNote: !filters.hasNote })}
        />
      </ChipLine>
      {isSearching && (
        <SearchBox
          autoFocus
          label={t('instances.search')}
          value={filters.search}
          onChange={(search) => change({ search })}
        />
      )}
    </Column>
  );
}
