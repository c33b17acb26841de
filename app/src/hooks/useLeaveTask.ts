import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back past the editor and the task's own page, to the list that led to them. */
export function useLeaveTask(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    const topFirst = [...(navigation.getState()?.routes ?? [])].reverse();
    const count = topFirst.findIndex(({ name }) => !['NewTask', 'EditTask', 'Task'].includes(name));
    navigation.dispatch(StackActions.pop(Math.max(count, 1)));
  }, [navigation]);
}
