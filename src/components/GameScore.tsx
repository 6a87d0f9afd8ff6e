import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Game, getGameResult } from '@/domain/game';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { ResultBadge } from './ResultBadge';

interface GameScoreProps {
  game: Pick<Game, 'teamScore' | 'oppScore'>;
  variant?: 'number' | 'numberLarge';
}

export function GameScore({
  game,
  variant = 'number',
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
    <View style={styles.row}>
      <AppText variant={variant}>
        {`${game.teamScore} : ${game.oppScore}`}
      </AppText>
      <ResultBadge result={result} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
