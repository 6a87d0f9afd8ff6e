import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ResultBadge } from '@/components/ResultBadge';
import { type Game, getGameResult } from '@/domain/game';
import { UNDEFINED_STAT } from '@/domain/statFormat';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/describeLines';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

interface ScoreColumnProps {
  teamName: string;
  score: number | null;
  isOwnTeam?: boolean;
}

function ScoreColumn({
  teamName,
  score,
  isOwnTeam,
}: ScoreColumnProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.column}>
      <AppText
        variant="numberHero"
        color={isOwnTeam ? 'scoreboardText' : 'scoreboardMutedText'}
      >
        {score ?? UNDEFINED_STAT}
      </AppText>
      <AppText variant="bodyStrong" color="scoreboardLabel" align="center">
        {teamName}
      </AppText>
    </View>
  );
}

interface ScoreboardProps {
  game: Game;
  teamName: string | undefined;
}

export function Scoreboard({ game, teamName }: ScoreboardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const result = getGameResult(game);
  return (
    <View style={styles.board}>
      <AppText variant="caption" color="scoreboardLabel" align="center">
        {joinParts([
          formatDate(game.date, 'full'),
          t(`game.homeAwayValues.${game.homeAway}`),
          game.venue,
        ])}
      </AppText>
      <View style={styles.row}>
        <ScoreColumn
          isOwnTeam
          teamName={teamName ?? t('game.ourTeam')}
          score={game.teamScore}
        />
        {result !== 'none' && (
          <View style={styles.result}>
            <ResultBadge result={result} />
          </View>
        )}
        <ScoreColumn teamName={game.opponent} score={game.oppScore} />
      </View>
      <AppText variant="micro" color="scoreboardMutedText" align="center">
        {joinParts([
          t('game.seasonOf', { season: game.season }),
          t(`game.gameTypes.${game.gameType}`),
        ])}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    board: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.scoreboardBackground,
    },
    row: { flexDirection: 'row', gap: spacing.md },
    column: { flex: 1, alignItems: 'center' },
    // Out of the flow, so that each team's name has half of the board.
    result: {
      position: 'absolute',
      top: spacing.lg,
      left: 0,
      right: 0,
      alignItems: 'center',
    },
  }),
);
