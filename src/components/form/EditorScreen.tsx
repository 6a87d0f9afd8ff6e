import { type ReactElement, type ReactNode, useRef } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import type { Editor } from '@/hooks/useEditor';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { StackScreen } from '../StackScreen';
import { DiscardGuard } from './DiscardGuard';

interface SaveBarProps<Values extends FieldValues, Output> {
  editor: Editor<Values, Output>;
  saveLabel?: string;
  /** Shown beside the Save button. */
  summary?: ReactNode;
}

interface EditorScreenProps<Values extends FieldValues, Output>
  extends SaveBarProps<Values, Output> {
  title: string;
  children: ReactNode;
  /** Reports its own failure. When it rejects, the editor stays open as it is. */
  onSave(values: Output): Promise<unknown>;
  onSaved(values: Output): void;
}

function SaveBar<Values extends FieldValues, Output>({
  editor,
  saveLabel,
  summary,
  onPress,
}: SaveBarProps<Values, Output> & { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({
    control: editor.form.control,
  });
  const hasErrors = Object.keys(errors).length > 0;
  return (
    <>
      {hasErrors && (
        <AppText variant="caption" color="error">
          {t('common.fixErrors')}
        </AppText>
      )}
      <View style={styles.row}>
        {summary}
        <Button
          label={saveLabel ?? t('common.save')}
          disabled={hasErrors}
          isLoading={isSubmitting}
          onPress={onPress}
          style={styles.button}
        />
      </View>
    </>
  );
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

  return (
    <StackScreen
      title={title}
      scrollViewRef={scrollViewRef}
      footer={<SaveBar {...saveBarProps} onPress={submitForm} />}
    >
      {children}
      <DiscardGuard editor={editor} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  button: { flexGrow: 1, flexShrink: 0 },
});
