import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { Sheet } from '@/components/Sheet';
import { useAnswerQuestion, useDeviceRecordCounts } from '@/hooks/useSync';
import type { MergeChoice, MergeQuestion } from '@/sync/syncStatus';
import { spacing } from '@/theme/tokens';

import { CountComparison } from './CountComparison';

interface MergeQuestionSheetProps {
  question: MergeQuestion;
  onDismiss(): void;
}

export function MergeQuestionSheet({
  question: { cloudCounts, isCloudEmpty, isFromAnotherAccount },
  onDismiss,
}: MergeQuestionSheetProps): ReactElement {
  const { t } = useTranslation();
  const deviceCountsQuery = useDeviceRecordCounts();
  const answer = useAnswerQuestion();
  const choices: MergeChoice[] = isCloudEmpty
    ? ['merge']
    : ['merge', 'cloudOnly'];

  // While the answer is applied, a save could miss the automatic backup.
  function dismissUnlessBusy(): void {
    if (!answer.isPending) {
      onDismiss();
    }
  }

  return (
    <Sheet title={t('sync.question.title')} onDismiss={dismissUnlessBusy}>
      <AppText color="onSurfaceVariant">
        {t(
          isCloudEmpty ? 'sync.question.emptyCloudBody' : 'sync.question.body',
        )}
      </AppText>
      {isFromAnotherAccount && (
        <Notice
          icon={UserRound}
          text={t('sync.question.anotherAccount')}
          isError
        />
      )}
      <QueryContent query={deviceCountsQuery}>
        {counts => <CountComparison device={counts} cloud={cloudCounts} />}
      </QueryContent>
      {answer.isError && <ErrorNotice text={t('sync.question.failed')} />}
      {choices.map(choice => (
        <View key={choice} style={styles.choice}>
          <Button
            label={t(`sync.question.${choice}`)}
            variant={choice === 'merge' ? 'primary' : 'secondary'}
            isLoading={answer.isPending && answer.variables === choice}
            disabled={answer.isPending && answer.variables !== choice}
            onPress={() => answer.mutate(choice)}
          />
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t(
              isCloudEmpty
                ? 'sync.question.emptyCloudMergeBody'
                : `sync.question.${choice}Body`,
            )}
          </AppText>
        </View>
      ))}
      <Button
        label={t('sync.question.later')}
        variant="text"
        disabled={answer.isPending}
        onPress={onDismiss}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: { gap: spacing.xs },
});
