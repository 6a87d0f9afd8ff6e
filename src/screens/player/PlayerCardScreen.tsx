import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { usePhotoImageUri } from '@/hooks/usePhoto';
import { usePlayers } from '@/hooks/usePlayers';
import { useGameSeasons, useTotals } from '@/hooks/useStats';
import { usePlayerTeam } from '@/hooks/useTeams';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { DeletePlayerButton } from './DeletePlayerButton';
import { TradingCard } from './TradingCard';

export function PlayerCardScreen({
  navigation,
  route,
}: ScreenProps<'PlayerCard'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { playerId } = route.params;
  const storedPlayer = usePlayers().find(({ id }) => id === playerId);
  const team = usePlayerTeam(playerId);
  const imageUri = usePhotoImageUri(storedPlayer?.photoUri ?? null);
  const seasons = useGameSeasons(playerId).data ?? [];
  const { data: totals, isError, refetch } = useTotals({ playerId });
  const data =
    totals &&
    (storedPlayer ? { player: storedPlayer, careerTotals: totals } : null);

  return (
    <StackScreen
      title={t('playerCard.title')}
      actions={
        storedPlayer && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('PlayerEditor', { playerId })}
          />
        )
      }
    >
      <QueryContent query={{ data, isError, refetch }}>
        {({ player, careerTotals }) => (
          <>
            <View style={styles.card}>
              <TradingCard
                player={player}
                team={team}
                imageUri={imageUri}
                careerTotals={careerTotals}
                seasons={seasons}
              />
            </View>
            <Button
              icon={Share}
              label={t('share.player')}
              onPress={() => navigation.navigate('SharePlayer', { playerId })}
            />
            <DeletePlayerButton
              player={player}
              onConfirmed={navigation.goBack}
            />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ decoration }) =>
  StyleSheet.create({
    card: {
      width: '100%',
      maxWidth: 324,
      alignSelf: 'center',
      marginVertical: spacing.sm,
      transform: [{ rotate: `${-decoration.tiltDegrees}deg` }],
    },
  }),
);
