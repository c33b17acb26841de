import { useNavigation } from '@react-navigation/native';
import { groupBy } from '@tikir/core/collections';
import type { Task } from '@tikir/core/contract/tasks';
import { matchesSearch } from '@tikir/core/text/letters';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListPlus from 'lucide-react-native/icons/list-plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Chip } from '../../components/common/Chip';
import { Chips } from '../../components/common/Chips';
import { Column, Row } from '../../components/common/Layout';
import { NoMatches } from '../../components/common/NoMatches';
import { Waiting } from '../../components/common/Waiting';
import { SearchBox } from '../../components/fields/SearchBox';
import { ListScreen } from '../../components/frames/ListScreen';
import { DefinitionRow } from '../../components/tasks/DefinitionRow';
import { FirstTask } from '../../components/tasks/FirstTask';
import { ListHeading } from '../../components/tasks/ListHeading';
import { allOf } from '../../hooks/loadable';
import { useT } from '../../hooks/useStore';
import { useMembersQuery } from '../../store/api/members';
import { useTasksQuery } from '../../store/api/tasks';

/** A list's heading when it has no `task`, else one of the list's rows. */
interface Entry {
  list: [Task, ...Task[]];
  task?: Task;
}

function entriesOf(lists: Entry['list'][], search: string): Entry[] {
  return lists.flatMap((list) => {
    const found = list.filter((task) => matchesSearch(`${task.title} ${task.list ?? ''}`, search));
    return found.length > 0 ? [{ list }, ...found.map((task) => ({ list, task }))] : [];
  });
}

export function AllTasksScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const query = allOf({ tasks: useTasksQuery(), members: useMembersQuery() });
  const [search, setSearch] = useState('');
  const [isReordering, setIsReordering] = useState(false);
  const tasks = query.currentData?.tasks.items.filter(({ finished }) => !finished) ?? [];
  const lists = [...groupBy(tasks, ({ list }) => list).values()];
  const members = query.currentData?.members.items ?? [];

  const tools = tasks.length > 1 && (
    <Row gap={8}>
      <Column fill>
        <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
      </Column>
      <Chip
        role="checkbox"
        icon={ArrowUpDown}
        label={t('tasks.reorder')}
        chosen={isReordering}
        onPress={() => setIsReordering(!isReordering)}
      />
    </Row>
  );
  const header = (
    <>
      <Chips>
        <Chip
          icon={ListPlus}
          label={t('lists.newList')}
          onPress={() => navigation.navigate('NewList')}
        />
        {tasks.length > 0 && (
          <Chip
            icon={Lightbulb}
            label={t('library.title')}
            onPress={() => navigation.navigate('Library')}
          />
        )}
      </Chips>
      {tools}
    </>
  );
  const whyEmpty = (): ReactElement => {
    if (!query.currentData) return <Waiting query={query} />;
    return tasks.length === 0 ? <FirstTask /> : <NoMatches />;
  };

  return (
    <ListScreen
      items={entriesOf(lists, tasks.length > 1 ? search : '')}
      keyOf={({ list, task }) => task?.id ?? `list ${list[0].list ?? ''}`}
      render={({ list, task }) =>
        task ? (
          <DefinitionRow task={task} list={list} members={members} isReordering={isReordering} />
        ) : (
          <ListHeading list={list} lists={lists} isReordering={isReordering} />
        )
      }
      header={header}
      empty={whyEmpty()}
      add={
        tasks.length > 0
          ? { label: t('tasks.add'), onPress: () => navigation.navigate('NewTask') }
          : undefined
      }
    />
  );
}
