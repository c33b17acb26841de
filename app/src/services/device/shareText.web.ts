import type { Translate } from '@tikir/core/text/translate';
import { setStringAsync } from 'expo-clipboard';
import { showNotice } from '../notices';

/** Desktop browsers have no share sheet, so the text is copied. */
export async function shareText(t: Translate, message: string): Promise<void> {
  if (!(await setStringAsync(message))) throw new Error(t('common.couldNotCopy'));
  showNotice({ text: t('common.copied') });
}
