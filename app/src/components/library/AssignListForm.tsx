import { useNavigation } from '@react-navigation/native';
import { bulkTaskChangesSchema, givenToSomeone, type Task } from '@tikir/core/contract/tasks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useChangeTasksMutation } from '../../store/api/tasks';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { FormScreen } from '../frames/FormScreen';
import { AssignmentFields } from '../tasks/AssignmentFields';
import { askingWhoMustDoIt } from '../tasks/CompletionField';
import { assignmentOf } from '../tasks/taskValues';

const assignmentSchema = givenToSomeone(bulkTaskChangesSchema.omit({ taskIds: true }));

interface Props {
  taskIds: string[];
  /** The first of those tasks, which stands for the list. */
  first: Task;
}

/** Gives a whole list its people and its reminder time in one step. */
export function AssignListForm({ taskIds, first }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const closeSaved = useCloseSaved();
  const [changeTasks] = useChangeTasksMutation();
  const { workspace } = useWorkspace();
  const form = useSchemaForm({
    schema: askingWhoMustDoIt(assignmentSchema, workspace),
    initial: assignmentOf(first),
    save: (changes) =>
      changeTasks({ ...changes, taskIds })
        .unwrap()
        .then(closeSaved),
  });

  return (
    <FormScreen form={form}>
      <Card tone="success">
        <Caption
          picture={<IconTile icon={CircleCheck} tone="success" />}
          title={t('library.tasksAdded', { count: taskIds.length })}
          help={first.list}
        />
      </Card>
      <AssignmentFields form={form} />
      {workspace.forClients && (
        <Banner tone="primary" icon={Lock} text={t('library.eachTheirOwn')} />
      )}
      <Column gap={6}>
        <Button label={t('library.skip')} look="soft" onPress={navigation.goBack} />
        <Text variant="quiet" centred>
          {t('library.skipHelp')}
        </Text>
      </Column>
    </FormScreen>
  );
}
