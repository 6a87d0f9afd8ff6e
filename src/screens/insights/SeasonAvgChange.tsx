import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { formatBattingRate } from '@/domain/statFormat';
import { useGameImpact } from '@/hooks/useInsights';

/** The season's AVG before and after `gameId`. Hidden before the first at-bat. */
export function SeasonAvgChange({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const impact = useGameImpact(gameId).data;
  if (!impact || impact.seasonAvgAfter.denominator === 0) {
    return null;
  }
  const before = formatBattingRate(impact.seasonAvgBefore);
  const after = formatBattingRate(impact.seasonAvgAfter);
  return (
    <AppText variant="caption" color="onSurfaceVariant">
      {impact.seasonAvgBefore.denominator === 0
        ? t('insights.seasonAvg', { after })
        : t('insights.seasonAvgChange', { before, after })}
    </AppText>
  );
}
