import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import {
  BattingCountGrid,
  BattingRates,
} from '@/components/stats/BattingStats';
import type { Totals } from '@/domain/totals';
import { useStatsCardContent } from '@/hooks/useShareCards';
import { describeHits, joinParts } from '@/i18n/describeLines';
import { describeSeasons } from '@/i18n/describePlayer';
import type { ScreenProps } from '@/navigation/routes';

import { CardBanner } from './CardBanner';
import { CardCanvas } from './CardCanvas';
import { PitchingTable } from './PitchingTable';
import { SharePreview } from './SharePreview';

/** Omits pitching for a player who did not pitch, and batting for one who only pitched. */
function TotalsTables({ totals }: { totals: Totals }): ReactElement {
  const { t } = useTranslation();
  const { batting, pitching, gameCount, inningsPerGame } = totals;
  const hasPitching = pitching.gameCount > 0;
  const hasBatting = Object.values(batting).some(count => count > 0);
  return (
    <>
      {(hasBatting || !hasPitching) && (
        <Card isTaped>
          <SectionHeader
            title={t('game.batting')}
            caption={describeHits(batting, t)}
          />
          <BattingRates line={batting} />
          <DashedDivider />
          <BattingCountGrid line={batting} gameCount={gameCount} />
        </Card>
      )}
      {hasPitching && (
        <PitchingTable line={pitching} inningsPerGame={inningsPerGame} />
      )}
    </>
  );
}

export function ShareStatsScreen({
  route,
}: ScreenProps<'ShareStats'>): ReactElement {
  const { t } = useTranslation();
  const { filter } = route.params;
  const { season, teamId, gameType } = filter;
  const query = useStatsCardContent(filter);

  function describePeriod(seasons: number[]): string {
    return season === undefined
      ? joinParts([t('stats.career'), describeSeasons(seasons)])
      : t('game.seasonOf', { season });
  }

  return (
    <SharePreview
      title={t('share.stats')}
      query={query}
      baseName={`stats-${season ?? 'career'}`}
    >
      {({ player, team, totals, seasons }, canvasRef) => (
        <CardCanvas
          ref={canvasRef}
          banner={
            <CardBanner
              player={player}
              teamColor={team?.color}
              overline={describePeriod(seasons)}
              caption={joinParts([
                teamId && team?.name,
                gameType && t(`game.gameTypes.${gameType}`),
                t('stats.gameCount', { count: totals.gameCount }),
              ])}
            />
          }
        >
          <TotalsTables totals={totals} />
        </CardCanvas>
      )}
    </SharePreview>
  );
}
