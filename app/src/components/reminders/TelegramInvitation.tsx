import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { telegramPutOff } from '../../store/state/account';
import { Invitation } from '../common/Invitation';

/** Offered once. It stays under More for whoever says "Not now". */
export function TelegramInvitation({ inBrowser }: { inBrowser: boolean }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const putOff = (): void => void dispatch(telegramPutOff());
  return (
    <Invitation
      icon={Send}
      title={t('telegram.invitation')}
      help={t(inBrowser ? 'telegram.invitationInBrowser' : 'telegram.invitationHelp')}
      acceptLabel={t('telegram.setUp')}
      onAccept={() => {
        putOff();
        navigation.navigate('Telegram');
      }}
      onPutOff={putOff}
    />
  );
}
