import { timeZoneNames } from '@tikir/core/calendar/workingDay';
import type { NewWorkspace } from '@tikir/core/contract/workspaces';
import Globe from 'lucide-react-native/icons/globe';
import Store from 'lucide-react-native/icons/store';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { LanguageChips } from '../accounts/LanguageChips';
import { ChoiceField } from '../fields/ChoiceField';
import { Field } from '../fields/Field';
import { PickerField } from '../fields/PickerField';
import { TextField } from '../fields/TextField';

export type WorkspaceValues = Required<NewWorkspace>;

/** What a workspace is made with. */
export function WorkspaceFields({ form }: { form: SchemaForm<WorkspaceValues> }): ReactNode {
  const t = useT();
  const zones = timeZoneNames().map((value) => ({ value, label: value.replaceAll('_', ' ') }));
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
      <PickerField
        label={t('accounts.timeZone')}
        icon={Globe}
        options={zones}
        {...form.field('timeZone')}
      />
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
