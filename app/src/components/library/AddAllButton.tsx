import { nanoid } from '@reduxjs/toolkit';
import type { Day } from '@tikir/core/calendar/days';
import {
  addOneOffTemplateSchema,
  needsDate,
  type AddTemplate,
  type Template,
} from '@tikir/core/contract/library';
import type { Task } from '@tikir/core/contract/tasks';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { useAddTemplateMutation } from '../../store/api/library';
import { Button } from '../common/Button';
import { DateTimeField } from '../fields/DateTimeField';
import { FormSheet } from '../frames/FormSheet';

interface DateSheetProps {
  submitLabel: string;
  save: (input: AddTemplate) => Promise<void>;
  onClose: () => void;
}

function DateSheet({ save, ...sheet }: DateSheetProps): ReactNode {
  const t = useT();
  const initial: { dueDate: Day | null } = { dueDate: null };
  const form = useSchemaForm({ schema: addOneOffTemplateSchema, initial, save });
  const dueDate = form.field('dueDate');
  return (
    <FormSheet form={form} title={t('library.whichDay')} {...sheet}>
      <DateTimeField
        mode="date"
        label={t('tasks.dueDate')}
        {...dueDate}
        onChange={(day) => dueDate.onChange(day || null)}
      />
    </FormSheet>
  );
}

interface Props {
  template: Template;
  onAdded: (tasks: Task[]) => void;
}

/** Adds a list with one tap. For a one-off list it asks the date first. */
export function AddAllButton({ template, onAdded }: Props): ReactNode {
  const t = useT();
  const [addTemplate, { isLoading }] = useAddTemplateMutation();
  const [isAskingDate, setIsAskingDate] = useState(false);
  const [actionId, setActionId] = useState(nanoid);
  const { id, locale, items } = template;
  const count = items.filter(({ added }) => !added).length;
  const label = count === items.length ? t('library.addAll') : t('library.addMissing', { count });

  const add = async ({ dueDate }: AddTemplate = {}): Promise<void> => {
    const tasks = await addTemplate({ id, locale, dueDate, actionId }).unwrap();
    setActionId(nanoid());
    setIsAskingDate(false);
    onAdded(tasks.items);
  };
  const press = (): void => {
    if (needsDate(template)) setIsAskingDate(true);
    else add().catch(showFailure);
  };
  return (
    <>
      <Button label={label} icon={Plus} busy={isLoading} onPress={press} />
      {isAskingDate && (
        <DateSheet submitLabel={label} save={add} onClose={() => setIsAskingDate(false)} />
      )}
    </>
  );
}
