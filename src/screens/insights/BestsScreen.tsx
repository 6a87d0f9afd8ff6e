import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import { StatTile } from '@/components/stats/StatTile';
import { useFormatters } from '@/hooks/useFormatters';
import { useAchievements } from '@/hooks/useInsights';
import type { ScreenProps } from '@/navigation/routes';
import type { Achievements } from '@/storage/bestQueries';
import { spacing } from '@/theme/tokens';

import { BestRow, MilestoneRow } from './AchievementRows';
import { describeDateRange } from './describeInsights';
import { FilterCaption } from './FilterCaption';

interface AchievementListProps {
  achievements: Achievements;
  season: number | undefined;
}

function AchievementList({
  achievements: { longestStreak, bests, milestones },
  season,
}: AchievementListProps): ReactElement {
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
              t,
              formatters,
            )}
            icon={<Icon icon={Flame} color="error" size={40} />}
          />
        </View>
      )}
      {bests.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('insights.bests.singleGame')} />
          <RowGroup>
            {bests.map(best => (
              <BestRow key={best.kind} best={best} season={season} />
            ))}
          </RowGroup>
        </View>
      )}
      {milestones.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('insights.bests.milestones')} />
          <RowGroup>
            {milestones.map(milestone => (
              <MilestoneRow
                key={`${milestone.kind}-${milestone.threshold}`}
                milestone={milestone}
                season={season}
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
        {achievements => (
          <AchievementList achievements={achievements} season={filter.season} />
        )}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
