import type { RemindNow } from '@tikir/core/contract/reminders';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { showFailure, showNotice } from '../../services/notices';
import { useReachQuery, useRemindNowMutation } from '../../store/api/reminders';
import { Button } from '../common/Button';

interface Props extends RemindNow {
  name: string;
  label?: string;
}

export function RemindNowButton({ memberId, instanceIds, name, label }: Props): ReactNode {
  const t = useT();
  const [remindNow, { isLoading }] = useRemindNowMutation();
  const reach = useReachQuery(undefined, {
    refetchOnMountOrArgChange: false,
  }).currentData?.items.find((person) => person.memberId === memberId);
  // A phone that rings by itself can't be made to ring now, and the manager should know that.
  const outcome =
    reach?.push || reach?.telegram ? 'reminders.remindedNow' : 'reminders.remindedInApp';
  const remind = (): void => {
    remindNow({ memberId, instanceIds })
      .unwrap()
      .then(() => showNotice({ text: t(outcome, { name }) }), showFailure);
  };
  const named = `${t('reminders.remindNow')}: ${name}`;
  return (
    <Button
      label={label ?? named}
      spokenLabel={named}
      look="soft"
      busy={isLoading}
      onPress={remind}
    />
  );
}
