import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createOptions } from '@/components/option';
import { SelectChip } from '@/components/SelectChip';
import { GAME_TYPES } from '@/domain/game';
import { useTeams } from '@/hooks/useTeams';
import { spacing } from '@/theme/tokens';

import type { StatsFilterState } from './useStatsFilter';

export function FilterChips({
  state: { filter, setTeamId, setGameType },
}: {
  state: StatsFilterState;
}): ReactElement {
  const { t } = useTranslation();
  const teams = useTeams();
  return (
    <View style={styles.chips}>
      {teams.length > 0 && (
        <SelectChip
          label={t('common.team')}
          options={[
            { value: undefined, label: t('stats.allTeams') },
            ...teams.map(team => ({ value: team.id, label: team.name })),
          ]}
          value={filter.teamId}
          onChange={setTeamId}
        />
      )}
      <View style={styles.gameType}>
        <SelectChip
          label={t('game.gameType')}
          options={[
            { value: undefined, label: t('stats.allGameTypes') },
            ...createOptions(GAME_TYPES, type => t(`game.gameTypes.${type}`)),
          ]}
          value={filter.gameType}
          onChange={setGameType}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  // Only the team's name is truncated.
  gameType: { flexShrink: 0 },
});
