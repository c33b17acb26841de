import { StackActions, useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useAppSelector, useT } from '../../hooks/useStore';
import { selectMemberships } from '../../store/state/selectors';
import { MenuGroup } from '../common/MenuGroup';
import { MenuRow } from '../common/MenuRow';

/** Shown only to someone who manages more than one workspace. */
export function AddFromBranchRow(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const managed = useAppSelector(selectMemberships).filter(
    ({ member }) => member.role === 'manager',
  );
  if (managed.length < 2) return null;
  return (
    <MenuGroup>
      <MenuRow
        icon={Store}
        title={t('branches.addFrom')}
        help={t('branches.addFromHelp')}
        onPress={() => navigation.dispatch(StackActions.replace('AddFromBranch'))}
      />
    </MenuGroup>
  );
}
