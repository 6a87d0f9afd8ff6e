import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RatioBar } from '@/components/charts/RatioBar';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { getAvg, getEra, getRatioValue } from '@/domain/rates';
import { formatBattingRate, formatEra } from '@/domain/statFormat';
import type { Summary } from '@/domain/totals';
import { describeHits, describePitching } from '@/i18n/describeLines';
import { spacing } from '@/theme/tokens';

import { RateColumn } from './RateColumn';

/** What the rows of one list share, so that their columns and bars compare. */
interface SummaryScale {
  hasEraColumn: boolean;
  /** A list of one row has nothing to compare. */
  hasBars: boolean;
  maxAvg: number;
  maxEra: number;
}

export function getSummaryScale(summaries: readonly Summary[]): SummaryScale {
  return {
    hasEraColumn: summaries.some(({ pitching }) => pitching.gameCount > 0),
    hasBars: summaries.length > 1,
    maxAvg: Math.max(
      ...summaries.map(({ batting }) => getRatioValue(getAvg(batting))),
    ),
    maxEra: Math.max(
      ...summaries.map(({ pitching }) => getRatioValue(getEra(pitching))),
    ),
  };
}

interface SummaryRowProps {
  title: string;
  caption?: string;
  summary: Summary;
  scale: SummaryScale;
  onPress?(): void;
}

/** A list row for a group of games, with its AVG and ERA. */
export function SummaryRow({
  title,
  caption,
  summary: { batting, pitching },
  scale: { hasEraColumn, hasBars, maxAvg, maxEra },
  onPress,
}: SummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const avg = getAvg(batting);
  const era = getEra(pitching);
  const content = (
    <>
      <View style={styles.header}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="onSurfaceVariant">
            {caption}
          </AppText>
        )}
        {onPress && (
          <Icon icon={ChevronRight} color="onSurfaceVariant" size={18} />
        )}
      </View>
      <View style={styles.columns}>
        <RateColumn
          label={t('statNames.batting.avg.label')}
          value={formatBattingRate(avg)}
          captions={[
            describeHits(batting, t),
            ...(batting.hr > 0
              ? [t('stats.homeRunCount', { total: batting.hr })]
              : []),
          ]}
          isFullWidth={!hasEraColumn}
        >
          {hasBars && (
            <RatioBar
              value={getRatioValue(avg)}
              maximum={maxAvg}
              color="primary"
            />
          )}
        </RateColumn>
        {hasEraColumn && (
          <RateColumn
            label={t('statNames.pitching.era.label')}
            value={formatEra(era)}
            captions={[
              pitching.gameCount > 0
                ? describePitching(pitching, t)
                : t('stats.didNotPitch'),
            ]}
          >
            {hasBars && (
              <RatioBar
                value={getRatioValue(era)}
                maximum={maxEra}
                color="practice"
              />
            )}
          </RateColumn>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  columns: { flexDirection: 'row', gap: spacing.lg },
});
