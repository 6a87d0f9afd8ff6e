import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { createOptions } from '@/components/option';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackScreen } from '@/components/StackScreen';
import { useFormatters } from '@/hooks/useFormatters';
import { useSplitPage } from '@/hooks/useInsights';
import { describeTeamRecord, joinParts } from '@/i18n/describeLines';
import type { ScreenProps } from '@/navigation/routes';
import { getSummaryScale, SummaryRow } from '@/screens/stats/SummaryRow';
import type { GameFilter } from '@/storage/gameRepository';
import {
  SPLIT_KINDS,
  SPLIT_PAGE_SIZE,
  type SplitKind,
  type SplitPage,
} from '@/storage/splitQueries';
import { spacing } from '@/theme/tokens';

import { FilterCaption } from './FilterCaption';
import { NoMatchingGames } from './NoMatchingGames';

interface SplitRowsProps {
  page: SplitPage;
  filter: GameFilter;
}

function SplitRows({
  page: { kind, splits },
  filter,
}: SplitRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  function describeKey(key: string): string {
    switch (kind) {
      case 'homeAway':
        return t(`game.homeAwayValues.${key === 'home' ? 'home' : 'away'}`);
      case 'month':
        // The year of a career's month is arbitrary and is not shown.
        return filter.season === undefined
          ? formatDate(`2000-${key}-01`, 'month')
          : formatDate(`${key}-01`, 'yearMonth');
      case 'opponent':
        return key;
    }
  }

  if (splits.length === 0) {
    return <NoMatchingGames />;
  }
  const scale = getSummaryScale(splits);
  return (
    <RowGroup>
      {splits.map(split => (
        <SummaryRow
          key={split.key}
          title={describeKey(split.key)}
          caption={joinParts([
            t('stats.gameCount', { count: split.gameCount }),
            describeTeamRecord(split.teamRecord, t),
          ])}
          summary={split}
          scale={scale}
        />
      ))}
    </RowGroup>
  );
}

export function SplitsScreen({
  route: { params: filter },
}: ScreenProps<'Splits'>): ReactElement {
  const { t } = useTranslation();
  const [selectedKind, setSelectedKind] = useState<SplitKind>('homeAway');
  const [limit, setLimit] = useState(SPLIT_PAGE_SIZE);
  const pageQuery = useSplitPage(filter, selectedKind, limit);

  return (
    <StackScreen title={t('insights.splits.title')}>
      <View style={styles.header}>
        <FilterCaption filter={filter} />
        <SegmentedControl
          label={t('insights.splits.splitBy')}
          options={createOptions(SPLIT_KINDS, kind =>
            t(`insights.splits.kinds.${kind}`),
          )}
          value={selectedKind}
          onChange={setSelectedKind}
        />
      </View>
      <QueryContent query={pageQuery}>
        {page => (
          <>
            <SplitRows page={page} filter={filter} />
            {page.hasMore && (
              <Button
                variant="secondary"
                label={t('insights.splits.showMore')}
                onPress={() => setLimit(limit + SPLIT_PAGE_SIZE)}
              />
            )}
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
