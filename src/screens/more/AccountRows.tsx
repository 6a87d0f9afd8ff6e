import type { ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';

export function AccountRows(): ReactElement {
  return <RowGroup />;
}
