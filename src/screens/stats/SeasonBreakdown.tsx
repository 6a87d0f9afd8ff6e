import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import type { SeasonTotals } from '@/domain/totals';
import { joinParts } from '@/i18n/describeLines';
import { spacing } from '@/theme/tokens';

import { getSummaryScale, SummaryRow } from './SummaryRow';

interface SeasonBreakdownProps {
  seasons: SeasonTotals[];
  onSelectSeason(season: number): void;
}

export function SeasonBreakdown({
  seasons,
  onSelectSeason,
}: SeasonBreakdownProps): ReactElement {
  const { t } = useTranslation();
  const scale = getSummaryScale(seasons);
  return (
    <View style={styles.section}>
      <SectionHeader title={t('stats.bySeason')} />
      <RowGroup>
        {seasons.map(totals => (
          <SummaryRow
            key={totals.season}
            title={joinParts([
              String(totals.season),
              t('stats.gameCount', { count: totals.gameCount }),
            ])}
            summary={totals}
            scale={scale}
            onPress={() => onSelectSeason(totals.season)}
          />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
