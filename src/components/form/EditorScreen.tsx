import { type ReactElement, type ReactNode, useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { StackScreen } from '../StackScreen';
import { DiscardGuard } from './DiscardGuard';
import {
  type InvalidField,
  InvalidFieldContext,
  useInvalidFields,
} from './invalidFields';
import { SaveBar, type SaveBarOptions } from './SaveBar';

interface EditorScreenProps<Values extends FieldValues, Output>
  extends SaveBarOptions<Values, Output> {
  title: string;
  children: ReactNode;
  /** Reports its own failure. When it rejects, the editor stays open as it is. */
  onSave(values: Output): Promise<unknown>;
  onSaved(values: Output): void;
}

/** A form with a Save bar and a guard for unsaved changes. */
export function EditorScreen<Values extends FieldValues, Output>({
  title,
  children,
  onSave,
  onSaved,
  ...saveBarProps
}: EditorScreenProps<Values, Output>): ReactElement {
  const { editor } = saveBarProps;
  const scrollViewRef = useRef<ScrollView>(null);
  const fieldsRef = useRef<View>(null);
  const [[firstInvalidField], registerInvalidField] = useInvalidFields();
  // A ref, because the second press of a double tap can precede the next render.
  const hasSaveStarted = useRef(false);

  async function saveValues(values: Output): Promise<void> {
    if (hasSaveStarted.current) {
      return;
    }
    hasSaveStarted.current = true;
    try {
      await onSave(values);
    } catch {
      hasSaveStarted.current = false;
      return;
    }
    editor.markSaved();
    onSaved(values);
  }

  function submitForm(): void {
    Keyboard.dismiss();
    // Only an untouched required field fails here, and those lead each form.
    void editor.form.handleSubmit(saveValues, () =>
      scrollViewRef.current?.scrollTo({ y: 0 }),
    )();
  }

  function scrollToField({ viewRef }: InvalidField): void {
    if (fieldsRef.current) {
      viewRef.current?.measureLayout(fieldsRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y }),
      );
    }
  }

  return (
    <StackScreen
      title={title}
      scrollViewRef={scrollViewRef}
      footer={
        <SaveBar
          {...saveBarProps}
          invalidField={firstInvalidField}
          onShowField={scrollToField}
          onSave={submitForm}
        />
      }
    >
      <View ref={fieldsRef} style={styles.fields}>
        <InvalidFieldContext value={registerInvalidField}>
          {children}
        </InvalidFieldContext>
      </View>
      <DiscardGuard editor={editor} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  fields: { flexGrow: 1, gap: spacing.lg },
});
