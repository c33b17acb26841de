import type { Translate } from '@tikir/core/text/translate';
import { Share } from 'react-native';

/** Opens the share sheet. */
export async function shareText(t: Translate, message: string): Promise<void> {
  await Share.share({ message }, { dialogTitle: t('common.appName') });
}
