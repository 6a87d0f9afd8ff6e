import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BaseballOutline } from '@/components/illustrations/BaseballOutline';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import { usePlayerTeam } from '@/hooks/useTeams';
import { joinParts } from '@/i18n/describeLines';
import { MainStatusBar } from '@/navigation/MainStatusBar';
import { getTeamColors } from '@/theme/teamColors';
import { fontFamily, radius, SCREEN_MARGIN, spacing } from '@/theme/tokens';

/** Extends by one sheet radius behind the content that follows it. */
export function MoreHeader(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const player = useSelectedPlayer();
  const team = usePlayerTeam(player.id);
  const { background, text } = getTeamColors(team?.color);
  const details = team
    ? [team.name, t(`team.roles.${team.role}`)]
    : player.positions.map(position => t(`player.positionNames.${position}`));

  return (
    <View
      style={[
        styles.header,
        { backgroundColor: background, paddingTop: insets.top + spacing.lg },
      ]}
    >
      <MainStatusBar backgroundColor={background} />
      <BaseballOutline size={168} color={text} style={styles.baseball} />
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          style={[styles.name, { color: text }]}
        >
          {player.name}
        </AppText>
        {player.number !== null && (
          <AppText variant="title" style={[styles.number, { color: text }]}>
            {`#${player.number}`}
          </AppText>
        )}
      </View>
      <AppText numberOfLines={2} style={{ color: text }}>
        {joinParts(details)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginBottom: -radius.sheet,
    paddingBottom: radius.sheet + spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    overflow: 'hidden',
  },
  baseball: { position: 'absolute', right: -28, bottom: -26 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flexShrink: 1 },
  number: { fontFamily: fontFamily.numeric, fontSize: 28, flexShrink: 0 },
});
