import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { getRateChange, type TrendRateName } from '@/domain/trendRates';
import type { StatsOverview } from '@/storage/statsOverview';
import { spacing } from '@/theme/tokens';

const ICONS = { up: TrendingUp, down: TrendingDown, unchanged: Equal };
const SIGNS = { up: '+', down: '−', unchanged: '±' };

interface SeasonChangeProps {
  overview: StatsOverview;
  rateName: TrendRateName;
}

/** The change in a rate since the previous season. Hidden if there is none to compare. */
export function SeasonChange({
  overview: { totals, seasonDetail },
  rateName,
}: SeasonChangeProps): ReactNode {
  const { t } = useTranslation();
  const previousSeason = seasonDetail?.previousSeason;
  const change =
    previousSeason && getRateChange(rateName, previousSeason, totals);
  if (!previousSeason || !change) {
    return null;
  }
  const color = change.isImprovement ? 'primary' : 'onSurfaceVariant';
  const values = {
    rate: t(`insights.rates.${rateName}`),
    amount: change.amount,
    season: previousSeason.season,
  };
  return (
    <View
      accessible
      role="group"
      aria-label={t(`insights.change.${change.direction}`, values)}
      style={styles.row}
    >
      <Icon icon={ICONS[change.direction]} color={color} size={14} />
      <AppText variant="captionStrong" color={color}>
        {t('insights.change.label', {
          ...values,
          amount: SIGNS[change.direction] + change.amount,
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
