import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DatedRow, type DatedRowProps } from '@/components/DatedRow';
import { GameScore } from '@/components/GameScore';
import type { Game } from '@/domain/game';
import { describeGameLines } from '@/i18n/describeLines';

interface GameRowProps extends Pick<DatedRowProps, 'dateCaption'> {
  game: Game;
}

export function GameRow({ game, dateCaption }: GameRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <DatedRow
      date={game.date}
      dateCaption={dateCaption}
      title={t('game.versus', { opponent: game.opponent })}
      subtitle={describeGameLines(game, t, 3)}
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
    >
      <GameScore game={game} />
    </DatedRow>
  );
}
