import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE } from '@/components/FloatingAddButton';
import { QueryContent } from '@/components/QueryContent';
import { ScreenContent } from '@/components/ScreenContent';
import { useActivityPages } from '@/hooks/useActivities';
import type { ActivityFilter } from '@/storage/activityQueries';
import { SCREEN_MARGIN } from '@/theme/tokens';

import { type RecordListItem, toRecordListItems } from './recordListItems';
import { RecordListRow } from './RecordListRow';

interface RecordListProps {
  filter: ActivityFilter;
  emptyState: ReactNode;
}

function renderItem({ item }: { item: RecordListItem }): ReactElement {
  return <RecordListRow item={item} />;
}

export function RecordList({
  filter,
  emptyState,
}: RecordListProps): ReactElement {
  const query = useActivityPages(filter);
  const pages = query.data?.pages;
  const items = useMemo(() => toRecordListItems(pages ?? []), [pages]);

  if (query.isError || items.length === 0) {
    return (
      <ScreenContent contentContainerStyle={styles.content}>
        <QueryContent query={query}>{() => emptyState}</QueryContent>
      </ScreenContent>
    );
  }
  return (
    <FlashList
      // A new filter starts at the top of its list.
      key={JSON.stringify(filter)}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      // By default a record added at the top would stay scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
