import { useNavigation } from '@react-navigation/native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import type { GameFilter } from '@/storage/gameRepository';

interface InsightRowsProps {
  filter: GameFilter;
  /** False leaves only the practice totals. */
  hasGames: boolean;
}

export function InsightRows({
  filter,
  hasGames,
}: InsightRowsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const gameRows = [
    { route: 'RecentForm', icon: Flame, label: t('insights.form.title') },
    { route: 'Splits', icon: ChartPie, label: t('insights.splits.title') },
    { route: 'Bests', icon: Trophy, label: t('insights.bests.title') },
  ] as const;
  return (
    <RowGroup>
      {hasGames &&
        gameRows.map(({ route, icon, label }) => (
          <MenuRow
            key={route}
            icon={icon}
            label={label}
            onPress={() => navigation.navigate(route, filter)}
          />
        ))}
      <MenuRow
        icon={Dumbbell}
        label={t('insights.practice.title')}
        onPress={() =>
          navigation.navigate('PracticeTotals', { season: filter.season })
        }
      />
    </RowGroup>
  );
}
