import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useMembersQuery } from '../../store/api/members';
import { PickerChip } from '../fields/PickerField';

/** A manager's filter: everyone (null), or one person's member id. */
export function MemberChip(binding: Binding<string | null>): ReactNode {
  const t = useT();
  const members = useMembersQuery().currentData?.items ?? [];
  const options = [
    { value: null, label: t('common.everyone') },
    ...members.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  return <PickerChip label={t('common.person')} options={options} {...binding} />;
}
