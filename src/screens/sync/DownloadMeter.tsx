import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ProgressMeter } from '@/components/ProgressMeter';
import type { DownloadProgress } from '@/sync/syncStatus';

export function DownloadMeter({
  receivedCount,
  totalCount,
}: DownloadProgress): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.meter}>
      <ProgressMeter
        label={t('sync.conditions.downloading.title')}
        progress={receivedCount / totalCount}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('sync.download.count', { receivedCount, totalCount })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { alignSelf: 'stretch' },
});
