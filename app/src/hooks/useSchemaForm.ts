import { nanoid } from '@reduxjs/toolkit';
import { fieldErrors } from '@tikir/core/contract/fieldErrors';
import type { ErrorReply } from '@tikir/core/contract/refusal';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useForm, useWatch, type FieldErrors, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { useT } from './useStore';

/** What every input takes. */
export interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

export interface FormStatus {
  submit: () => void;
  saving: boolean;
  /** What stands by the save button: a refusal that is no one field's, or a pointer to the fields. */
  error?: string;
  hasUnsavedChanges: boolean;
  /** How often it has been submitted. Each time brings the first error into view. */
  attempts: number;
}

/** What a group of fields needs of its form, which may have more. */
export interface FormFields<Values> {
  values: Values;
  field<Name extends keyof Values & string>(name: Name): Binding<Values[Name]>;
}

export interface SchemaForm<Values> extends FormFields<Values>, FormStatus {}

export interface Saving<Input> {
  /** The fields that the user changed. An edit sends only these, so that it undoes nobody else's. */
  changes: Partial<Input>;
  /** The same for every attempt. Whatever creates sends it, so that a lost reply makes no twin. */
  actionId: string;
}

interface Options<Values, Input> {
  /** The same schema as the route's. */
  schema: z.ZodType<Input>;
  /** A field follows this, as fresher values arrive, until the user changes it. */
  initial: Values;
  /** If it rejects, the refusal is shown by its field and everything typed stays. */
  save: (input: Input, saving: Saving<Input>) => Promise<unknown>;
}

export function useSchemaForm<Values extends FieldValues, Input>({
  schema,
  initial,
  save,
}: Options<Values, Input>): SchemaForm<Values> {
  const t = useT();
  const [actionId] = useState(nanoid);
  // It holds only the fields that the user has touched.
  const { control, formState, handleSubmit, setError, setValue } = useForm<Values, unknown, Input>({
    resolver: (typed) => {
      const { data, error } = schema.safeParse({ ...initial, ...typed });
      if (!error) return { values: data, errors: {} };
      const errors = Object.entries(fieldErrors(error, t)).map(([name, message]) => [
        name,
        { type: 'schema', message },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
    },
  });
  const values: Values = { ...initial, ...useWatch({ control }) };
  const { errors, isSubmitted, isSubmitting, isSubmitSuccessful, submitCount } = formState;
  const isChanged = (name: string): boolean => !isEqual(values[name], initial[name]);

  const showRefusal = ({ message, fields = {} }: Pick<ErrorReply, 'message' | 'fields'>): void => {
    const ours = Object.entries(fields).filter(([name]) => name in initial);
    for (const [name, text] of ours) setError(name as Path<Values>, { message: text });
    if (ours.length === 0) setError('root', { message });
  };
  const submit = handleSubmit((input) => {
    const changed = Object.entries(input as object).filter(([name]) => isChanged(name));
    const changes = Object.fromEntries(changed) as Partial<Input>;
    return save(input, { changes, actionId }).catch(showRefusal);
  });
  const hasErrors = Object.keys(errors).length > 0;

  return {
    values,
    field: (name) => ({
      value: values[name],
      onChange: (value) =>
        setValue(name as string as Path<Values>, value, {
          shouldDirty: true,
          shouldValidate: isSubmitted,
        }),
      error: errors[name]?.message as string | undefined,
    }),
    submit: () => {
      if (!isSubmitting) void submit();
    },
    saving: isSubmitting,
    error: errors.root?.message ?? (hasErrors ? t('refusals.bad_input') : undefined),
    hasUnsavedChanges: Object.keys(values).some(isChanged) && !isSubmitting && !isSubmitSuccessful,
    attempts: submitCount,
  };
}
