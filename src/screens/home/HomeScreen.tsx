import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PlayerAvatarButton } from '@/components/player/PlayerSwitcher';
import { combineQueries, QueryContent } from '@/components/QueryContent';
import { ScreenContent } from '@/components/ScreenContent';
import { TabScreen } from '@/components/TabScreen';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import { useHomeAgenda } from '@/hooks/useSchedules';
import { useHomeSummary } from '@/hooks/useStats';
import { BackupReminder } from '@/screens/backup/BackupReminder';
import { LastPracticeSection } from '@/screens/practice/LastPracticeSection';
import { RecordPrompt } from '@/screens/schedule/RecordPrompt';
import { UpNextSection } from '@/screens/schedule/UpNextSection';
import { ImportLink } from '@/screens/spreadsheet/ImportLink';
import { type HomeAgenda, isAgendaEmpty } from '@/storage/homeAgenda';
import type { HomeSummary } from '@/storage/homeQueries';

import { HomeEmptyState } from './HomeEmptyState';
import { LastGameCard } from './LastGameCard';
import { SeasonTiles } from './SeasonTiles';

function isHomeEmpty(summary: HomeSummary, agenda: HomeAgenda): boolean {
  return summary.latestGame === null && isAgendaEmpty(agenda);
}

interface HomeSectionsProps {
  summary: HomeSummary;
  agenda: HomeAgenda;
}

function HomeSections({
  summary: { season, totals, streakLength, latestGame, latestGameNumber },
  agenda: { unrecordedSchedule, latestPractice, upcomingSchedules },
}: HomeSectionsProps): ReactElement {
  return (
    <>
      {unrecordedSchedule && <RecordPrompt schedule={unrecordedSchedule} />}
      <SeasonTiles
        season={season}
        totals={totals}
        streakLength={streakLength}
      />
      {latestGame && (
        <LastGameCard game={latestGame} gameNumber={latestGameNumber} />
      )}
      {!latestGame && latestPractice && (
        <LastPracticeSection practice={latestPractice} />
      )}
      <UpNextSection schedules={upcomingSchedules} />
      <BackupReminder />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const player = useSelectedPlayer();
  const homeQuery = combineQueries(
    useHomeSummary(player.id),
    useHomeAgenda(player.id),
  );
  const hasContent = homeQuery.data && !isHomeEmpty(...homeQuery.data);

  return (
    <TabScreen
      overline={formatDate(today, 'longDay')}
      title={t('home.title', { name: player.name })}
      actions={<PlayerAvatarButton />}
      footer={
        hasContent && (
          <Button
            icon={Plus}
            label={t('home.addGame')}
            onPress={() => navigation.navigate('GameEditor')}
          />
        )
      }
    >
      <ScreenContent>
        <QueryContent query={homeQuery}>
          {([summary, agenda]) =>
            hasContent ? (
              <HomeSections summary={summary} agenda={agenda} />
            ) : (
              <>
                <HomeEmptyState />
                <ImportLink />
              </>
            )
          }
        </QueryContent>
      </ScreenContent>
    </TabScreen>
  );
}
