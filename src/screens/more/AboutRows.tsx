import type { ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';

export function AboutRows(): ReactElement {
  return <RowGroup />;
}
