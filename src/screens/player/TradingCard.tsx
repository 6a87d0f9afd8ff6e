import type { TFunction } from 'i18next';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { IconPill } from '@/components/IconPill';
import {
  JERSEY_ASPECT_RATIO,
  JerseyIllustration,
} from '@/components/illustrations/JerseyIllustration';
import { getJerseyText } from '@/components/player/jerseyText';
import { PlayerPhoto } from '@/components/player/PlayerPhoto';
import type { Stat } from '@/components/stats/stat';
import { StatGrid } from '@/components/stats/StatGrid';
import type { Player } from '@/domain/player';
import { getAvg, getEra } from '@/domain/rates';
import { formatBattingRate, formatEra } from '@/domain/statFormat';
import type { Totals } from '@/domain/totals';
import { useFormatters } from '@/hooks/useFormatters';
import type { PlayerCardContent } from '@/hooks/useShareCards';
import { joinParts } from '@/i18n/describeLines';
import {
  describeHandedness,
  describePositions,
  describeSeasons,
} from '@/i18n/describePlayer';
import { getTeamColors } from '@/theme/teamColors';
import { radius, spacing } from '@/theme/tokens';

/** A longer name gets a smaller font. */
const MAX_TITLE_NAME_LENGTH = 16;

interface TradingCardProps {
  content: PlayerCardContent;
  /** The badge says "Me", so a shared card has none. */
  hasDefaultBadge?: boolean;
  onPhotoLoadEnd?(): void;
}

function describeProfile(
  { heightCm, weightKg }: Player,
  seasons: readonly number[],
  t: TFunction,
): string {
  return joinParts([
    heightCm !== null && t('playerCard.heightValue', { value: heightCm }),
    weightKg !== null && t('playerCard.weightValue', { value: weightKg }),
    describeSeasons(seasons),
  ]);
}

/** The last stat is ERA for a player who has pitched, and RBI otherwise. */
function useCareerStats({ batting, pitching }: Totals): Stat[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const createCountStat = (count: 'h' | 'hr' | 'rbi'): Stat => ({
    label: t(`statNames.batting.${count}.label`),
    name: t(`statNames.batting.${count}.name`),
    value: formatNumber(batting[count]),
  });
  return [
    {
      label: t('playerCard.careerAvg'),
      name: t('statNames.batting.avg.name'),
      value: formatBattingRate(getAvg(batting)),
    },
    createCountStat('h'),
    createCountStat('hr'),
    pitching.gameCount > 0
      ? {
          label: t('statNames.pitching.era.label'),
          name: t('statNames.pitching.era.name'),
          value: formatEra(getEra(pitching)),
        }
      : createCountStat('rbi'),
  ];
}

/** Presentational: it reads no storage and has no controls. */
export function TradingCard({
  content: { player, team, imageUri, totals, seasons },
  hasDefaultBadge = false,
  onPhotoLoadEnd,
}: TradingCardProps): ReactElement {
  const { t } = useTranslation();
  const stats = useCareerStats(totals);
  const colors = getTeamColors(team?.color);
  const profile = describeProfile(player, seasons, t);
  const banner = joinParts([
    team?.name,
    imageUri !== null && player.number !== null && `#${player.number}`,
  ]);

  return (
    <Card isTaped style={styles.card}>
      <View style={[styles.picture, { backgroundColor: colors.background }]}>
        <PlayerPhoto
          imageUri={imageUri}
          onLoadEnd={onPhotoLoadEnd}
          fallback={
            <JerseyIllustration colors={colors} text={getJerseyText(player)} />
          }
        />
        {banner !== '' && (
          <View
            style={[
              styles.banner,
              imageUri !== null && { backgroundColor: colors.background },
            ]}
          >
            <AppText
              variant="bodyStrong"
              numberOfLines={2}
              style={{ color: colors.text }}
            >
              {banner}
            </AppText>
          </View>
        )}
      </View>
      <View style={styles.identity}>
        <View style={styles.nameRow}>
          <AppText
            role="heading"
            variant={
              player.name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'
            }
            style={styles.name}
          >
            {player.name}
          </AppText>
          {hasDefaultBadge && (
            <IconPill icon={Star} label={t('playerCard.defaultBadge')} />
          )}
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {joinParts([
            describePositions(player, t),
            describeHandedness(player, t),
          ])}
        </AppText>
      </View>
      <DashedDivider />
      <View style={styles.stats}>
        <StatGrid variant="headline" stats={stats} />
      </View>
      {profile !== '' && (
        <AppText variant="caption" color="onSurfaceVariant" align="center">
          {profile}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingBottom: spacing.lg },
  picture: {
    aspectRatio: JERSEY_ASPECT_RATIO,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomRightRadius: radius.input,
  },
  identity: { gap: 2, paddingHorizontal: spacing.xs },
  stats: { paddingHorizontal: spacing.xs },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flex: 1 },
});
