import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatedRow, type DatedRowProps } from '@/components/DatedRow';
import { GameScore } from '@/components/GameScore';
import type { Game } from '@/domain/game';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import {
  describeGameLines,
  describeGameNumber,
  joinParts,
} from '@/i18n/describeLines';

interface GameRowProps extends Pick<DatedRowProps, 'dateCaption'> {
  game: Game;
  /** The game's position in a doubleheader, from 1. */
  gameNumber?: number;
}

export function GameRow({
  game,
  gameNumber,
  dateCaption,
}: GameRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <DatedRow
      date={game.date}
      dateCaption={dateCaption}
      title={t('game.versus', { opponent: game.opponent })}
      subtitle={joinParts([
        describeGameNumber(gameNumber, t),
        describeGameLines(game, t, 3),
      ])}
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
    >
      <GameScore game={game} isStacked={isNarrowScreen} />
    </DatedRow>
  );
}
