import type { ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';

export function DataRows(): ReactElement {
  return <RowGroup />;
}
