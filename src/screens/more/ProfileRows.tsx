import type { ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';

export function ProfileRows(): ReactElement {
  return <RowGroup />;
}
