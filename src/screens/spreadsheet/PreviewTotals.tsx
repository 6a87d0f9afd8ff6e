import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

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
import { hasBattingCounts } from '@/domain/battingLine';
import type { Totals } from '@/domain/totals';
import { describeTeamRecord } from '@/i18n/describeLines';

export function PreviewTotals({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { batting, pitching, gameCount, teamRecord } = totals;
  return (
    <>
      <SectionHeader
        title={t('importReview.totals')}
        caption={describeTeamRecord(teamRecord, t)}
      />
      {hasBattingCounts(batting) && (
        <Card>
          <SectionHeader title={t('game.batting')} />
          <BattingRates line={batting} />
          <DashedDivider />
          <BattingCountGrid line={batting} gameCount={gameCount} />
        </Card>
      )}
      {pitching.gameCount > 0 && (
        <Card>
          <SectionHeader title={t('game.pitching')} />
          <PitchingRates line={pitching} inningsPerGame={null} />
          <DashedDivider />
          <PitchingCountGrid counts={pitching} />
        </Card>
      )}
    </>
  );
}
