import { useNavigation } from '@react-navigation/native';
import { toggled, unique } from '@tikir/core/collections';
import { formatList } from '@tikir/core/text/format';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useMembersQuery } from '../../services/api/members';
import { Chip } from '../common/Chip';
import { Chips } from '../common/Chips';
import { Field } from '../fields/Field';
import { PickedBox } from '../fields/PickedBox';
import { PickerSheet } from '../fields/PickerSheet';

const MOST_CHIPS = 12;

/** Who does a task: a chip for each person in a small team, and a list with a search in a large one. */
export function PeopleField({ value, onChange, error }: Binding<string[]>): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const [isPicking, setIsPicking] = useState(false);
  const members = useMembersQuery().currentData?.items.filter(({ active }) => active) ?? [];
  const options = members.map(({ id, displayName }) => ({ value: id, label: displayName }));
  const staffIds = members.filter(({ role }) => role === 'employee').map(({ id }) => id);
  const chosen = options.filter((option) => value.includes(option.value)).map(({ label }) => label);
  const isSmallTeam = members.length <= MOST_CHIPS;
  const label = t('editor.who');
  const toggle = (id: string): void => onChange(toggled(value, id));

  return (
    <Field label={label} error={error}>
      {!isSmallTeam && (
        <PickedBox
          label={label}
          icon={Users}
          picked={formatList(t, chosen, 3) || null}
          error={error}
          onPress={() => setIsPicking(true)}
        />
      )}
      <Chips role="group" aria-label={label}>
        {isSmallTeam &&
          options.map((option) => (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              chosen={value.includes(option.value)}
              onPress={() => toggle(option.value)}
            />
          ))}
        {staffIds.length > 2 && (
          <Chip
            icon={Users}
            label={t('editor.allStaff')}
            onPress={() => onChange(unique([...value, ...staffIds]))}
          />
        )}
        {isSmallTeam && (
          <Chip
            icon={UserPlus}
            label={t('team.add')}
            onPress={() => navigation.navigate('NewPerson')}
          />
        )}
      </Chips>
      {isPicking && (
        <PickerSheet
          many
          title={label}
          options={options}
          chosen={value}
          onPick={toggle}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
