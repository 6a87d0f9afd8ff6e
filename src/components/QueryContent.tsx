import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

export interface QueryState<Data> {
  data: Data | null | undefined;
  isError: boolean;
  refetch(): unknown;
}

/** Returns one state that has data once both queries have it. */
export function combineQueries<First extends object, Second extends object>(
  first: QueryState<First>,
  second: QueryState<Second>,
): QueryState<[First, Second]> {
  return {
    data: first.data && second.data && [first.data, second.data],
    isError: first.isError || second.isError,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.primary}
      size="large"
      style={styles.spinner}
    />
  );
}

/** Renders the data of `query`, or its loading, error or not-found (null) state. */
export function QueryContent<Data>({
  query,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <EmptyState
        isError
        icon={CircleAlert}
        title={t('common.loadFailedTitle')}
        body={t('common.loadFailedBody')}
      >
        <Button label={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  if (query.data === undefined) {
    return <LoadingState />;
  }
  if (query.data === null) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('common.missingTitle')}
        body={t('common.missingBody')}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxxl },
});
