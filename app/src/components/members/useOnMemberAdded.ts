import type { Member } from '@tikir/core/contract/members';
import { useEffect, useRef } from 'react';
import { LAST_ADDED, useAddMemberMutation } from '../../store/api/members';

/** Hears of each person who is added on this device while the component is mounted. */
export function useOnMemberAdded(onAdded: (member: Member) => void): void {
  const [, { data: added }] = useAddMemberMutation(LAST_ADDED);
  const lastHeardOf = useRef(added?.id);
  useEffect(() => {
    if (!added || added.id === lastHeardOf.current) return;
    lastHeardOf.current = added.id;
    onAdded(added);
  }, [added, onAdded]);
}
