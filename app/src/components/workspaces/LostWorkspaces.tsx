import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWordsFor } from '../../hooks/useWordsFor';
import { lossRead } from '../../store/state/account';
import type { LostWorkspace } from '../../store/state/lostWorkspaces';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

function Loss({ workspace }: { workspace: LostWorkspace }): ReactNode {
  const t = useWordsFor(workspace);
  const dispatch = useAppDispatch();
  const { id, name, wasDeleted } = workspace;
  const text = t(wasDeleted ? 'accounts.workspaceWasDeleted' : 'accounts.deactivatedIn', { name });

  return (
    <Banner tone="warning" text={text}>
      <Button
        label={t('common.ok')}
        look="plain"
        tone="warning"
        onPress={() => dispatch(lossRead(id))}
      />
    </Banner>
  );
}

/** Says why a workspace is no longer theirs, one at a time, until they have read it. */
export function LostWorkspaces({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const workspace = useAppSelector(({ account }) => account.lost?.[0]);
  if (!workspace) return null;
  return (
    <View style={style}>
      <Loss workspace={workspace} />
    </View>
  );
}
