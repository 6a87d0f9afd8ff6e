import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UNDEFINED_STAT } from '@/domain/statFormat';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { FormulaView } from './FormulaView';
import type { Stat } from './stat';

interface StatSheetProps {
  stat: Stat;
  onDismiss(): void;
}

/** Explains a stat, and works out its formula with the player's numbers. */
export function StatSheet({
  stat: { label, name, value, definition, formula },
  onDismiss,
}: StatSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet title={name} onDismiss={onDismiss}>
      <AppText>{definition}</AppText>
      <View style={styles.board}>
        {formula && <FormulaView formula={formula} />}
        <View style={styles.result}>
          <AppText variant="bodyStrong" color="scoreboardLabel">
            {label}
          </AppText>
          <AppText variant="numberHero" color="scoreboardText">
            {value}
          </AppText>
        </View>
        {formula && value === UNDEFINED_STAT && (
          <AppText variant="caption" color="scoreboardMutedText" align="center">
            {t('statHelp.undefinedRate')}
          </AppText>
        )}
      </View>
      <Button
        variant="secondary"
        label={t('common.done')}
        onPress={onDismiss}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    result: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: spacing.sm,
    },
    board: {
      gap: spacing.xs,
      padding: spacing.lg,
      borderRadius: radius.card,
      backgroundColor: colors.scoreboardBackground,
    },
  }),
);
