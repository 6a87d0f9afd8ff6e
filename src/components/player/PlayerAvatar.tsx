import type { ReactElement } from 'react';

import type { Player } from '@/domain/player';
import { usePhotoImageUri } from '@/hooks/usePhoto';
import { usePlayerTeam } from '@/hooks/useTeams';
import { getTeamColors } from '@/theme/teamColors';

import { AppText } from '../AppText';
import { ColorBadge } from '../ColorBadge';
import { getJerseyText } from './jerseyText';
import { PlayerPhoto } from './PlayerPhoto';

/** The player's photo, or the jersey number on the team's color. */
export function PlayerAvatar({ player }: { player: Player }): ReactElement {
  const colors = getTeamColors(usePlayerTeam(player.id)?.color);
  const imageUri = usePhotoImageUri(player.photoUri);
  return (
    <ColorBadge color={colors.background}>
      <PlayerPhoto
        imageUri={imageUri}
        fallback={
          <AppText
            variant={player.number === null ? 'heading' : 'number'}
            allowFontScaling={false}
            style={{ color: colors.text }}
          >
            {getJerseyText(player)}
          </AppText>
        }
      />
    </ColorBadge>
  );
}
