import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import type { SeasonTotals } from '@/domain/totals';
import { joinParts } from '@/i18n/describeLines';
import { spacing } from '@/theme/tokens';

import { CountsSummary, hasPitching } from './CountsSummary';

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
          <Touchable
            key={totals.season}
            onPress={() => onSelectSeason(totals.season)}
          >
            <CountsSummary
              title={joinParts([
                String(totals.season),
                t('stats.gameCount', { count: totals.gameCount }),
              ])}
              counts={totals}
              hasEraColumn={seasons.some(hasPitching)}
            />
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
