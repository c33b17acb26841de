import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Row } from '../../components/common/Layout';
import { NoMatches } from '../../components/common/NoMatches';
import { Waiting } from '../../components/common/Waiting';
import { DayProgress } from '../../components/tasks/DayProgress';
import { NO_FILTERS, passes } from '../../components/tasks/filters';
import { FirstTask } from '../../components/tasks/FirstTask';
import { TaskFilters } from '../../components/tasks/TaskFilters';
import { TaskList } from '../../components/tasks/TaskList';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useT } from '../../hooks/useStore';
import { useTeamLines } from '../../hooks/useTeamLines';
import { useTasksQuery } from '../../services/api/tasks';

export function TeamTasksScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const query = useTeamLines();
  const hasNoTasks = useTasksQuery().currentData?.items.length === 0;
  const [filters, setFilters] = useState(NO_FILTERS);
  useRefetchOnReturn(query.refetch);
  const lines = query.currentData ?? [];

  const header = !hasNoTasks && (
    <>
      <Row wrap gap={8}>
        <Button
          label={t('tasks.all')}
          look="soft"
          fill
          onPress={() => navigation.navigate('AllTasks')}
        />
        <Button
          label={t('library.title')}
          look="soft"
          fill
          onPress={() => navigation.navigate('Library')}
        />
      </Row>
      <DayProgress lines={lines} />
      {lines.length > 0 && <TaskFilters filters={filters} onChange={setFilters} />}
    </>
  );

  const whyEmpty = (): ReactElement => {
    if (!query.currentData) return <Waiting query={query} />;
    if (hasNoTasks) return <FirstTask />;
    if (lines.length === 0)
      return <EmptyState icon={Coffee} title={t('tasks.none')} help={t('tasks.noneForTeamHelp')} />;
    return (
      <NoMatches>
        <Button
          label={t('tasks.clearFilters')}
          look="soft"
          onPress={() => setFilters(NO_FILTERS)}
        />
      </NoMatches>
    );
  };

  const add =
    hasNoTasks && lines.length === 0
      ? undefined
      : { label: t('tasks.add'), onPress: () => navigation.navigate('NewTask') };
  return (
    <TaskList
      lines={lines.filter((line) => passes(line, filters))}
      header={header}
      empty={whyEmpty()}
      add={add}
    />
  );
}
