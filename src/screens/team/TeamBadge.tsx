import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';

import { ColorBadge } from '@/components/ColorBadge';
import { getReadableTextColor } from '@/theme/contrast';

export function TeamBadge({
  color,
  size = 44,
}: {
  color: string;
  size?: number;
}): ReactElement {
  return (
    <ColorBadge color={color} size={size}>
      <Shield color={getReadableTextColor(color)} size={size / 2} />
    </ColorBadge>
  );
}
