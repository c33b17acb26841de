import { refreshEverything } from '../store/copies/refresh';
import type { Loadable } from './loadable';
import { useAppDispatch, useAppSelector, useT } from './useStore';

/** Data that the phone keeps a copy of, in a query's shape. It is missing only until first read. */
export function useStored<Data>(currentData: Data | undefined): Loadable<Data> {
  const t = useT();
  const dispatch = useAppDispatch();
  const online = useAppSelector(({ session }) => session.online);
  return {
    currentData,
    error: online ? undefined : { code: 'no_connection', message: t('common.needsNetwork') },
    refetch: () => dispatch(refreshEverything()),
  };
}
