import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { StatGrid } from '@/components/stats/StatGrid';
import { getWinRate } from '@/domain/rates';
import { formatBattingRate } from '@/domain/statFormat';
import type { TeamRecord } from '@/domain/totals';
import { useFormatters } from '@/hooks/useFormatters';
import { radius } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

const OUTCOMES = [
  { name: 'wins', color: 'win' },
  { name: 'losses', color: 'loss' },
  { name: 'ties', color: 'tie' },
] as const;

interface TeamRecordCardProps {
  record: TeamRecord;
  gameCount: number;
}

export function TeamRecordCard({
  record,
  gameCount,
}: TeamRecordCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatNumber } = useFormatters();
  const unscoredCount = gameCount - record.wins - record.losses - record.ties;
  const stats = [
    ...OUTCOMES.map(({ name }) => ({
      label: t(`insights.form.${name}`),
      value: formatNumber(record[name]),
    })),
    {
      label: t('insights.form.winRate'),
      value: formatBattingRate(getWinRate(record)),
    },
  ].map(stat => ({ ...stat, name: stat.label }));
  return (
    <Card isTaped>
      <SectionHeader
        title={t('insights.form.teamRecord')}
        caption={t('stats.gameCount', { count: gameCount })}
      />
      <StatGrid variant="headline" stats={stats} />
      {unscoredCount < gameCount && (
        <View aria-hidden style={styles.bar}>
          {OUTCOMES.filter(({ name }) => record[name] > 0).map(
            ({ name, color }) => (
              <View
                key={name}
                style={{ flex: record[name], backgroundColor: colors[color] }}
              />
            ),
          )}
        </View>
      )}
      {unscoredCount > 0 && (
        <AppText variant="caption" color="onSurfaceVariant">
          {t('insights.form.unscored', { count: unscoredCount })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
