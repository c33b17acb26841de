import { useNavigation } from '@react-navigation/native';
import type { Template } from '@tikir/core/contract/library';
import type { Task } from '@tikir/core/contract/tasks';
import Check from 'lucide-react-native/icons/check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Button } from '../common/Button';
import { AddAllButton } from './AddAllButton';

/** What is left to do with a list: add it, choose its people, or go and see it. */
export function TemplateActions({ template }: { template: Template }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const isAdded = template.items.every(({ added }) => added);
  const needsPeople = template.unassignedTaskIds.length > 0;

  const choosePeople = (justAdded: Task[] = []): void => {
    const ids = [...template.unassignedTaskIds, ...justAdded.map(({ id }) => id)].join(',');
    if (ids && navigation.isFocused()) navigation.navigate('AssignList', { ids });
  };
  return (
    <>
      {!isAdded && <AddAllButton template={template} onAdded={choosePeople} />}
      {needsPeople && (
        <Button
          label={t('library.choosePeople')}
          icon={Users}
          look={isAdded ? 'filled' : 'soft'}
          onPress={choosePeople}
        />
      )}
      {isAdded && !needsPeople && (
        <Button
          label={t('library.seeAllTasks')}
          icon={Check}
          look="soft"
          tone="success"
          onPress={() => navigation.navigate('AllTasks')}
        />
      )}
    </>
  );
}
