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

interface SeasonTilesProps {
  season: number;
  totals: Totals;
}

export function SeasonTiles({
  season,
  totals: { batting, pitching },
}: SeasonTilesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Columns>
      <StatTile
        kind="batting"
        label={t('home.seasonAvg', { season })}
        value={formatBattingRate(getAvg(batting))}
        caption={batting.ab > 0 ? describeHits(batting, t) : t('home.noAtBats')}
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
