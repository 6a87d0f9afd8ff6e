import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AutomaticBackup } from '@/backup/automaticBackups';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import { useFormatters } from '@/hooks/useFormatters';
import { useAutomaticBackups } from '@/hooks/useRestore';
import { spacing } from '@/theme/tokens';

import { describeReadError } from './describeErrors';

interface FileStepProps {
  /** Why the previous file could not be read. */
  error: Error | null;
  isPicking: boolean;
  /** Null asks for the document picker. */
  onOpen(automaticBackup: AutomaticBackup | null): void;
}

export function FileStep({
  error,
  isPicking,
  onOpen,
}: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { data: automaticBackups = [] } = useAutomaticBackups();
  return (
    <StackScreen
      title={t('restore.title')}
      footer={
        <Button
          icon={FolderOpen}
          label={t(error ? 'restore.chooseAnother' : 'restore.chooseFile')}
          isLoading={isPicking}
          onPress={() => onOpen(null)}
        />
      }
    >
      {error ? (
        <View role="alert" aria-live="polite" style={styles.alert}>
          <EmptyState
            icon={FileX}
            isError
            title={t('backupProblems.title')}
            body={describeReadError(error, t)}
          >
            <AppText variant="bodyStrong" align="center">
              {t('backupProblems.unchanged')}
            </AppText>
          </EmptyState>
        </View>
      ) : (
        <EmptyState
          title={t('restore.startTitle')}
          body={t('restore.startBody')}
        />
      )}
      {automaticBackups.length > 0 && (
        <View style={styles.automaticBackups}>
          <SectionHeader title={t('restore.automaticTitle')} />
          <AppText variant="caption" color="onSurfaceVariant">
            {t('restore.automaticNote')}
          </AppText>
          <RowGroup>
            {automaticBackups.map(automaticBackup => (
              <MenuRow
                key={automaticBackup.path}
                icon={RotateCcw}
                label={formatDate(automaticBackup.createdTime, 'date')}
                value={formatDate(automaticBackup.createdTime, 'time')}
                onPress={() => onOpen(automaticBackup)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  alert: { flexGrow: 1 },
  automaticBackups: { gap: spacing.sm },
});
