import type { Announcement } from '@tikir/core/contract/announcements';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Text } from '../common/Text';

/** Shows nothing to an employee, who is sent no counts. */
export function ReadProgress({ announcement }: { announcement: Announcement }): ReactNode {
  const t = useT();
  const { readCount, audienceCount } = announcement;
  if (readCount === undefined) return null;
  if (!audienceCount) {
    return <Banner tone="neutral" icon={Users} text={t('announcements.noAudience')} />;
  }
  const label = t('announcements.readCount', { readCount, audienceCount });
  return (
    <Card>
      <Text variant="row">{label}</Text>
      <ProgressBar label={label} tone="success" done={readCount} total={audienceCount} />
    </Card>
  );
}
