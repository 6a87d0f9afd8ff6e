import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Backup } from '@/backup/backupFormat';
import type { RestoreResult } from '@/backup/restoreBackup';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/StackScreen';
import { useBackupSummary } from '@/hooks/useBackup';
import { useUndeleteRecords } from '@/hooks/useRestore';
import { joinParts } from '@/i18n/describeLines';
import { spacing } from '@/theme/tokens';

import { ContentGrid } from './ContentGrid';
import { describeWriteError } from './describeErrors';

interface ResultStepProps {
  backup: Backup;
  result: RestoreResult;
}

export function ResultStep({ backup, result }: ResultStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const undeletion = useUndeleteRecords(backup);
  const { updatedCount, keptCount, removedCount, missingPhotoCount } = result;
  const undeletedCount = undeletion.isSuccess ? result.deletedIds.size : 0;
  const deletedCount = result.deletedIds.size - undeletedCount;
  const addedCount = result.addedCount + undeletedCount;
  const { data: summary } = useBackupSummary();
  const changeText = joinParts([
    addedCount > 0 && t('restore.added', { total: addedCount }),
    updatedCount > 0 && t('restore.updated', { total: updatedCount }),
    keptCount > 0 && t('restore.kept', { total: keptCount }),
  ]);
  const hasChanges = addedCount + updatedCount + removedCount > 0;

  return (
    <StackScreen
      title={t('restore.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <View style={styles.heading}>
        <Icon icon={CircleCheck} color="primary" size={56} />
        <AppText
          role="heading"
          aria-live="polite"
          variant="subtitle"
          align="center"
          style={styles.title}
        >
          {t(hasChanges ? 'restore.doneTitle' : 'restore.unchangedTitle')}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {changeText}
        </AppText>
      </View>
      {deletedCount > 0 && (
        <Card>
          <AppText>
            {t('restore.stillDeleted', { count: deletedCount })}
          </AppText>
          {undeletion.error && (
            <ErrorNotice
              text={describeWriteError(undeletion.error, 'restore', t)}
            />
          )}
          <Button
            variant="secondary"
            label={t('restore.undelete', { count: deletedCount })}
            isLoading={undeletion.isPending}
            onPress={() => undeletion.mutate(result.deletedIds)}
          />
        </Card>
      )}
      {summary && (
        <Card isTaped style={styles.counts}>
          <AppText role="heading" variant="heading" align="center">
            {t('restore.onDevice')}
          </AppText>
          <Divider />
          <ContentGrid counts={summary.counts} />
        </Card>
      )}
      {removedCount > 0 && (
        <Notice
          icon={Info}
          text={t('restore.removed', { count: removedCount })}
        />
      )}
      {missingPhotoCount > 0 && (
        <Notice
          icon={ImageOff}
          text={t('restore.missingPhotos', { count: missingPhotoCount })}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xs },
  title: { marginTop: spacing.sm },
  counts: { paddingTop: spacing.xl },
});
