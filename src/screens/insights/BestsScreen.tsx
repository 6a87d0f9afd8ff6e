import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import Medal from 'lucide-react-native/icons/medal';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BadgeRow } from '@/components/BadgeRow';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import { StatTile } from '@/components/stats/StatTile';
import { formatInnings } from '@/domain/statFormat';
import { useFormatters } from '@/hooks/useFormatters';
import { useAchievements } from '@/hooks/useInsights';
import { joinParts } from '@/i18n/describeLines';
import type { ScreenProps } from '@/navigation/routes';
import type { Achievements } from '@/storage/bestQueries';
import type { GameReference } from '@/storage/gameReference';
import { spacing } from '@/theme/tokens';

import { describeDateRange, describeMilestone } from './describeInsights';
import { FilterCaption } from './FilterCaption';

interface AchievementRowProps {
  title: string;
  game: GameReference;
  badge?: ReactNode;
  children?: ReactNode;
}

function AchievementRow({ game, ...props }: AchievementRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  return (
    <BadgeRow
      {...props}
      subtitle={joinParts([
        formatDate(game.date, 'date'),
        t('game.versus', { opponent: game.opponent }),
      ])}
      onPress={() => navigation.navigate('GameDetail', { gameId: game.id })}
    />
  );
}

function AchievementList({
  longestStreak,
  bests,
  milestones,
}: Achievements): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  if (bests.length === 0 && milestones.length === 0) {
    return (
      <EmptyState
        icon={Trophy}
        title={t('insights.bests.emptyTitle')}
        body={t('insights.bests.emptyBody')}
      />
    );
  }
  return (
    <>
      {longestStreak && (
        <View>
          <StatTile
            kind="batting"
            label={t('insights.bests.longestStreak')}
            value={formatters.formatNumber(longestStreak.gameCount)}
            caption={describeDateRange(
              longestStreak.startDate,
              longestStreak.endDate,
              formatters,
            )}
          />
          <View style={styles.flame}>
            <Icon icon={Flame} color="error" size={32} />
          </View>
        </View>
      )}
      {bests.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('insights.bests.singleGame')} />
          <RowGroup>
            {bests.map(({ kind, value, game }) => (
              <AchievementRow
                key={kind}
                title={t(`insights.bests.kinds.${kind}`)}
                game={game}
              >
                <AppText variant="number" color="statValue">
                  {kind === 'outs'
                    ? formatInnings(value)
                    : formatters.formatNumber(value)}
                </AppText>
              </AchievementRow>
            ))}
          </RowGroup>
        </View>
      )}
      {milestones.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('insights.bests.milestones')} />
          <RowGroup>
            {milestones.map(milestone => (
              <AchievementRow
                key={`${milestone.kind}-${milestone.threshold}`}
                title={describeMilestone(milestone, t)}
                game={milestone.game}
                badge={<Icon icon={Medal} color="primary" />}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
}

export function BestsScreen({
  route: { params: filter },
}: ScreenProps<'Bests'>): ReactElement {
  const { t } = useTranslation();
  const achievementsQuery = useAchievements(filter);
  return (
    <StackScreen title={t('insights.bests.title')}>
      <FilterCaption filter={filter} />
      <QueryContent query={achievementsQuery}>
        {achievements => <AchievementList {...achievements} />}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  flame: { position: 'absolute', top: spacing.md, right: spacing.md },
});
