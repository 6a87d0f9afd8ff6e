import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useMeasuredWidth } from '@/hooks/useMeasuredWidth';
import { useFontScale } from '@/theme/fontScaling';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import type { ExplainableProps, Stat } from './stat';
import { getHeadlineLayout, getWrappedLayout } from './statLayout';
import { StatSheet } from './StatSheet';

/** The grid's width on a 390 pt phone, assumed until it is measured. */
const INITIAL_WIDTH = 332;

interface StatCellProps {
  stat: Stat;
  style: ViewStyle;
  onExplain: (() => void) | undefined;
  /** The value, as it is drawn. */
  children: ReactElement;
}

function StatCell({
  stat: { label, name, value },
  style,
  onExplain,
  children,
}: StatCellProps): ReactElement {
  const { t } = useTranslation();
  const content = (
    <>
      <AppText variant="micro" color="onSurfaceVariant" numberOfLines={1}>
        {label}
      </AppText>
      {children}
    </>
  );
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labeledValue', { label: name, value })}
      {...(onExplain && {
        accessibilityHint: t('statHelp.hint'),
        accessibilityActions: [
          { name: 'activate', label: t('statHelp.action') },
        ],
        onAccessibilityAction: onExplain,
        onAccessibilityTap: onExplain,
      })}
      style={[styles.cell, style]}
    >
      {onExplain ? (
        <Touchable accessible={false} onPress={onExplain} style={styles.cell}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

interface StatGridProps extends ExplainableProps {
  stats: Stat[];
  /** `headline` is a row of rates, as large as fits; `counts` wraps small cells. */
  variant: 'headline' | 'counts';
}

export function StatGrid({
  stats,
  variant,
  isExplainable = false,
}: StatGridProps): ReactElement {
  const { width, onLayout } = useMeasuredWidth(INITIAL_WIDTH);
  const [explainedName, setExplainedName] = useState<string>();
  const explainedStat = stats.find(stat => stat.name === explainedName);
  const isHeadline = variant === 'headline';
  const fontScale = useFontScale();
  const targetWidth = isExplainable ? MIN_TOUCH_SIZE : 0;
  const { valueVariant, columnCount } = isHeadline
    ? getHeadlineLayout(stats, width / fontScale, targetWidth / fontScale)
    : getWrappedLayout(stats, width / fontScale);

  // The last cell can be wider than its column when its row is not full.
  const overflowIndex =
    columnCount !== null && stats.length % columnCount > 0
      ? stats.length - 1
      : null;

  function getCellStyle(index: number): ViewStyle {
    if (columnCount === null) {
      return styles.flexibleCell;
    }
    // Rounded down, so that a full row never exceeds 100%.
    const columnWidth = `${Math.floor(1000 / columnCount) / 10}%` as const;
    return index === overflowIndex
      ? { minWidth: columnWidth }
      : { width: columnWidth };
  }

  return (
    <View onLayout={onLayout} style={styles.grid}>
      {stats.map((stat, index) => (
        <StatCell
          key={stat.name}
          stat={stat}
          style={getCellStyle(index)}
          onExplain={
            isExplainable ? () => setExplainedName(stat.name) : undefined
          }
        >
          <AppText
            variant={valueVariant}
            color={isHeadline ? 'statValue' : 'onSurface'}
            numberOfLines={1}
            style={index === overflowIndex && styles.overflowingValue}
          >
            {stat.value}
          </AppText>
        </StatCell>
      ))}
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
  flexibleCell: { flexGrow: 1 },
  overflowingValue: { paddingHorizontal: spacing.xs },
});
