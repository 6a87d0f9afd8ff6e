import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryContent } from '@/components/QueryContent';
import { ScreenContent } from '@/components/ScreenContent';
import { TabScreen } from '@/components/TabScreen';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import { useHomeSummary } from '@/hooks/useStats';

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

  return (
    <TabScreen
      overline={formatDate(today, 'longDay')}
      title={t('home.title', { name: player.name })}
    >
      <ScreenContent>
        <QueryContent query={summaryQuery}>
          {({ season, totals, latestGame }) =>
            latestGame ? (
              <>
                <SeasonTiles season={season} totals={totals} />
                <LastGameCard game={latestGame} />
                <Button
                  icon={Plus}
                  label={t('home.addGame')}
                  onPress={() => navigation.navigate('GameEditor')}
                />
              </>
            ) : (
              <HomeEmptyState />
            )
          }
        </QueryContent>
      </ScreenContent>
    </TabScreen>
  );
}
