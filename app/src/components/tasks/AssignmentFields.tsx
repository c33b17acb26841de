import type { PropsWithChildren, ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { FormFields } from '../../hooks/useSchemaForm';
import { asksWhoMustDoIt, CompletionField } from './CompletionField';
import { FollowUpField } from './FollowUpField';
import { PeopleField } from './PeopleField';
import { ReminderTimeField } from './ReminderTimeField';
import type { AssignmentValues } from './taskValues';

/** Who does it and when they are reminded, for one task or a whole list. Its children follow the time. */
export function AssignmentFields({
  form,
  children,
}: PropsWithChildren<{ form: FormFields<AssignmentValues> }>): ReactNode {
  const { workspace } = useWorkspace();
  return (
    <>
      <PeopleField form={form} />
      {asksWhoMustDoIt(workspace, form.values) && <CompletionField {...form.field('completion')} />}
      <ReminderTimeField {...form.field('reminderTime')} />
      {children}
      {form.values.reminderTime !== null && <FollowUpField {...form.field('followUpMin')} />}
    </>
  );
}
