import type { PropsWithChildren, ReactNode } from 'react';
import { useAppSelector, useT } from '../../hooks/useStore';
import { MenuGroup } from '../common/MenuGroup';
import { Section } from '../common/Section';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutRow } from './SignOutRow';

/** What a person can do with their account, with or without a workspace. Its children come first. */
export function AccountSection({ children }: PropsWithChildren): ReactNode {
  const t = useT();
  const isOwner = useAppSelector(({ account }) => Boolean(account.details?.provider));
  return (
    <Section title={t('home.account')}>
      <MenuGroup>
        {children}
        <SignOutRow />
        {isOwner && <DeleteAccountRow />}
      </MenuGroup>
    </Section>
  );
}
