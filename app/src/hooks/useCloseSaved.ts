import { useNavigation } from '@react-navigation/native';
import { showNotice } from '../services/notices';
import { useT } from './useStore';

/** What a form does once it has saved: says so, and goes back unless the person already has. */
export function useCloseSaved(): () => void {
  const t = useT();
  const navigation = useNavigation();
  return () => {
    showNotice({ text: t('common.saved') });
    if (navigation.isFocused()) navigation.goBack();
  };
}
