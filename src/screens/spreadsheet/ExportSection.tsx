import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ErrorNotice } from '@/components/ErrorNotice';
import { PlayerField } from '@/components/form/PlayerField';
import { MenuRow } from '@/components/MenuRow';
import { ProgressMeter } from '@/components/ProgressMeter';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useActivityCounts, useShareCsv } from '@/hooks/useSpreadsheet';
import { DiskFullError } from '@/platform/storageServices';
import type { ActivityType } from '@/storage/activityRepository';

const EXPORTS = [
  { type: 'game', icon: Trophy },
  { type: 'practice', icon: Dumbbell },
] as const;

export function ExportSection(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const showSnackbar = useSnackbar();
  const [playerId, setPlayerId] = useState(useSelectedPlayer().id);
  const { data: counts } = useActivityCounts(playerId);
  const sharing = useShareCsv(playerId);

  function startExport(type: ActivityType): void {
    if (counts?.[type] === 0) {
      showSnackbar({ text: t(`spreadsheet.nothingToExport.${type}`) });
    } else if (!sharing.isPending) {
      sharing.mutate(type, {
        onSuccess(outcome) {
          if (outcome === 'shared') {
            showSnackbar({ text: t('spreadsheet.exported') });
          }
        },
      });
    }
  }

  return (
    <>
      <SectionHeader title={t('spreadsheet.exportTitle')} />
      <PlayerField value={playerId} error={undefined} onChange={setPlayerId} />
      {sharing.isPending && (
        <ProgressMeter
          label={t('spreadsheet.exporting')}
          progress={sharing.progress}
        />
      )}
      {sharing.error && (
        <ErrorNotice
          text={t(
            sharing.error instanceof DiskFullError
              ? 'backup.diskFull'
              : 'spreadsheet.exportFailed',
          )}
        />
      )}
      <RowGroup>
        {EXPORTS.map(({ type, icon }) => (
          <MenuRow
            key={type}
            icon={icon}
            label={t(`spreadsheet.exports.${type}`)}
            value={counts && formatNumber(counts[type])}
            onPress={() => startExport(type)}
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('spreadsheet.exportNote')}
      </AppText>
    </>
  );
}
