import { useNavigation } from '@react-navigation/native';
import type { TextKey } from '@tikir/core/text/translate';
import { showNotice } from '../services/notices';
import { useT } from './useStore';

/** What a form does once it has saved: says so, and goes back unless the person already has. */
export function useCloseSaved(news: TextKey = 'common.saved'): () => void {
  const t = useT();
  const navigation = useNavigation();
  return () => {
    showNotice({ text: t(news) });
    if (navigation.isFocused()) navigation.goBack();
  };
}
