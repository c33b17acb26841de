import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { IconButton } from '../common/IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

/** A box for a number that may be negative. It has its own ± key, since iOS's number pad has no minus. */
export function NumberBox(box: TextBoxProps): ReactNode {
  const t = useT();
  const typed = box.value.trim();
  const changeSign = (): void => box.onChange(/^[-−]/.test(typed) ? typed.slice(1) : `-${typed}`);
  return (
    <TextBox
      inputMode="decimal"
      button={
        <IconButton
          icon={Diff}
          tone="primary"
          label={`${t('notes.changeSign')}: ${box.label}`}
          onPress={changeSign}
        />
      }
      {...box}
    />
  );
}
