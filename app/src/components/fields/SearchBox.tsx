import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { IconButton } from '../common/IconButton';
import { TextBox } from './TextBox';

/** A list this short is quicker to read than to search. */
export const MOST_WITHOUT_SEARCH = 8;

export function SearchBox(
  props: Binding<string> & { label: string; autoFocus?: boolean },
): ReactNode {
  const t = useT();
  const clear = props.value !== '' && (
    <IconButton icon={X} label={t('common.clear')} onPress={() => props.onChange('')} />
  );
  return (
    <TextBox
      icon={Search}
      button={clear}
      placeholder={props.label}
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
