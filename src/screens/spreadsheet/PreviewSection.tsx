import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CountGrid } from '@/components/CountGrid';
import { Divider } from '@/components/Divider';
import { GameScore } from '@/components/GameScore';
import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { SwitchRow } from '@/components/SwitchRow';
import type { GameFields } from '@/domain/game';
import { useFormatters } from '@/hooks/useFormatters';
import { describeGameLines } from '@/i18n/describeLines';
import { listImportedRows } from '@/spreadsheet/duplicateGames';
import type { ImportPreview } from '@/spreadsheet/previewImport';
import { spacing } from '@/theme/tokens';

import { PreviewTotals } from './PreviewTotals';
import { RefusedRowList } from './RefusedRowList';

const PREVIEW_GAME_COUNT = 5;

interface PreviewSectionProps {
  preview: ImportPreview;
  onIncludeSimilar(includeSimilar: boolean): void;
}

function PreviewGameRow({ game }: { game: GameFields }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lines = describeGameLines(game, t, 3);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="micro" color="onSurfaceVariant">
          {formatDate(game.date, 'full')}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {t('game.versus', { opponent: game.opponent })}
        </AppText>
        {lines !== '' && (
          <AppText variant="caption" color="onSurfaceVariant">
            {lines}
          </AppText>
        )}
      </View>
      <GameScore game={game} />
    </View>
  );
}

export function PreviewSection({
  preview,
  onIncludeSimilar,
}: PreviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const { games, newGames, lineAdditions, refusedRows, similarCount, totals } =
    preview;
  const importedRows = listImportedRows(preview);
  const updateCell = {
    label: t('importReview.updatedGames'),
    count: lineAdditions.length,
  };
  const cells = [
    { label: t('importReview.newGames'), count: newGames.length },
    ...(updateCell.count > 0 ? [updateCell] : []),
    {
      label: t('importReview.storedGames'),
      count: games.length - importedRows.length,
    },
    { label: t('importReview.refused'), count: refusedRows.length },
  ];
  return (
    <>
      <Card>
        <CountGrid cells={cells} columnCount={cells.length > 3 ? 2 : 3} />
        {lineAdditions.length > 0 && (
          <Notice
            icon={Info}
            text={t('importReview.lineAdditions', {
              count: lineAdditions.length,
            })}
          />
        )}
        {similarCount > 0 && (
          <>
            <Divider />
            <SwitchRow
              label={t('importReview.similar', { count: similarCount })}
              description={t('importReview.similarNote')}
              value={preview.includeSimilar}
              onChange={onIncludeSimilar}
            />
          </>
        )}
      </Card>
      {refusedRows.length > 0 && <RefusedRowList rows={refusedRows} />}
      {importedRows.length > 0 && (
        <>
          <SectionHeader title={t('importReview.firstGames')} />
          <RowGroup>
            {importedRows.slice(0, PREVIEW_GAME_COUNT).map((game, index) => (
              <PreviewGameRow key={index} game={game} />
            ))}
          </RowGroup>
          <PreviewTotals totals={totals} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});
