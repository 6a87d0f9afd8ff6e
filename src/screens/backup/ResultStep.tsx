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
import { CountGrid } from '@/components/CountGrid';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/StackScreen';
import { useUndeleteRecords } from '@/hooks/useRestore';
import { spacing } from '@/theme/tokens';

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
        >
          {t(hasChanges ? 'restore.doneTitle' : 'restore.unchangedTitle')}
        </AppText>
      </View>
      <Card isTaped style={styles.counts}>
        <CountGrid
          cells={[
            { label: t('restore.added'), count: addedCount },
            { label: t('restore.updated'), count: updatedCount },
            { label: t('restore.kept'), count: keptCount },
          ]}
        />
      </Card>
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
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.md,
  },
  counts: { paddingVertical: spacing.xl },
});
