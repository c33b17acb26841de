import { explain } from '@tikir/core/contract/fieldErrors';
import { completionSchema, type Completion, type TaskChanges } from '@tikir/core/contract/tasks';
import type { Workspace } from '@tikir/core/contract/workspaces';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { Caption } from '../common/Caption';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { Touchable } from '../common/Touchable';
import { Field, useBoxStyles } from '../fields/Field';

type Who = Pick<TaskChanges, 'audience' | 'assigneeIds' | 'completion'>;

/** A coach's clients share nothing, so there is nothing to ask. */
export function asksWhoMustDoIt(
  { forClients }: Workspace,
  { audience = 'people', assigneeIds = [] }: Who,
): boolean {
  return !forClients && (audience !== 'people' || assigneeIds.length > 1);
}

/** The wrong answer would show people each other's notes, so a form never assumes one. */
export function askingWhoMustDoIt<Input extends Who>(
  schema: z.ZodType<Input>,
  workspace: Workspace,
): z.ZodType<Input> {
  return schema.refine(
    (who) => who.completion || !asksWhoMustDoIt(workspace, who),
    explain('fields.completion', 'completion'),
  );
}

export function CompletionField({
  value,
  onChange,
  error,
}: Binding<Completion | undefined>): ReactNode {
  const t = useT();
  const box = useBoxStyles();
  const label = t('tasks.completion');
  return (
    <Field label={label} error={error}>
      <Column gap={8} role="radiogroup" aria-label={label}>
        {completionSchema.options.map((option) => {
          const isChosen = option === value;
          const mark = (
            <Icon
              of={isChosen ? CircleCheck : Circle}
              tone={isChosen ? 'primary' : 'neutral'}
              size={24}
            />
          );
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option)}
              style={[box.box, isChosen && box.focused, Boolean(error) && box.wrong]}
            >
              <Column fill style={styles.option}>
                <Caption
                  picture={mark}
                  title={t(`tasks.${option}`)}
                  help={t(`tasks.${option}Help`)}
                />
              </Column>
            </Touchable>
          );
        })}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: 12 } });
