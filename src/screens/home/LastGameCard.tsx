import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { GameScore } from '@/components/GameScore';
import { MemoText } from '@/components/StickyNote';
import { Touchable } from '@/components/Touchable';
import { getYear } from '@/domain/calendarDate';
import type { Game } from '@/domain/game';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import {
  describeGameLines,
  describeGameNumber,
  joinParts,
} from '@/i18n/describeLines';
import { spacing } from '@/theme/tokens';

interface LastGameCardProps {
  game: Game;
  /** The game's position in a doubleheader, from 1. */
  gameNumber: number | undefined;
}

export function LastGameCard({
  game,
  gameNumber,
}: LastGameCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const isThisYear = getYear(useToday()) === getYear(game.date);
  const lines = describeGameLines(game, t, 4);

  return (
    <Touchable
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
      style={styles.container}
    >
      <Card isTaped>
        <View style={styles.summary}>
          <AppText variant="caption" color="onSurfaceVariant">
            {joinParts([
              t('home.lastGame'),
              formatDate(game.date, isThisYear ? 'shortDay' : 'full'),
              describeGameNumber(gameNumber, t),
            ])}
          </AppText>
          <View style={styles.row}>
            <AppText
              variant={isNarrowScreen ? 'heading' : 'subtitle'}
              numberOfLines={2}
              style={styles.title}
            >
              {t('game.versus', { opponent: game.opponent })}
            </AppText>
            <GameScore
              game={game}
              variant={isNarrowScreen ? 'number' : 'numberLarge'}
            />
          </View>
          {lines !== '' && <AppText variant="bodyStrong">{lines}</AppText>}
        </View>
        {game.memo !== null && (
          <>
            <DashedDivider />
            <MemoText numberOfLines={2}>{game.memo}</MemoText>
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.xs },
  summary: { gap: 2 },
  // The score moves below a name that needs the whole row.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
