import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { usePlayerCardContent } from '@/hooks/useShareCards';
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
  const query = usePlayerCardContent(playerId);
  const hasCard = Boolean(query.data) && !query.isError;

  return (
    <StackScreen
      title={t('playerCard.title')}
      actions={
        hasCard && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() => navigation.navigate('PlayerEditor', { playerId })}
          />
        )
      }
      footer={
        hasCard && (
          <Button
            icon={Share}
            label={t('share.player')}
            onPress={() => navigation.navigate('SharePlayer', { playerId })}
          />
        )
      }
    >
      <QueryContent query={query}>
        {content => (
          <>
            <View style={styles.card}>
              <TradingCard
                content={content}
                hasDefaultBadge={content.player.isDefault}
              />
            </View>
            <DeletePlayerButton
              player={content.player}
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
