import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ErrorNotice } from '@/components/ErrorNotice';
import { spacing } from '@/theme/tokens';

import { describeFileError, LIMITS } from './describeProblems';
import { SheetIllustration } from './SheetIllustration';

interface ImportCardProps {
  /** Why the previous file could not be read. */
  error: Error | null;
  isPicking: boolean;
  onChooseFile(): void;
}

export function ImportCard({
  error,
  isPicking,
  onChooseFile,
}: ImportCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isTaped style={styles.card}>
      <AppText role="heading" variant="subtitle">
        {t('spreadsheet.importTitle')}
      </AppText>
      <AppText color="onSurfaceVariant">{t('spreadsheet.importBody')}</AppText>
      <SheetIllustration />
      {error && (
        <ErrorNotice
          text={`${t('backupProblems.title')}. ${describeFileError(error, t)}`}
        />
      )}
      <Button
        icon={FolderOpen}
        label={t('spreadsheet.chooseFile')}
        isLoading={isPicking}
        onPress={onChooseFile}
      />
      <AppText variant="micro" color="onSurfaceVariant" align="center">
        {t('spreadsheet.limits', LIMITS)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xxl },
});
