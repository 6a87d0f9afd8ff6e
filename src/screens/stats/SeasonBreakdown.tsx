import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { getAvg, getEra } from '@/domain/rates';
import { formatBattingRate, formatEra } from '@/domain/statFormat';
import type { SeasonTotals } from '@/domain/totals';
import {
  describeHits,
  describePitching,
  joinParts,
} from '@/i18n/describeLines';
import { spacing } from '@/theme/tokens';

function RateColumn(props: { label: string; value: string }): ReactElement {
  return (
    <View style={styles.rate}>
      <AppText variant="micro" color="onSurfaceVariant">
        {props.label}
      </AppText>
      <AppText variant="number" color="statValue">
        {props.value}
      </AppText>
    </View>
  );
}

function SeasonRow({
  totals: { season, gameCount, batting, pitching },
  onPress,
}: {
  totals: SeasonTotals;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={styles.summary}>
        <AppText variant="bodyStrong">
          {joinParts([
            String(season),
            t('stats.gameCount', { count: gameCount }),
          ])}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {joinParts([
            describeHits(batting, t),
            batting.hr > 0 && t('line.hr', { count: batting.hr }),
          ])}
        </AppText>
        {pitching.gameCount > 0 && (
          <AppText variant="caption" color="onSurfaceVariant">
            {describePitching(pitching, t)}
          </AppText>
        )}
      </View>
      <RateColumn
        label={t('statNames.batting.avg.label')}
        value={formatBattingRate(getAvg(batting))}
      />
      <RateColumn
        label={t('statNames.pitching.era.label')}
        value={formatEra(getEra(pitching))}
      />
    </Touchable>
  );
}

interface SeasonBreakdownProps {
  seasons: SeasonTotals[];
  onSelectSeason(season: number): void;
}

export function SeasonBreakdown({
  seasons,
  onSelectSeason,
}: SeasonBreakdownProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <SectionHeader title={t('stats.bySeason')} />
      <RowGroup>
        {seasons.map(totals => (
          <SeasonRow
            key={totals.season}
            totals={totals}
            onPress={() => onSelectSeason(totals.season)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  summary: { flex: 1 },
  rate: { minWidth: 48, alignItems: 'center' },
});
