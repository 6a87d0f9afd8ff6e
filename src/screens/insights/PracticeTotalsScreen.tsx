import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { SectionHeader } from '@/components/SectionHeader';
import { StackScreen } from '@/components/StackScreen';
import { StatGrid } from '@/components/stats/StatGrid';
import { formatOptionalTotal } from '@/domain/statFormat';
import { useActivitySeasons } from '@/hooks/useActivities';
import { useFormatters } from '@/hooks/useFormatters';
import { usePracticeTotals } from '@/hooks/useInsights';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import type { ScreenProps } from '@/navigation/routes';
import { type Period, PeriodChips } from '@/screens/stats/PeriodChips';
import type { PracticeTotals } from '@/storage/practiceTotals';
import { SCREEN_MARGIN, spacing } from '@/theme/tokens';

import { describeDuration } from './describeInsights';
import { FocusTimeCard } from './FocusTimeCard';
import { WeeklyActivityCard } from './WeeklyActivityCard';

function WorkloadCard({ totals }: { totals: PracticeTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const stats = [
    {
      label: t('insights.practice.countLabel'),
      value: formatNumber(totals.practiceCount),
    },
    {
      label: t('practice.swings'),
      value: formatOptionalTotal(totals.swings, formatNumber),
    },
    {
      label: t('practice.pitches'),
      value: formatOptionalTotal(totals.pitches, formatNumber),
    },
  ].map(stat => ({ ...stat, name: stat.label }));
  return (
    <Card isTaped>
      <SectionHeader
        title={t('insights.practice.totalTime', {
          duration: describeDuration(totals.minutes, t),
        })}
      />
      <StatGrid variant="headline" stats={stats} />
    </Card>
  );
}

/** It has its own season picker, because Stats lists only seasons with a game. */
export function PracticeTotalsScreen({
  navigation,
  route,
}: ScreenProps<'PracticeTotals'>): ReactElement {
  const { t } = useTranslation();
  const playerId = useSelectedPlayer().id;
  const loadedSeasons = useActivitySeasons(playerId);
  const [period, setPeriod] = useState<Period>(route.params.season ?? 'career');
  const season = period === 'career' ? undefined : period;
  // The selected season keeps its chip while the list is loading or has failed.
  const seasons =
    loadedSeasons.length === 0 && season ? [season] : loadedSeasons;
  const totalsQuery = usePracticeTotals({ playerId, season });

  return (
    <StackScreen title={t('insights.practice.title')}>
      <View style={styles.periods}>
        <PeriodChips seasons={seasons} value={period} onChange={setPeriod} />
      </View>
      <QueryContent query={totalsQuery}>
        {totals =>
          totals.practiceCount === 0 ? (
            <EmptyState
              icon={Dumbbell}
              title={t('insights.practice.emptyTitle')}
              body={t('insights.practice.emptyBody')}
            >
              <Button
                label={t('practice.newTitle')}
                onPress={() => navigation.navigate('PracticeEditor')}
              />
            </EmptyState>
          ) : (
            <>
              <WorkloadCard totals={totals} />
              <FocusTimeCard
                focusTimes={totals.focusTimes}
                totalMinutes={totals.minutes}
              />
              <WeeklyActivityCard weeks={totals.weeks} />
            </>
          )
        }
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  periods: { marginHorizontal: -SCREEN_MARGIN, marginTop: -spacing.md },
});
