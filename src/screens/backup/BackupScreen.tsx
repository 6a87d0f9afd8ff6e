import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Divider } from '@/components/Divider';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { ProgressMeter } from '@/components/ProgressMeter';
import { QueryContent } from '@/components/QueryContent';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import { MemoText, StickyNote } from '@/components/StickyNote';
import { useBackupSummary, useShareBackup } from '@/hooks/useBackup';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import { useSnackbar } from '@/hooks/useSnackbar';
import { spacing } from '@/theme/tokens';

import { ContentGrid } from './ContentGrid';
import { describeWriteError } from './describeErrors';
import { useLastBackupLabel } from './useLastBackupLabel';

function LastBackupNote({
  changedCount,
}: {
  changedCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [lastBackupAt] = useSetting('lastBackupAt');
  const label = useLastBackupLabel();
  const isUpToDate = lastBackupAt !== null && changedCount === 0;
  const changeNote = isUpToDate
    ? t('backup.upToDate')
    : t('backup.changedRecords', { count: changedCount });
  return (
    <StickyNote
      color={isUpToDate ? 'pitchingTileBackground' : 'battingTileBackground'}
      style={styles.note}
    >
      <AppText variant="captionStrong" color="statTileLabel">
        {t('backup.lastBackup')}
      </AppText>
      <AppText variant="title" color="statValue">
        {label}
      </AppText>
      {lastBackupAt && (
        <AppText variant="caption" color="statTileLabel">
          {formatDate(lastBackupAt, 'dateTime')}
        </AppText>
      )}
      <MemoText>{lastBackupAt ? changeNote : t('backup.neverNote')}</MemoText>
    </StickyNote>
  );
}

function BackupControls(): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { sharing, attempt, recordAttempt } = useShareBackup(() =>
    showSnackbar({ text: t('backup.shared') }),
  );

  return (
    <>
      {sharing.isPending && (
        <ProgressMeter
          label={t('backup.working')}
          progress={sharing.progress}
        />
      )}
      {attempt?.outcome === 'unknown' && (
        <ConfirmSheet
          variant="primary"
          title={t('backup.savedQuestion.title')}
          body={t('backup.savedQuestion.body')}
          confirmLabel={t('backup.savedQuestion.confirm')}
          cancelLabel={t('backup.savedQuestion.cancel')}
          onConfirm={() => recordAttempt({ ...attempt, outcome: 'shared' })}
          onDismiss={() => recordAttempt({ ...attempt, outcome: 'dismissed' })}
        />
      )}
      {attempt?.outcome === 'dismissed' && (
        <Notice icon={Info} text={t('backup.dismissed')} />
      )}
      {sharing.error && (
        <ErrorNotice text={describeWriteError(sharing.error, 'backup', t)} />
      )}
      <Button
        icon={Share}
        label={t(sharing.isPending ? 'backup.working' : 'backup.start')}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate()}
      />
    </>
  );
}

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const summaryQuery = useBackupSummary();
  return (
    <StackScreen
      title={t('backup.title')}
      footer={!summaryQuery.isError && <BackupControls />}
    >
      <QueryContent query={summaryQuery}>
        {({ counts, changedCount }) => (
          <>
            <LastBackupNote changedCount={changedCount} />
            <SectionHeader title={t('backup.included')} />
            <Card>
              <ContentGrid counts={counts} />
              <Divider />
              <AppText variant="caption" color="onSurfaceVariant">
                {t('backup.alsoIncluded')}
              </AppText>
            </Card>
            <Notice icon={CloudUpload} text={t('backup.advice')} />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  note: {
    gap: spacing.xs,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
});
