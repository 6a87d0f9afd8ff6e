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
import { describeGameLines, joinParts } from '@/i18n/describeLines';
import { spacing } from '@/theme/tokens';

export function LastGameCard({ game }: { game: Game }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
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
            ])}
          </AppText>
          <View style={styles.row}>
            <AppText variant="subtitle" numberOfLines={2} style={styles.title}>
              {t('game.versus', { opponent: game.opponent })}
            </AppText>
            <GameScore game={game} variant="numberLarge" />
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
