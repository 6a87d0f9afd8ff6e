import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import {
  BattingCountGrid,
  BattingRates,
} from '@/components/stats/BattingStats';
import {
  PitchingCountGrid,
  PitchingRates,
} from '@/components/stats/PitchingStats';
import type { Totals } from '@/domain/totals';

export function TotalsCards({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { batting, pitching, gameCount, inningsPerGame } = totals;
  return (
    <>
      <Card>
        <SectionHeader title={t('game.batting')} />
        <BattingRates line={batting} />
        <DashedDivider />
        <BattingCountGrid line={batting} gameCount={gameCount} />
      </Card>
      <Card>
        <SectionHeader title={t('game.pitching')} />
        {pitching.gameCount === 0 ? (
          <AppText color="onSurfaceVariant">{t('stats.noPitching')}</AppText>
        ) : (
          <>
            <PitchingRates line={pitching} inningsPerGame={inningsPerGame} />
            <DashedDivider />
            <PitchingCountGrid counts={pitching} />
          </>
        )}
      </Card>
    </>
  );
}
