import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { PlayerAvatarButton } from '@/components/player/PlayerSwitcher';
import { QueryContent } from '@/components/QueryContent';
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
import { isAgendaEmpty } from '@/storage/homeAgenda';

import { HomeEmptyState } from './HomeEmptyState';
import { LastGameCard } from './LastGameCard';
import { SeasonTiles } from './SeasonTiles';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const player = useSelectedPlayer();
  const summaryQuery = useHomeSummary(player.id);
  const agendaQuery = useHomeAgenda(player.id);
  const homeQuery = {
    data: summaryQuery.data &&
      agendaQuery.data && { ...summaryQuery.data, agenda: agendaQuery.data },
    isError: summaryQuery.isError || agendaQuery.isError,
    refetch: () => Promise.all([summaryQuery.refetch(), agendaQuery.refetch()]),
  };
  const { data } = homeQuery;
  const hasContent =
    data !== undefined &&
    (data.latestGame !== null || !isAgendaEmpty(data.agenda));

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
          {({
            season,
            totals,
            streakLength,
            latestGame,
            latestGameNumber,
            agenda,
          }) =>
            hasContent ? (
              <>
                {agenda.unrecordedSchedule && (
                  <RecordPrompt schedule={agenda.unrecordedSchedule} />
                )}
                <SeasonTiles
                  season={season}
                  totals={totals}
                  streakLength={streakLength}
                />
                {latestGame && (
                  <LastGameCard
                    game={latestGame}
                    gameNumber={latestGameNumber}
                  />
                )}
                {!latestGame && agenda.latestPractice && (
                  <LastPracticeSection practice={agenda.latestPractice} />
                )}
                <UpNextSection schedules={agenda.upcomingSchedules} />
                <BackupReminder />
              </>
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
