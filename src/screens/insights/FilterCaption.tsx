import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { useTeam } from '@/hooks/useTeams';
import { joinParts } from '@/i18n/describeLines';
import type { GameFilter } from '@/storage/gameRepository';

/** Names the Stats filters that a screen was opened with. */
export function FilterCaption({
  filter: { season, teamId, gameType },
}: {
  filter: GameFilter;
}): ReactElement {
  const { t } = useTranslation();
  const team = useTeam(teamId);
  return (
    <AppText variant="captionStrong" color="primary">
      {joinParts([
        season === undefined
          ? t('stats.career')
          : t('game.seasonOf', { season }),
        team?.name,
        gameType && t(`game.gameTypes.${gameType}`),
      ])}
    </AppText>
  );
}
