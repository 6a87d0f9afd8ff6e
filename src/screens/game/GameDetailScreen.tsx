import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { MemoText, StickyNote } from '@/components/StickyNote';
import { useDeleteRecord, useRecord } from '@/hooks/useRecord';
import { useTeam } from '@/hooks/useTeams';
import type { ScreenProps } from '@/navigation/routes';
import { GameMilestones } from '@/screens/insights/GameMilestones';

import { GameBattingCard, GamePitchingCard } from './GameLineCards';
import { Scoreboard } from './Scoreboard';

export function GameDetailScreen({
  navigation,
  route,
}: ScreenProps<'GameDetail'>): ReactElement {
  const { t } = useTranslation();
  const { gameId } = route.params;
  const gameQuery = useRecord('game', gameId);
  const team = useTeam(gameQuery.data?.teamId);
  const deleteGame = useDeleteRecord('game', t('game.deleted'));

  return (
    <StackScreen
      title={t('game.title')}
      actions={
        gameQuery.data && (
          <>
            <IconButton
              icon={Share}
              label={t('share.game')}
              onPress={() => navigation.navigate('ShareGame', { gameId })}
            />
            <IconButton
              icon={Pencil}
              label={t('common.edit')}
              onPress={() => navigation.navigate('GameEditor', { gameId })}
            />
          </>
        )
      }
    >
      <QueryContent query={gameQuery}>
        {game => (
          <>
            <Scoreboard game={game} teamName={team?.name} />
            <GameMilestones gameId={gameId} />
            <GameBattingCard gameId={gameId} line={game.batting} />
            {game.pitching && (
              <GamePitchingCard
                line={game.pitching}
                inningsPerGame={team?.inningsPerGame}
              />
            )}
            {game.memo !== null && (
              <StickyNote>
                <MemoText>{game.memo}</MemoText>
              </StickyNote>
            )}
            <DeleteButton
              label={t('game.delete')}
              confirmTitle={t('game.deleteTitle')}
              confirmBody={t('game.deleteBody')}
              onDelete={() => {
                navigation.goBack();
                deleteGame(gameId);
              }}
            />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
