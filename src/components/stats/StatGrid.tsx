import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFontScale } from '@/theme/fontScaling';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { ExplainableProps, Stat } from './stat';
import { StatSheet } from './StatSheet';

export type { Stat };

interface StatGridProps extends ExplainableProps {
  stats: Stat[];
  /** `headline` is a row of rates, as large as fits; `counts` wraps small cells. */
  variant: 'headline' | 'counts';
}

/** The grid's width on a 390 pt phone, assumed until it is measured. */
const INITIAL_WIDTH = 332;
/** Approximate widths of one digit in `number` and `numberLarge`, in points. */
const DIGIT_WIDTH = 10;
const LARGE_DIGIT_WIDTH = 13.5;
const MIN_COLUMN_WIDTH = 41;
const MAX_COLUMN_COUNT = 8;

/** Returns the fewest columns that hold `stats` in the fewest rows. */
function getColumnCount(stats: Stat[], width: number): number {
  const longestLength = Math.max(...stats.map(stat => stat.value.length));
  const columnWidth = Math.max(
    MIN_COLUMN_WIDTH,
    longestLength * DIGIT_WIDTH + spacing.md,
  );
  const fittingCount = Math.min(
    MAX_COLUMN_COUNT,
    Math.max(1, Math.floor(width / columnWidth)),
  );
  const rowCount = Math.ceil(stats.length / fittingCount);
  return Math.ceil(stats.length / rowCount);
}

function getRowWidth(stats: Stat[], digitWidth: number, gap: number): number {
  const characterCount = stats.map(stat => stat.value).join('').length;
  return characterCount * digitWidth + stats.length * gap;
}

export function StatGrid({
  stats,
  variant,
  isExplainable = false,
}: StatGridProps): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [explainedName, setExplainedName] = useState<string>();
  const explainedStat = stats.find(stat => stat.name === explainedName);
  const textWidth = width / useFontScale();
  const isHeadline = variant === 'headline';
  const isLarge =
    isHeadline &&
    getRowWidth(stats, LARGE_DIGIT_WIDTH, spacing.sm) <= textWidth;
  const isOneRow =
    isHeadline && getRowWidth(stats, DIGIT_WIDTH, spacing.md) <= textWidth;
  const cellStyle = isOneRow
    ? styles.headlineCell
    : {
        width: `${
          Math.floor(1000 / getColumnCount(stats, textWidth)) / 10
        }%` as const,
      };

  return (
    <View
      // A hidden screen reports a width of 0.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }
      style={styles.grid}
    >
      {stats.map(({ label, name, value }) => {
        const explainStat = (): void => setExplainedName(name);
        const content = (
          <>
            <AppText variant="micro" color="onSurfaceVariant" numberOfLines={1}>
              {label}
            </AppText>
            <AppText
              variant={isLarge ? 'numberLarge' : 'number'}
              color={isHeadline ? 'statValue' : 'onSurface'}
              numberOfLines={1}
            >
              {value}
            </AppText>
          </>
        );
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t('common.labeledValue', { label: name, value })}
            {...(isExplainable && {
              accessibilityHint: t('statHelp.hint'),
              accessibilityActions: [
                { name: 'activate', label: t('statHelp.action') },
              ],
              onAccessibilityAction: explainStat,
              onAccessibilityTap: explainStat,
            })}
            style={[styles.cell, cellStyle]}
          >
            {isExplainable ? (
              <Touchable
                accessible={false}
                onPress={explainStat}
                style={styles.cell}
              >
                {content}
              </Touchable>
            ) : (
              content
            )}
          </View>
        );
      })}
      {explainedStat && (
        <StatSheet
          stat={explainedStat}
          onDismiss={() => setExplainedName(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  cell: { alignItems: 'center' },
  headlineCell: { flexGrow: 1, paddingHorizontal: 2 },
});
