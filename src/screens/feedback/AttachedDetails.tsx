import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { Notice } from '@/components/Notice';
import { usePlatform } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

export function AttachedDetails(): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const rows = [
    { label: t('feedback.appVersion'), value: device.appVersion },
    { label: t('feedback.deviceModel'), value: device.model },
  ];
  return (
    <Card style={styles.card}>
      <AppText variant="captionStrong">{t('feedback.attachedTitle')}</AppText>
      {rows.map(({ label, value }) => (
        <View key={label} style={styles.row}>
          <AppText color="onSurfaceVariant">{label}</AppText>
          <AppText align="right" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
      <DashedDivider />
      <Notice icon={Lock} text={t('feedback.privacyNote')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  value: { flex: 1 },
});
