import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { getAvg, getEra } from '@/domain/rates';
import { formatBattingRate, formatEra } from '@/domain/statFormat';
import type { Summary } from '@/domain/totals';
import {
  describeHits,
  describePitching,
  joinParts,
} from '@/i18n/describeLines';
import { spacing } from '@/theme/tokens';

export function hasPitching({ pitching }: Summary): boolean {
  return pitching.gameCount > 0;
}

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

interface CountsSummaryProps {
  title: string;
  subtitle?: string;
  counts: Summary;
  /** The same for every row of a list, so that the columns align. */
  hasEraColumn: boolean;
}

/** The content of a list row for a group of games: its lines, AVG and ERA. */
export function CountsSummary({
  title,
  subtitle,
  counts,
  hasEraColumn,
}: CountsSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { batting, pitching } = counts;
  const captions = [
    subtitle,
    joinParts([
      describeHits(batting, t),
      batting.hr > 0 && t('line.hr', { count: batting.hr }),
    ]),
    hasPitching(counts) && describePitching(pitching, t),
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {captions.map((caption, index) => (
          <AppText key={index} variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        ))}
      </View>
      <RateColumn
        label={t('statNames.batting.avg.label')}
        value={formatBattingRate(getAvg(batting))}
      />
      {hasEraColumn && (
        <RateColumn
          label={t('statNames.pitching.era.label')}
          value={formatEra(getEra(pitching))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  summary: { flex: 1 },
  rate: { minWidth: 48, alignItems: 'center' },
});
