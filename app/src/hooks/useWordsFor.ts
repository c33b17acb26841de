import type { Workspace } from '@tikir/core/contract/workspaces';
import { translator, type Translate } from '@tikir/core/text/translate';
import { selectLanguage } from '../store/state/selectors';
import { useAppSelector } from './useStore';

/** As `useT`, for words about a workspace that need not be the open one. */
export function useWordsFor({ forClients }: Pick<Workspace, 'forClients'>): Translate {
  return translator(useAppSelector(selectLanguage), forClients);
}
