import { useState, type ReactNode } from 'react';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { Waiting } from '../../components/common/Waiting';
import { Screen } from '../../components/frames/Screen';
import { ManagedAlone } from '../../components/workspaces/ManagedAlone';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { deleteAccount } from '../../store/accounts/signIn';
import { useManagedAloneQuery } from '../../store/api/workspaces';
import { selectMemberships } from '../../store/state/selectors';

/** Asks before deleting an account, or says which workspaces must first be handed over. */
export function DeleteAccountScreen(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const query = useManagedAloneQuery();
  const hasWorkspaces = useAppSelector(selectMemberships).length > 0;
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const managedAlone = query.currentData?.items;
  const mayDelete = managedAlone?.length === 0;

  const confirm = (): void => {
    setBusy(true);
    dispatch(deleteAccount()).catch(({ message }: Error) => {
      setFailure(message);
      setBusy(false);
    });
  };
  const button = mayDelete && (
    <Button label={t('branches.deleteAccountYes')} tone="danger" busy={busy} onPress={confirm} />
  );

  return (
    <Screen footer={button}>
      {managedAlone ? <ManagedAlone workspaces={managedAlone} /> : <Waiting query={query} />}
      {mayDelete && (
        <Card tone="danger">
          <Text variant="section">{t('branches.deleteAccountTitle')}</Text>
          <Text>{t('branches.deleteAccountHelp')}</Text>
          {hasWorkspaces && <Text>{t('branches.workspacesStay')}</Text>}
        </Card>
      )}
      <Banner text={failure} />
    </Screen>
  );
}
