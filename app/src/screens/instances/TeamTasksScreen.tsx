import { useNavigation, useRoute } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { Column, Row } from '../../components/common/Layout';
import { NoMatches } from '../../components/common/NoMatches';
import { Waiting } from '../../components/common/Waiting';
import { byList } from '../../components/instances/arrange';
import { DayProgress } from '../../components/instances/DayProgress';
import { NO_FILTERS, passes } from '../../components/instances/filters';
import { TaskFilters } from '../../components/instances/TaskFilters';
import { TaskList } from '../../components/instances/TaskList';
import { FirstTask } from '../../components/tasks/FirstTask';
import { useT } from '../../hooks/useStore';
import { useTeamLines } from '../../hooks/useTeamLines';
import { useOverviewQuery } from '../../store/api/summary';
import { useTasksQuery } from '../../store/api/tasks';
import { TOUCH_SIZE } from '../../theme/themes';

const SCREENFUL = 10;

function TeamTasks({ list }: { list?: string }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const query = useTeamLines();
  const hasNoTasks = useTasksQuery().currentData?.items.length === 0;
  const [filters, setFilters] = useState(NO_FILTERS);
  const overview = useOverviewQuery().currentData;
  const lines = query.currentData ?? [];

  const showEveryList = (): void => navigation.navigate('Tabs', { screen: 'Tasks', params: {} });
  const showAll = (): void => {
    setFilters(NO_FILTERS);
    showEveryList();
  };
  const shown = lines
    .filter(({ task }) => list === undefined || list === (task?.list ?? ''))
    .filter((line) => passes(line, filters));

  // A filter that leaves little to scroll would otherwise never reach the later pages.
  const readOn = shown.length < SCREENFUL ? query.readMore : undefined;
  useEffect(() => readOn?.(), [readOn]);

  const header = !hasNoTasks && (
    <>
      <Row gap={4}>
        <Column fill>
          {overview && (
            <DayProgress
              title={t('common.today')}
              done={overview.doneCount}
              total={overview.dueCount}
            />
          )}
        </Column>
        <IconButton
          icon={Lightbulb}
          tone="primary"
          label={t('library.title')}
          onPress={() => navigation.navigate('Library')}
        />
      </Row>
      {lines.length > 0 && (
        <TaskFilters filters={filters} onChange={setFilters}>
          {list !== undefined && (
            <Chip
              role="checkbox"
              label={list || t('instances.noList')}
              chosen
              onPress={showEveryList}
            />
          )}
        </TaskFilters>
      )}
    </>
  );

  const whyEmpty = (): ReactElement => {
    if (!query.currentData) return <Waiting query={query} />;
    if (hasNoTasks) return <FirstTask />;
    if (lines.length === 0)
      return (
        <EmptyState
          icon={Coffee}
          title={t('instances.none')}
          help={t('instances.noneForTeamHelp')}
        />
      );
    return (
      <NoMatches>
        <Button label={t('instances.clearFilters')} look="soft" onPress={showAll} />
      </NoMatches>
    );
  };

  const footer = !hasNoTasks && (
    <Row gap={8}>
      <Button
        label={t('tasks.all')}
        style={styles.low}
        look="soft"
        fill
        onPress={() => navigation.navigate('AllTasks')}
      />
      <Button
        label={t('tasks.add')}
        fill
        onPress={() => navigation.navigate('NewTask')}
        style={styles.low}
      />
    </Row>
  );

  return (
    <TaskList
      lines={shown}
      arrange={byList}
      header={header}
      empty={whyEmpty()}
      afterItems={hasNoTasks && lines.length > 0 ? <FirstTask /> : undefined}
      footer={footer}
      onEndReached={query.readMore}
    />
  );
}

export function TeamTasksScreen(): ReactNode {
  const { list }: { list?: string } = useRoute().params ?? {};
  // The key clears the filters, which could hide the list that a link leads to.
  return <TeamTasks key={list} list={list} />;
}

const styles = StyleSheet.create({ low: { minHeight: TOUCH_SIZE, paddingHorizontal: 8 } });
