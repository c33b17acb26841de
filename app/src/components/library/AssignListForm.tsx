import { useNavigation } from '@react-navigation/native';
import { bulkTaskChangesSchema, type Task } from '@tikir/core/contract/tasks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useChangeTasksMutation } from '../../services/api/tasks';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { askingWhoMustDoIt, CompletionField } from '../editor/CompletionField';
import { PeopleField } from '../editor/PeopleField';
import { ReminderTimeField } from '../editor/ReminderTimeField';
import type { TaskValues } from '../editor/taskValues';
import { FormScreen } from '../frames/FormScreen';

const schema = askingWhoMustDoIt(bulkTaskChangesSchema.omit({ taskIds: true }));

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
  // A coaching list is never offered as shared, which would show the clients to each other.
  const isPrivate = first.completion === 'everyone';
  const initial: Pick<TaskValues, 'assigneeIds' | 'completion' | 'reminderTime'> = {
    assigneeIds: [],
    completion: isPrivate ? 'everyone' : undefined,
    reminderTime: first.reminderTime,
  };
  const form = useSchemaForm({
    schema,
    initial,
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
      <PeopleField {...form.field('assigneeIds')} />
      {isPrivate && <Banner tone="primary" icon={Lock} text={t('library.eachTheirOwn')} />}
      {!isPrivate && form.values.assigneeIds.length > 1 && (
        <CompletionField {...form.field('completion')} />
      )}
      <ReminderTimeField {...form.field('reminderTime')} />
      <Column gap={6}>
        <Button label={t('library.skip')} look="soft" onPress={navigation.goBack} />
        <Text variant="quiet" centred>
          {t('library.skipHelp')}
        </Text>
      </Column>
    </FormScreen>
  );
}
