import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useMemo, useRef, useSyncExternalStore } from 'react';
import {
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { translateIssue } from '@/i18n/translateIssue';

export interface Editor<Values extends FieldValues, Output = unknown> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Sets a value and revalidates its top-level field, such as all of `batting`. */
  setValue<Name extends FieldPath<Values>>(
    name: Name,
    value: FieldPathValue<Values, Name>,
  ): void;
  hasUnsavedChanges(): boolean;
  /** Lets the screen close without asking, as after a save or a delete. */
  markSaved(): void;
}

/** Creates the form of an editor screen. Only the first `defaultValues` are used. */
export function useEditor<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<Values>,
): Editor<Values, Output> {
  const { t } = useTranslation();
  const form = useForm<Values, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: zodResolver(schema, { error: issue => translateIssue(issue, t) }),
  });
  const savedJson = useRef(JSON.stringify(defaultValues));

  return useMemo(
    () => ({
      form,
      setValue(name, value) {
        form.setValue(name, value);
        void form.trigger(name.split('.')[0] as FieldPath<Values>);
      },
      hasUnsavedChanges: () =>
        JSON.stringify(form.getValues()) !== savedJson.current,
      markSaved() {
        savedJson.current = JSON.stringify(form.getValues());
      },
    }),
    [form],
  );
}

/**
 * Re-renders only when the result of `getSnapshot` changes, whereas
 * `useController` re-renders every field whenever the form's errors change.
 * `getSnapshot` must return a primitive or a reference that the form holds.
 */
export function useEditorSnapshot<Values extends FieldValues, Output, Snapshot>(
  { form }: Editor<Values, Output>,
  getSnapshot: () => Snapshot,
): Snapshot {
  const subscribeToForm = useCallback(
    (callback: () => void) =>
      form.subscribe({ formState: { values: true, errors: true }, callback }),
    [form],
  );
  return useSyncExternalStore(subscribeToForm, getSnapshot);
}

export interface EditorField<Value> {
  value: Value;
  error: string | undefined;
  onChange(value: Value): void;
}

export function useEditorField<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>(
  editor: Editor<Values, Output>,
  name: Name,
): EditorField<FieldPathValue<Values, Name>> {
  const { form } = editor;
  return {
    value: useEditorSnapshot(editor, () => form.getValues(name)),
    error: useEditorSnapshot(
      editor,
      () => form.getFieldState(name).error?.message,
    ),
    onChange: value => editor.setValue(name, value),
  };
}
