import { useNavigation } from '@react-navigation/native';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAppSelector, useT } from '../../hooks/useStore';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';
import { Section } from '../common/Section';
import { SignOutRow } from './SignOutRow';

/** What a person can do with their account, with or without a workspace. Its children come first. */
export function AccountSection({ children }: PropsWithChildren): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const isOwner = useAppSelector(({ account }) => Boolean(account.details?.provider));
  return (
    <Section title={t('home.account')}>
      <MenuGroup>
        {children}
        <SignOutRow />
        {isOwner && (
          <MenuRow
            icon={UserRoundX}
            tone="danger"
            title={t('branches.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </MenuGroup>
    </Section>
  );
}
