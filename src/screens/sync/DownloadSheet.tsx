import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CloudSyncIllustration } from '@/components/illustrations/CloudSyncIllustration';
import { Sheet } from '@/components/Sheet';
import { useAppContext } from '@/hooks/useAppContext';
import type { DownloadProgress, SyncFailure } from '@/sync/syncStatus';
import { spacing } from '@/theme/tokens';

import { DownloadMeter } from './DownloadMeter';

interface DownloadSheetProps {
  download: DownloadProgress;
  /** Why the download has stopped; null while it runs. */
  failure: SyncFailure | null;
  onDismiss(): void;
}

export function DownloadSheet({
  download,
  failure,
  onDismiss,
}: DownloadSheetProps): ReactElement {
  const { t } = useTranslation();
  const { syncEngine } = useAppContext();
  const condition = failure ?? 'downloading';
  return (
    <Sheet
      title={t(`sync.conditions.${condition}.title`)}
      onDismiss={onDismiss}
    >
      <AppText aria-live="polite" color="onSurfaceVariant">
        {t(`sync.conditions.${condition}.body`)}
      </AppText>
      <View style={styles.illustration}>
        <CloudSyncIllustration width={200} />
      </View>
      <DownloadMeter {...download} />
      {failure && (
        <Button
          label={t('common.retry')}
          onPress={() => syncEngine.syncNow()}
        />
      )}
      <Button
        label={t('sync.download.hide')}
        variant="secondary"
        onPress={onDismiss}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingVertical: spacing.sm },
});
