import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FeedbackInput } from '@/account/feedbackQueue';
import { AppText } from '@/components/AppText';
import { TextField } from '@/components/form/TextField';
import { MAX_FEEDBACK_LENGTH, MIN_FEEDBACK_LENGTH } from '@/domain/feedback';
import { type Editor, useEditorField } from '@/hooks/useEditor';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

/** Counts as the schema does: trimmed, in code points. */
function countCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

export function MessageField({
  editor,
}: {
  editor: Editor<FeedbackInput, FeedbackInput>;
}): ReactElement {
  const { t } = useTranslation();
  const { value, error, onChange } = useEditorField(editor, 'message');
  const isShortScreen = useIsShortScreen();
  const length = countCharacters(value);

  function changeText(text: string): void {
    // Every message starts too short, which is an error only once Send is pressed.
    if (error === undefined && countCharacters(text) < MIN_FEEDBACK_LENGTH) {
      editor.form.setValue('message', text);
    } else {
      onChange(text);
    }
  }

  return (
    <View>
      <TextField
        label={t('feedback.message')}
        placeholder={t('feedback.placeholder')}
        multiline
        value={value}
        error={error}
        onChange={changeText}
        // A short screen has no room for a taller input above the keyboard.
        style={isShortScreen ? styles.shortInput : styles.input}
      />
      <AppText
        variant="micro"
        color={length > MAX_FEEDBACK_LENGTH ? 'error' : 'onSurfaceVariant'}
        style={styles.counter}
      >
        {t('feedback.counter', { length, limit: MAX_FEEDBACK_LENGTH })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  shortInput: { maxHeight: 104 },
  input: { minHeight: 160 },
  counter: { position: 'absolute', top: 1, right: 0 },
});
