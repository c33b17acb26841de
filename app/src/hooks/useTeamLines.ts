import { useIsFocused } from '@react-navigation/native';
import { isAwayOn } from '@tikir/core/instances/duty';
import { isListedOn } from '@tikir/core/instances/standing';
import { useMemo } from 'react';
import { useTeamTodayInfiniteQuery } from '../store/api/instances';
import { useMembersQuery } from '../store/api/members';
import { useReachQuery } from '../store/api/reminders';
import { useTasksQuery } from '../store/api/tasks';
import { selectOverlay } from '../store/queue/overlayInstances';
import { allOf, type Loadable } from './loadable';
import { teamLines, type TaskLine } from './taskLines';
import { useMoment } from './useMoment';
import { useReadMore } from './useReadMore';
import { useAppSelector, useT } from './useStore';

/** Everyone's current tasks, for a manager. A large team's come a page at a time. */
export function useTeamLines(): Loadable<TaskLine[]> & { readMore?: () => void } {
  const t = useT();
  const moment = useMoment();
  const overlay = useAppSelector(selectOverlay);
  // Out of view it follows no news, and keeps what it last showed.
  const pages = useTeamTodayInfiniteQuery(undefined, { skip: !useIsFocused() });
  const all = allOf({
    instances: { ...pages, currentData: pages.data },
    tasks: useTasksQuery(),
    members: useMembersQuery(),
    reach: useReachQuery(),
  });
  const { instances, tasks, members, reach } = all.currentData ?? {};

  const lines = useMemo(() => {
    if (!instances || !tasks || !members || !reach) return undefined;
    const awayIds = new Set(
      reach.items
        .filter(({ away }) => isAwayOn(away, moment.today))
        .map(({ memberId }) => memberId),
    );
    const people = members.items.map(({ id, displayName: name }) => ({
      id,
      displayName: awayIds.has(id) ? t('instances.awayName', { name }) : name,
    }));
    const listed = instances.pages
      .flatMap(({ items }) => items.map(overlay))
      .filter((one) => isListedOn(one, moment.today));
    return teamLines(listed, tasks.items, people, moment);
  }, [instances, tasks, members, reach, overlay, moment, t]);

  const readMore = useReadMore(pages);
  return {
    ...all,
    currentData: lines,
    readMore: pages.isError || pages.isUninitialized ? undefined : readMore,
  };
}
