import { useNavigation } from '@react-navigation/native';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BadgeRow } from '@/components/BadgeRow';
import { ColorBadge } from '@/components/ColorBadge';
import { Icon } from '@/components/Icon';
import { getYear } from '@/domain/calendarDate';
import { formatInnings } from '@/domain/statFormat';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/describeLines';
import type { GameBest } from '@/storage/bestQueries';
import type { GameReference } from '@/storage/gameReference';
import type { GameMilestone } from '@/storage/milestoneQueries';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles, useAppTheme } from '@/theme/useAppTheme';

import { describeMilestone } from './describeInsights';

interface SeasonProps {
  /** The season that the screen names. A date in that year omits the year. */
  season: number | undefined;
}

interface AchievementRowProps extends SeasonProps {
  badge: ReactElement;
  title: string;
  game: GameReference;
}

function AchievementRow({
  badge,
  title,
  game,
  season,
}: AchievementRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const dateStyle = getYear(game.date) === season ? 'monthDay' : 'date';
  return (
    <BadgeRow
      badge={badge}
      title={title}
      subtitle={joinParts([
        formatDate(game.date, dateStyle),
        t('game.versus', { opponent: game.opponent }),
      ])}
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
    />
  );
}

export function BestRow({
  best: { kind, value, game },
  season,
}: SeasonProps & { best: GameBest }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <AchievementRow
      badge={
        <View style={styles.valueBadge}>
          <AppText variant="number" color="scoreboardText">
            {kind === 'outs' ? formatInnings(value) : formatNumber(value)}
          </AppText>
        </View>
      }
      title={t(`insights.bests.kinds.${kind}`)}
      game={game}
      season={season}
    />
  );
}

export function MilestoneRow({
  milestone,
  season,
}: SeasonProps & { milestone: GameMilestone }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <AchievementRow
      badge={
        <ColorBadge color={colors.primaryContainer}>
          <Icon icon={Medal} color="onPrimaryContainer" />
        </ColorBadge>
      }
      title={describeMilestone(milestone, t)}
      game={milestone.game}
      season={season}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    valueBadge: {
      minWidth: 44,
      minHeight: 44,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radius.input,
      backgroundColor: colors.scoreboardBackground,
    },
  }),
);
