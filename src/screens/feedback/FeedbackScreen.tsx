import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeedbackInput } from '@/account/feedbackQueue';
import { AppText } from '@/components/AppText';
import { ChoiceField } from '@/components/form/ChoiceField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { Field } from '@/components/form/Field';
import { Notice } from '@/components/Notice';
import { createOptions } from '@/components/option';
import {
  FEEDBACK_CATEGORIES,
  type FeedbackItem,
  feedbackItemSchema,
} from '@/domain/feedback';
import { useEditor } from '@/hooks/useEditor';
import { useQueuedFeedback, useSubmitFeedback } from '@/hooks/useFeedback';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { ScreenProps } from '@/navigation/routes';

import { AttachedDetails } from './AttachedDetails';
import { MessageField } from './MessageField';

const feedbackFormSchema = feedbackItemSchema.pick({
  category: true,
  message: true,
});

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
  const showSnackbar = useSnackbar();
  const status = useRef<FeedbackItem['status']>('queued');

  async function submitFeedback(input: FeedbackInput): Promise<void> {
    status.current = await submission.mutateAsync(input);
  }

  function closeScreen(): void {
    showSnackbar({ text: t(`feedback.results.${status.current}`) });
    // The user may have left while the request was running.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <EditorScreen
      title={t('feedback.title')}
      editor={editor}
      saveLabel={t('feedback.send')}
      onSave={submitFeedback}
      onSaved={closeScreen}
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
      <MessageField editor={editor} />
      <AttachedDetails />
    </EditorScreen>
  );
}
