import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BadgeRow } from '@/components/BadgeRow';
import { Button } from '@/components/Button';
import { ColorBadge } from '@/components/ColorBadge';
import { Icon } from '@/components/Icon';
import { PlayerAvatar } from '@/components/player/PlayerAvatar';
import { RowGroup } from '@/components/RowGroup';
import { StackScreen } from '@/components/StackScreen';
import type { Player } from '@/domain/player';
import { usePlayers } from '@/hooks/usePlayers';
import { usePlayerTeam } from '@/hooks/useTeams';
import { joinParts } from '@/i18n/describeLines';
import { describeHandedness, describePositions } from '@/i18n/describePlayer';
import type { ScreenProps } from '@/navigation/routes';
import { useAppTheme } from '@/theme/useAppTheme';

function PlayerRow({
  player,
  onPress,
}: {
  player: Player;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const team = usePlayerTeam(player.id);
  return (
    <BadgeRow
      badge={
        <View>
          <PlayerAvatar player={player} />
          {player.isDefault && (
            <View style={styles.defaultMark}>
              <ColorBadge color={colors.primaryContainer} size={20}>
                <Icon icon={Star} color="onPrimaryContainer" size={12} />
              </ColorBadge>
            </View>
          )}
        </View>
      }
      title={player.name}
      subtitle={joinParts([
        player.isDefault && t('playerCard.defaultBadge'),
        describePositions(player, t),
        team?.name ?? describeHandedness(player, t),
      ])}
      onPress={onPress}
    />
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

const styles = StyleSheet.create({
  defaultMark: { position: 'absolute', right: -4, bottom: -4 },
});
