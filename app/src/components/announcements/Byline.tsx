import type { Announcement } from '@tikir/core/contract/announcements';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { useWhen } from '../../hooks/useWhen';
import { Avatar } from '../common/Avatar';
import { Caption } from '../common/Caption';

export function Byline({ announcement }: { announcement: Announcement }): ReactNode {
  const t = useT();
  const when = useWhen();
  const name = announcement.createdByName ?? t('members.manager');
  return (
    <Caption picture={<Avatar name={name} />} title={name} help={when(announcement.createdAt)} />
  );
}
