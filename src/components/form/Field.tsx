import type { ReactElement } from 'react';
import type { FieldPath, FieldPathValue, FieldValues } from 'react-hook-form';

import {
  type Editor,
  type EditorField,
  useEditorField,
} from '@/hooks/useEditor';

interface FieldProps<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
> {
  editor: Editor<Values, Output>;
  name: Name;
  children(field: EditorField<FieldPathValue<Values, Name>>): ReactElement;
}

/** Binds a control to one value, so that a change re-renders only that control. */
export function Field<
  Values extends FieldValues,
  Output,
  Name extends FieldPath<Values>,
>({ editor, name, children }: FieldProps<Values, Output, Name>): ReactElement {
  return children(useEditorField(editor, name));
}
