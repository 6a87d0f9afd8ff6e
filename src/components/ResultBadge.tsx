import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GameResult } from '@/domain/game';
import { radius } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppText } from './AppText';

export const BADGE_SIZE = 32;

/** The width of a badge with a caption below it, so that badges in a list line up. */
export const STACKED_BADGE_WIDTH = 46;

const COLOR_BY_RESULT = { W: 'win', L: 'loss', T: 'tie' } as const;

export function ResultBadge({
  result,
}: {
  result: Exclude<GameResult, 'none'>;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t(`game.results.${result}`)}
      style={[
        styles.badge,
        { backgroundColor: colors[COLOR_BY_RESULT[result]] },
      ]}
    >
      <AppText variant="captionStrong" color="onResult">
        {t(`game.resultLetters.${result}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
