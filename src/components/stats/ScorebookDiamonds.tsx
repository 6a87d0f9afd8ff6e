import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Polyline } from 'react-native-svg';

import type { PlateAppearanceResult } from '@/domain/battingLine';
import { spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { AppText } from '../AppText';

/** Home, first, second, third and home again. */
const BASE_POINTS = ['16,30', '30,16', '16,2', '2,16', '16,30'];

const BASES_REACHED: Partial<Record<PlateAppearanceResult, number>> = {
  single: 1,
  double: 2,
  triple: 3,
  homeRun: 4,
  walk: 1,
  hitByPitch: 1,
  error: 1,
  fieldersChoice: 1,
};

/** One scorebook diamond for each plate appearance, in order. */
export function ScorebookDiamonds({
  results,
}: {
  results: readonly PlateAppearanceResult[];
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const names = results.map(result => t(`game.plateResults.${result}.name`));
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.labeledValue', {
        label: t('game.plateAppearances'),
        value: names.join(', '),
      })}
      style={styles.row}
    >
      {results.map((result, index) => {
        const baseCount = BASES_REACHED[result] ?? 0;
        return (
          <View key={index} style={styles.cell}>
            <Svg width={32} height={32} viewBox="0 0 32 32">
              <Polygon
                points={BASE_POINTS.join(' ')}
                fill={result === 'homeRun' ? colors.primaryContainer : 'none'}
                stroke={colors.outline}
                strokeWidth={2}
              />
              {baseCount > 0 && (
                <Polyline
                  points={BASE_POINTS.slice(0, baseCount + 1).join(' ')}
                  fill="none"
                  stroke={colors.primary}
                  strokeWidth={3}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              )}
            </Svg>
            <AppText variant="captionStrong">
              {t(`game.plateResults.${result}.label`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { width: '20%', alignItems: 'center' },
});
