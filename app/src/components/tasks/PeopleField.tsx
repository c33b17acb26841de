import { useNavigation } from '@react-navigation/native';
import { toggled } from '@tikir/core/collections';
import type { Audience } from '@tikir/core/contract/tasks';
import { formatList } from '@tikir/core/text/format';
import Clock from 'lucide-react-native/icons/clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { FormFields } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useMembersQuery } from '../../store/api/members';
import { Chip } from '../common/Chip';
import { Chips } from '../common/Chips';
import { Field } from '../fields/Field';
import { PickedBox } from '../fields/PickedBox';
import { PickerSheet } from '../fields/PickerSheet';
import { useOnMemberAdded } from '../members/useOnMemberAdded';
import type { AssignmentValues } from './taskValues';

const MOST_CHIPS = 12;

/** Who does a task: the shift, everyone, or people by name. A large team gets a list with a search. */
export function PeopleField({ form }: { form: FormFields<AssignmentValues> }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { forClients } = useWorkspace().workspace;
  const [isPicking, setIsPicking] = useState(false);
  const members = useMembersQuery().currentData?.items.filter(({ active }) => active) ?? [];
  const options = members.map(({ id, displayName }) => ({ value: id, label: displayName }));
  const isSmallTeam = members.length <= MOST_CHIPS;
  const label = t('tasks.who');

  const { audience, completion } = form.values;
  const isGroup = audience === 'team' || audience === 'onShift';
  const { value: chosenIds, onChange: setChosenIds, error } = form.field('assigneeIds');
  const chosenNames = options
    .filter(({ value }) => chosenIds.includes(value))
    .map((option) => option.label);

  const togglePerson = (id: string): void => {
    form.field('audience').onChange('people');
    setChosenIds(toggled(chosenIds, id));
  };
  const toggleGroup = (group: Audience): void => {
    form.field('audience').onChange(audience === group ? 'people' : group);
    if (group === 'onShift' && !completion) form.field('completion').onChange('anyone');
    setChosenIds([]);
  };
  // Someone who is added from here is meant for this task.
  useOnMemberAdded(({ id }) => {
    if (!isGroup) togglePerson(id);
  });

  return (
    <Field label={label} error={error} help={isGroup ? t(`tasks.${audience}Help`) : undefined}>
      <Chips role="group" aria-label={label}>
        {(forClients ? (['team'] as const) : (['onShift', 'team'] as const)).map((group) => (
          <Chip
            key={group}
            role="checkbox"
            icon={group === 'team' ? Users : Clock}
            label={t(`tasks.${group}`)}
            chosen={audience === group}
            onPress={() => toggleGroup(group)}
          />
        ))}
        {isSmallTeam &&
          options.map((option) => (
            <Chip
              key={option.value}
              role="checkbox"
              label={option.label}
              chosen={chosenIds.includes(option.value)}
              onPress={() => togglePerson(option.value)}
            />
          ))}
        {isSmallTeam && (
          <Chip
            icon={UserPlus}
            label={t('members.add')}
            onPress={() => navigation.navigate('NewMember')}
          />
        )}
      </Chips>
      {!isSmallTeam && (
        <PickedBox
          label={label}
          icon={Users}
          picked={isGroup ? t(`tasks.${audience}`) : formatList(t, chosenNames, 3) || null}
          error={error}
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <PickerSheet
          many
          title={label}
          options={options}
          chosen={chosenIds}
          onPick={togglePerson}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
