import type { Member } from '@tikir/core/contract/members';
import isEqual from 'fast-deep-equal';
import { useState, type ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { showNotice } from '../../services/notices';
import { useChangeMemberMutation, useMembersQuery } from '../../store/api/members';
import { useTakeOverTasksMutation, useTasksQuery } from '../../store/api/tasks';
import { Banner } from '../common/Banner';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { ColleagueField } from './ColleagueField';

const MOST_TITLES = 8;

/** Asks before deactivating someone, and offers to hand over the tasks that would be left with nobody. */
export function DeactivateDialog({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const t = useT();
  const [changeMember] = useChangeMemberMutation();
  const [takeOverTasks] = useTakeOverTasksMutation();
  const [heirId, setHeirId] = useState('');
  const { forClients } = useWorkspace().workspace;
  const { id, displayName: name } = member;
  const others =
    useMembersQuery().currentData?.items.filter((other) => other.active && other.id !== id) ?? [];
  const titles = (useTasksQuery().currentData?.items ?? [])
    .filter(
      ({ audience, assigneeIds, finished }) =>
        audience === 'people' && !finished && isEqual(assigneeIds, [id]),
    )
    .map(({ title }) => title);
  const unnamed = titles.length - MOST_TITLES;
  const named = [
    ...titles.slice(0, MOST_TITLES),
    ...(unnamed > 0 ? [t('messages.andMore', { count: unnamed })] : []),
  ];

  const deactivate = async (): Promise<void> => {
    if (heirId) await takeOverTasks({ id: heirId, fromMemberId: id, handOver: true }).unwrap();
    await changeMember({ id, active: false }).unwrap();
    showNotice({ text: t('members.wasDeactivated', { name }) });
  };
  return (
    <ConfirmDialog
      title={t('members.deactivateTitle', { name })}
      help={t('members.deactivateHelp')}
      confirmLabel={t('members.deactivateYes')}
      onConfirm={deactivate}
      onClose={onClose}
    >
      {titles.length > 0 && (
        <Banner
          tone="warning"
          text={t('lists.onlyTheirs', { name, count: titles.length, titles: named.join(', ') })}
        />
      )}
      {(titles.length > 0 || heirId !== '') && !forClients && (
        <ColleagueField
          label={t('lists.handOverTo')}
          people={others}
          asChips
          value={heirId}
          onChange={setHeirId}
        />
      )}
    </ConfirmDialog>
  );
}
