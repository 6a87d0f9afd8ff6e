import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/Columns';
import { StatTile } from '@/components/stats/StatTile';
import { getAvg, getEra } from '@/domain/rates';
import {
  formatBattingRate,
  formatEra,
  formatInnings,
} from '@/domain/statFormat';
import type { Totals } from '@/domain/totals';
import { describeHits } from '@/i18n/describeLines';
import { MIN_STREAK_LENGTH } from '@/storage/streakQueries';

interface SeasonTilesProps {
  season: number;
  totals: Totals;
  streakLength: number;
}

export function SeasonTiles({
  season,
  totals: { batting, pitching },
  streakLength,
}: SeasonTilesProps): ReactElement {
  const { t } = useTranslation();
  const hitsCaption =
    batting.ab > 0 ? describeHits(batting, t) : t('home.noAtBats');
  return (
    <Columns>
      <StatTile
        kind="batting"
        label={t('home.seasonAvg', { season })}
        value={formatBattingRate(getAvg(batting))}
        caption={
          streakLength >= MIN_STREAK_LENGTH
            ? t('insights.hitStreak', { streakLength })
            : hitsCaption
        }
      />
      <StatTile
        kind="pitching"
        label={t('home.seasonEra', { season })}
        value={formatEra(getEra(pitching))}
        caption={
          pitching.gameCount > 0
            ? t('home.inningsPitched', {
                innings: formatInnings(pitching.outs),
              })
            : t('home.noInnings')
        }
      />
    </Columns>
  );
}
