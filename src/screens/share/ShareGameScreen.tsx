import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MemoText, StickyNote } from '@/components/StickyNote';
import { SwitchRow } from '@/components/SwitchRow';
import { useGameCardContent } from '@/hooks/useShareCards';
import type { ScreenProps } from '@/navigation/routes';
import { Scoreboard } from '@/screens/game/Scoreboard';

import { BattingHighlights } from './BattingHighlights';
import { CardBanner } from './CardBanner';
import { CardCanvas } from './CardCanvas';
import { PitchingTable } from './PitchingTable';
import { SharePreview } from './SharePreview';

/** Bounds the height of the image. The preview shows where a longer memo is cut. */
const MAX_MEMO_LINE_COUNT = 12;

export function ShareGameScreen({
  route,
}: ScreenProps<'ShareGame'>): ReactElement {
  const { t } = useTranslation();
  const query = useGameCardContent(route.params.gameId);
  const [isMemoIncluded, setIsMemoIncluded] = useState(false);

  return (
    <SharePreview
      title={t('share.game')}
      query={query}
      baseName={`game-${query.data?.game.date}`}
      options={
        Boolean(query.data?.game.memo) && (
          <SwitchRow
            label={t('share.includeMemo')}
            description={t('share.includeMemoHint')}
            value={isMemoIncluded}
            onChange={setIsMemoIncluded}
          />
        )
      }
    >
      {({ game, player, team }, canvasRef) => (
        <CardCanvas
          ref={canvasRef}
          banner={
            <CardBanner
              player={player}
              teamColor={team?.color}
              caption={t('game.versus', { opponent: game.opponent })}
            />
          }
        >
          <Scoreboard game={game} teamName={team?.name} />
          {game.batting && <BattingHighlights line={game.batting} />}
          {game.pitching && (
            <PitchingTable
              line={game.pitching}
              inningsPerGame={team?.inningsPerGame}
              caption={
                game.pitching.decision === 'none'
                  ? undefined
                  : t(`game.decisions.${game.pitching.decision}`)
              }
            />
          )}
          {isMemoIncluded && game.memo !== null && (
            <StickyNote>
              <MemoText numberOfLines={MAX_MEMO_LINE_COUNT}>
                {game.memo}
              </MemoText>
            </StickyNote>
          )}
        </CardCanvas>
      )}
    </SharePreview>
  );
}
