import { type ReactNode, useState } from 'react';

import { QueryContent, type QueryState } from './QueryContent';
import { StackScreen } from './StackScreen';

interface EditorLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/**
 * Renders an editor screen with the first data of `query`. Later results are
 * ignored, so a change that arrives by sync never discards what was typed.
 */
export function EditorLoader<Data>({
  title,
  query,
  children,
}: EditorLoaderProps<Data>): ReactNode {
  const [firstData, setFirstData] = useState<Data | null>(query.data ?? null);
  if (firstData === null && query.data) {
    setFirstData(query.data);
  }
  return firstData === null ? (
    <StackScreen title={title}>
      <QueryContent query={query}>{() => null}</QueryContent>
    </StackScreen>
  ) : (
    children(firstData)
  );
}
