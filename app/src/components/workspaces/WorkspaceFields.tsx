import type { NewWorkspace } from '@tikir/core/contract/workspaces';
import Store from 'lucide-react-native/icons/store';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useWordsFor } from '../../hooks/useWordsFor';
import { LanguageChips } from '../accounts/LanguageChips';
import { ChoiceField } from '../fields/ChoiceField';
import { Field } from '../fields/Field';
import { TextField } from '../fields/TextField';
import { TimeZoneField } from './TimeZoneField';

export type WorkspaceValues = Required<NewWorkspace>;

/** What a workspace is made with. */
export function WorkspaceFields({ form }: { form: SchemaForm<WorkspaceValues> }): ReactNode {
  const t = useWordsFor(form.values);
  const grace = form.field('lateGraceMin');
  const { forClients } = form.values;
  return (
    <>
      <TextField
        label={t('accounts.workspaceName')}
        placeholder={t('accounts.workspaceNameExample')}
        icon={Store}
        autoCapitalize="words"
        {...form.field('name')}
      />
      <ChoiceField
        label={t('accounts.whoFor')}
        help={t(forClients ? 'accounts.withoutHours' : 'accounts.withHours')}
        options={[
          { value: false, label: t('accounts.staff') },
          { value: true, label: t('accounts.clients') },
        ]}
        {...form.field('forClients')}
      />
      <TimeZoneField {...form.field('timeZone')} />
      <Field label={t('accounts.language')} help={t('accounts.workspaceLanguageHelp')}>
        <LanguageChips {...form.field('language')} />
      </Field>
      {!forClients && (
        <TextField
          label={t('accounts.lateGrace')}
          icon={Timer}
          inputMode="numeric"
          maxLength={3}
          selectTextOnFocus
          value={String(grace.value)}
          onChange={(typed) => grace.onChange(Number(typed.replace(/\D/g, '')))}
          error={grace.error}
        />
      )}
    </>
  );
}
