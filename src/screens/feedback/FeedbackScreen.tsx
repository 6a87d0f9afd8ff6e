import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChoiceField } from '@/components/form/ChoiceField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { createOptions } from '@/components/option';
import {
  FEEDBACK_CATEGORIES,
  feedbackItemSchema,
  MAX_FEEDBACK_LENGTH,
} from '@/domain/feedback';
import { type EditorField, useEditor } from '@/hooks/useEditor';
import { useQueuedFeedback, useSubmitFeedback } from '@/hooks/useFeedback';
import type { ScreenProps } from '@/navigation/routes';

import { AttachedDetails } from './AttachedDetails';

const feedbackFormSchema = feedbackItemSchema.pick({
  category: true,
  message: true,
});

function MessageField(field: EditorField<string>): ReactElement {
  const { t } = useTranslation();
  // Counted as the schema counts: trimmed, in code points.
  const { length } = Array.from(field.value.trim());
  return (
    <View>
      <TextField
        {...field}
        label={t('feedback.message')}
        placeholder={t('feedback.placeholder')}
        multiline
        style={styles.input}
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

export function FeedbackScreen({
  navigation,
}: ScreenProps<'Feedback'>): ReactElement {
  const { t } = useTranslation();
  const editor = useEditor(feedbackFormSchema, {
    category: 'idea',
    message: '',
  });
  const submission = useSubmitFeedback();
  const queuedCount = useQueuedFeedback().data?.length ?? 0;
  return (
    <EditorScreen
      title={t('feedback.title')}
      editor={editor}
      saveLabel={t('feedback.send')}
      onSave={submission.mutateAsync}
      onSaved={() => navigation.isFocused() && navigation.goBack()}
    >
      <AppText role="heading" variant="title">
        {t('feedback.heading')}
      </AppText>
      {queuedCount > 0 && !submission.isPending && (
        <Notice
          icon={Clock}
          text={t('feedback.queued', { count: queuedCount })}
        />
      )}
      <Field editor={editor} name="category">
        {field => (
          <ChoiceField
            {...field}
            label={t('feedback.category')}
            options={createOptions(FEEDBACK_CATEGORIES, category =>
              t(`feedback.categories.${category}`),
            )}
          />
        )}
      </Field>
      <Field editor={editor} name="message">
        {field => <MessageField {...field} />}
      </Field>
      <AttachedDetails />
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 160 },
  counter: { position: 'absolute', top: 1, right: 0 },
});
