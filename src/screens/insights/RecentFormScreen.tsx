import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import { useFormatters } from '@/hooks/useFormatters';
import { useRecentForm } from '@/hooks/useInsights';
import type { ScreenProps } from '@/navigation/routes';
import { GameRow } from '@/screens/records/GameRow';
import { getSummaryScale, SummaryRow } from '@/screens/stats/SummaryRow';
import type { RecentForm } from '@/storage/splitQueries';
import { spacing } from '@/theme/tokens';

import { describeDateRange } from './describeInsights';
import { FilterCaption } from './FilterCaption';
import { NoMatchingGames } from './NoMatchingGames';
import { TeamRecordCard } from './TeamRecordCard';

function RecentFormContent({ form }: { form: RecentForm }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { recentGames, recentSummary, teamRecord, gameCount } = form;
  const newestGame = recentGames[0];
  const oldestGame = recentGames.at(-1);
  if (!newestGame || !oldestGame) {
    return <NoMatchingGames />;
  }
  return (
    <>
      <TeamRecordCard record={teamRecord} gameCount={gameCount} />
      <View style={styles.section}>
        <SectionHeader
          title={t('insights.form.lastGames', { count: recentGames.length })}
          caption={describeDateRange(
            oldestGame.date,
            newestGame.date,
            t,
            formatters,
          )}
        />
        <RowGroup>
          <SummaryRow
            title={t('insights.form.total')}
            summary={recentSummary}
            scale={getSummaryScale([recentSummary])}
          />
          {recentGames.map(game => (
            <GameRow key={game.id} game={game} dateCaption="shortMonth" />
          ))}
        </RowGroup>
      </View>
    </>
  );
}

export function RecentFormScreen({
  route: { params: filter },
}: ScreenProps<'RecentForm'>): ReactElement {
  const { t } = useTranslation();
  const formQuery = useRecentForm(filter);
  return (
    <StackScreen title={t('insights.form.title')}>
      <FilterCaption filter={filter} />
      <QueryContent query={formQuery}>
        {form => <RecentFormContent form={form} />}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
