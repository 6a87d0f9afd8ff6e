import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { useBackupReminder } from '@/hooks/useBackup';
import { spacing } from '@/theme/tokens';

export function BackupReminder(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminder = useBackupReminder();
  return (
    reminder && (
      <Card style={styles.card}>
        <AppText variant="caption" color="onSurfaceVariant" style={styles.text}>
          {t('backup.reminder.text', { records: reminder.changedCount })}
        </AppText>
        <Button
          isCompact
          variant="text"
          label={t('backup.reminder.action')}
          onPress={() => navigation.navigate('Backup')}
        />
        <IconButton
          icon={X}
          label={t('backup.reminder.dismiss')}
          color="onSurfaceVariant"
          size={18}
          onPress={reminder.dismissReminder}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, marginRight: spacing.sm, marginVertical: spacing.xs },
});
