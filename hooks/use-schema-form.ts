import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { playHaptic } from '@/services/haptics';

import { useAction, type Action } from './use-action';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  /** Its messages are `ErrorReason`s, or text in the user's words. */
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  onSubmit: (values: NoInfer<Output>) => Promise<unknown>;
}

export interface SchemaForm<Input extends FieldValues, Output> extends UseFormReturn<Input, unknown, Output> {
  /** Validates and then calls `onSubmit`. What was typed survives a failure. */
  submit: Action;
  hasUnsavedChanges: boolean;
}

export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const submit = useAction(
    () =>
      form.handleSubmit(
        (values) => onSubmit(values),
        () => playHaptic('failure'),
      )(),
    'inline',
  );
  const { isDirty, isSubmitSuccessful } = form.formState;
  return { ...form, submit, hasUnsavedChanges: isDirty && !isSubmitSuccessful };
}

/** Makes a text field optional: blank text becomes null. */
export function allowBlank<Output>(schema: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}
