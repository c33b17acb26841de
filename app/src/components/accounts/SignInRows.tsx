import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';

/** A manager's two ways to help someone who can't sign in. */
export function SignInRows({ memberId: id }: { memberId: string }): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  return (
    <MenuGroup>
      <MenuRow
        icon={Share2}
        title={t('members.shareDetails')}
        help={t('members.detailsHelp')}
        onPress={() => navigation.navigate('SignInDetails', { id })}
      />
      <MenuRow
        icon={KeyRound}
        tone="warning"
        title={t('members.resetPassword')}
        help={t('members.resetPasswordHelp')}
        onPress={() => navigation.navigate('ResetPassword', { id })}
      />
    </MenuGroup>
  );
}
