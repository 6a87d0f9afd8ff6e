import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountGrid } from '@/components/CountGrid';
import type { ContentCounts } from '@/hooks/useBackup';

const CONTENT_NAMES = [
  'game',
  'practice',
  'schedule',
  'player',
  'team',
  'photo',
] as const;

/** How many records of each type, and photos, a backup holds. */
export function ContentGrid({
  counts,
}: {
  counts: ContentCounts;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <CountGrid
      cells={CONTENT_NAMES.map(name => ({
        label: t(`backup.contents.${name}`, { count: counts[name] }),
        count: counts[name],
      }))}
    />
  );
}
