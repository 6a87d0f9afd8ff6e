import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Game, getGameResult } from '@/domain/game';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { ResultBadge, STACKED_BADGE_WIDTH } from './ResultBadge';

interface GameScoreProps {
  game: Pick<Game, 'teamScore' | 'oppScore'>;
  variant?: 'number' | 'numberLarge';
  /** Puts a smaller score below the badge, to leave a narrow row its width. */
  isStacked?: boolean;
}

export function GameScore({
  game,
  variant = 'number',
  isStacked = false,
}: GameScoreProps): ReactElement {
  const { t } = useTranslation();
  const result = getGameResult(game);
  if (result === 'none') {
    return (
      <AppText variant="caption" color="onSurfaceVariant">
        {t('game.noScore')}
      </AppText>
    );
  }
  return (
    <View style={isStacked ? styles.stack : styles.row}>
      <AppText variant={isStacked ? 'numberSmall' : variant}>
        {`${game.teamScore} : ${game.oppScore}`}
      </AppText>
      <ResultBadge result={result} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: {
    flexDirection: 'column-reverse',
    alignItems: 'center',
    minWidth: STACKED_BADGE_WIDTH,
  },
});
