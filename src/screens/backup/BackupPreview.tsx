import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Backup } from '@/backup/backupFormat';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconRow } from '@/components/IconRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { ContentGrid } from './ContentGrid';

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
      <Card style={styles.modes}>
        {MODES.map(({ mode, icon }) => (
          <IconRow
            key={mode}
            icon={icon}
            title={t(`restore.${mode}`)}
            body={t(`restore.${mode}Body`)}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  modes: { gap: spacing.lg },
  card: { paddingTop: spacing.xl },
});
