import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useGameImpact } from '@/hooks/useInsights';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { describeMilestone } from './describeInsights';

/** A badge for each career milestone reached in `gameId`. Hidden without any. */
export function GameMilestones({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const milestones = useGameImpact(gameId).data?.milestones ?? [];
  if (milestones.length === 0) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {milestones.map(milestone => (
        <View
          key={`${milestone.kind}-${milestone.threshold}`}
          style={styles.badge}
        >
          <Icon icon={Medal} color="onPrimaryContainer" size={16} />
          <AppText variant="captionStrong" color="onPrimaryContainer">
            {describeMilestone(milestone, t)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    badges: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'center',
      gap: spacing.sm,
    },
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
