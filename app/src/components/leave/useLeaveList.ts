import type { Leave, LeaveQuery } from '@tikir/core/contract/leave';
import type { Loadable } from '../../hooks/loadable';
import { useLive } from '../../hooks/useLive';
import { useReadMore } from '../../hooks/useReadMore';
import { useRefetchOnReturn } from '../../hooks/useRefetchOnReturn';
import { useLeaveInfiniteQuery } from '../../store/api/leave';

interface LeaveList extends Loadable<Leave[]> {
  /** Missing once the last page has come. */
  readMore?: () => void;
}

export function useLeaveList(filter: LeaveQuery): LeaveList {
  const query = useLeaveInfiniteQuery(filter, useLive());
  const readMore = useReadMore(query);
  useRefetchOnReturn(query.refetch);
  return {
    currentData: query.currentData?.pages.flatMap(({ items }) => items),
    error: query.error,
    refetch: query.refetch,
    readMore,
  };
}
