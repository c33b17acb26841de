import type { ReactNode } from 'react';
import { SignInDetails } from '../../components/accounts/SignInDetails';
import { WithMember } from '../../components/members/WithMember';

export function SignInDetailsScreen({ id }: { id: string }): ReactNode {
  return <WithMember id={id}>{(member) => <SignInDetails member={member} />}</WithMember>;
}
