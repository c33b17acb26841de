import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useOpenPrivacyPolicy } from '../../hooks/useOpenPrivacyPolicy';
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
  const openPrivacyPolicy = useOpenPrivacyPolicy();
  return (
    <Section title={t('home.account')}>
      <MenuGroup>
        {children}
        {openPrivacyPolicy && (
          <MenuRow
            icon={ShieldCheck}
            title={t('device.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
        )}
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
