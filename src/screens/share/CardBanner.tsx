import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BaseballOutline } from '@/components/illustrations/BaseballOutline';
import type { Player } from '@/domain/player';
import { getPlayerLabel } from '@/i18n/describePlayer';
import { getTeamColors } from '@/theme/teamColors';
import { spacing } from '@/theme/tokens';

interface CardBannerProps {
  player: Player;
  teamColor: string | undefined;
  /** Above the player's name. */
  overline?: string;
  /** Below the player's name. */
  caption?: string;
}

export function CardBanner({
  player,
  teamColor,
  overline,
  caption,
}: CardBannerProps): ReactElement {
  const colors = getTeamColors(teamColor);
  const textStyle = { color: colors.text };
  return (
    <View style={[styles.banner, { backgroundColor: colors.background }]}>
      <BaseballOutline size={170} color={colors.text} style={styles.baseball} />
      {Boolean(overline) && (
        <AppText variant="bodyStrong" style={textStyle}>
          {overline}
        </AppText>
      )}
      <AppText variant="title" style={textStyle}>
        {getPlayerLabel(player)}
      </AppText>
      {Boolean(caption) && (
        <AppText variant="caption" style={textStyle}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: 2, padding: spacing.xl, overflow: 'hidden' },
  baseball: { position: 'absolute', top: -30, right: -36 },
});
