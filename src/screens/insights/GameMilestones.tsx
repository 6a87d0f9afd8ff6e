import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconPill } from '@/components/IconPill';
import { useGameImpact } from '@/hooks/useInsights';
import { spacing } from '@/theme/tokens';

import { describeMilestone } from './describeInsights';

/** A badge for each career milestone reached in `gameId`. Hidden without any. */
export function GameMilestones({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const milestones = useGameImpact(gameId).data?.milestones ?? [];
  if (milestones.length === 0) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {milestones.map(milestone => (
        <IconPill
          key={`${milestone.kind}-${milestone.threshold}`}
          icon={Medal}
          label={describeMilestone(milestone, t)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
