import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { api, EVERY_READ } from '../store/api/api';
import { catchUp } from '../store/catchUp';
import { useTheme } from '../theme/useTheme';
import { useAppDispatch } from './useStore';

export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  const { ink } = useTheme().tones.primary;
  const [refreshing, setRefreshing] = useState(false);

  const refresh = (): void => {
    setRefreshing(true);
    dispatch(api.util.invalidateTags(EVERY_READ));
    void dispatch(catchUp()).finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl refreshing={refreshing} onRefresh={refresh} tintColor={ink} colors={[ink]} />
  );
}
