import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Backup } from '@/backup/backupFormat';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { ContentGrid } from './CountGrid';

const MODES = [
  { mode: 'merge', icon: Merge },
  { mode: 'replace', icon: ArrowLeftRight },
] as const;

/** What `backup` holds, and what each way of restoring it does. */
export function BackupPreview({ backup }: { backup: Backup }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { records, photos, exportedAt } = backup;
  return (
    <>
      <Card isTaped style={styles.card}>
        <View>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {t('restore.backupFrom')}
          </AppText>
          <AppText variant="heading" align="center">
            {formatDate(exportedAt, 'dateTime')}
          </AppText>
        </View>
        <Divider />
        <ContentGrid
          counts={{
            game: records.game.length,
            practice: records.practice.length,
            schedule: records.schedule.length,
            player: records.player.length,
            team: records.team.length,
            photo: photos.size,
          }}
        />
      </Card>
      <SectionHeader title={t('restore.question')} />
      <RowGroup>
        {MODES.map(({ mode, icon }) => (
          <View key={mode} style={styles.mode}>
            <Icon icon={icon} color="primary" />
            <View style={styles.modeText}>
              <AppText variant="bodyStrong">{t(`restore.${mode}`)}</AppText>
              <AppText variant="caption" color="onSurfaceVariant">
                {t(`restore.${mode}Body`)}
              </AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl },
  mode: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  modeText: { flex: 1, gap: 2 },
});
