import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Expression, Formula } from '@/i18n/explainStats';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from '../AppText';

interface ExpressionViewProps {
  expression: Expression;
  /** The values stay next to the fraction bar. */
  isDenominator?: boolean;
}

function ExpressionView({
  expression: { withNames, withValues },
  isDenominator = false,
}: ExpressionViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={isDenominator && styles.reversed}>
      <AppText variant="caption" color="scoreboardMutedText" align="center">
        {withNames}
      </AppText>
      <AppText variant="number" color="scoreboardLabel" align="center">
        {withValues}
      </AppText>
    </View>
  );
}

/** A formula as a stacked fraction, in the scoreboard's colors. */
export function FormulaView({
  formula: { numerator, denominator },
}: {
  formula: Formula;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  function describeFormula(notation: keyof Expression): string {
    return denominator
      ? t('statHelp.fraction', {
          numerator: numerator[notation],
          denominator: denominator[notation],
        })
      : numerator[notation];
  }
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labeledValue', {
        label: describeFormula('withNames'),
        value: describeFormula('withValues'),
      })}
      style={styles.fraction}
    >
      <ExpressionView expression={numerator} />
      {denominator && (
        <>
          <View style={styles.bar} />
          <ExpressionView expression={denominator} isDenominator />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    fraction: { alignSelf: 'center', minWidth: 64, gap: spacing.xs },
    reversed: { flexDirection: 'column-reverse' },
    bar: { height: 1.5, backgroundColor: colors.scoreboardMutedText },
  }),
);
