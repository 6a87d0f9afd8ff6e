import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BadgeRow } from '@/components/BadgeRow';
import { Button } from '@/components/Button';
import { PlayerAvatar } from '@/components/player/PlayerAvatar';
import { RowGroup } from '@/components/RowGroup';
import { StackScreen } from '@/components/StackScreen';
import type { Player } from '@/domain/player';
import { usePlayers } from '@/hooks/usePlayers';
import { usePlayerTeam } from '@/hooks/useTeams';
import { joinParts } from '@/i18n/describeLines';
import { describeHandedness, describePositions } from '@/i18n/describePlayer';
import type { ScreenProps } from '@/navigation/routes';

import { DefaultBadge } from './DefaultBadge';

function PlayerRow({
  player,
  onPress,
}: {
  player: Player;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const team = usePlayerTeam(player.id);
  return (
    <BadgeRow
      badge={<PlayerAvatar player={player} />}
      title={player.name}
      subtitle={joinParts([
        team?.name,
        describePositions(player, t),
        !team && describeHandedness(player, t),
      ])}
      onPress={onPress}
    >
      {player.isDefault && <DefaultBadge />}
    </BadgeRow>
  );
}

export function PlayerListScreen({
  navigation,
}: ScreenProps<'PlayerList'>): ReactElement {
  const { t } = useTranslation();
  const players = usePlayers();
  return (
    <StackScreen
      title={t('playerCard.listTitle')}
      footer={
        <Button
          icon={Plus}
          label={t('playerCard.add')}
          onPress={() => navigation.navigate('PlayerEditor')}
        />
      }
    >
      <RowGroup>
        {players.map(player => (
          <PlayerRow
            key={player.id}
            player={player}
            onPress={() =>
              navigation.navigate('PlayerCard', { playerId: player.id })
            }
          />
        ))}
      </RowGroup>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('playerCard.listNote')}
      </AppText>
    </StackScreen>
  );
}
