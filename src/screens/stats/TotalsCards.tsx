import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { MetricToggle } from '@/components/charts/MetricToggle';
import { DashedDivider } from '@/components/Divider';
import { createOptions } from '@/components/option';
import { SectionHeader } from '@/components/SectionHeader';
import {
  BattingCountGrid,
  BattingRates,
} from '@/components/stats/BattingStats';
import {
  PitchingCountGrid,
  PitchingRates,
} from '@/components/stats/PitchingStats';
import type { StatsOverview } from '@/storage/statsOverview';

import { SeasonChange } from './SeasonChange';
import { TrendChart } from './TrendChart';

const BATTING_RATE_NAMES = ['avg', 'ops'] as const;
type BattingRateName = (typeof BATTING_RATE_NAMES)[number];

interface TotalsCardsProps {
  overview: StatsOverview;
  onSelectSeason(season: number): void;
}

function BattingCard(props: TotalsCardsProps): ReactElement {
  const { t } = useTranslation();
  const [rateName, setRateName] = useState<BattingRateName>('avg');
  const { batting, gameCount } = props.overview.totals;
  return (
    <Card>
      <SectionHeader title={t('game.batting')}>
        <SeasonChange overview={props.overview} rateName={rateName} />
      </SectionHeader>
      <BattingRates line={batting} isExplainable />
      <TrendChart {...props} rateName={rateName}>
        <MetricToggle<BattingRateName>
          label={t('insights.chartedRate')}
          options={createOptions(BATTING_RATE_NAMES, name =>
            t(`insights.rates.${name}`),
          )}
          value={rateName}
          onChange={setRateName}
        />
      </TrendChart>
      <DashedDivider />
      <BattingCountGrid line={batting} gameCount={gameCount} isExplainable />
    </Card>
  );
}

function PitchingCard(props: TotalsCardsProps): ReactElement {
  const { t } = useTranslation();
  const { pitching, inningsPerGame } = props.overview.totals;
  return (
    <Card>
      <SectionHeader title={t('game.pitching')}>
        <SeasonChange overview={props.overview} rateName="era" />
      </SectionHeader>
      {pitching.gameCount === 0 ? (
        <AppText color="onSurfaceVariant">{t('stats.noPitching')}</AppText>
      ) : (
        <>
          <PitchingRates
            line={pitching}
            inningsPerGame={inningsPerGame}
            isExplainable
          />
          <TrendChart {...props} rateName="era">
            <AppText variant="captionStrong" color="onSurfaceVariant">
              {t('insights.rates.era')}
            </AppText>
          </TrendChart>
          <DashedDivider />
          <PitchingCountGrid counts={pitching} isExplainable />
        </>
      )}
    </Card>
  );
}

export function TotalsCards(props: TotalsCardsProps): ReactElement {
  return (
    <>
      <BattingCard {...props} />
      <PitchingCard {...props} />
    </>
  );
}
