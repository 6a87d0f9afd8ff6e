import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { ColorBadge } from '@/components/ColorBadge';
import { getTeamMonogram, type Team } from '@/domain/team';
import { getReadableTextColor } from '@/theme/contrast';

export function TeamBadge({ team }: { team: Team }): ReactElement {
  return (
    <ColorBadge color={team.color}>
      <AppText
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ color: getReadableTextColor(team.color) }}
      >
        {getTeamMonogram(team)}
      </AppText>
    </ColorBadge>
  );
}
