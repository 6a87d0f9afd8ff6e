import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ChoiceField } from '@/components/form/ChoiceField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { Field } from '@/components/form/Field';
import { Notice } from '@/components/Notice';
import { createOptions } from '@/components/option';
import { FEEDBACK_CATEGORIES, feedbackItemSchema } from '@/domain/feedback';
import { useEditor } from '@/hooks/useEditor';
import { useQueuedFeedback, useSubmitFeedback } from '@/hooks/useFeedback';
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
      <MessageField editor={editor} />
      <AttachedDetails />
    </EditorScreen>
  );
}
