import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { StickyNote } from '@/components/StickyNote';
import { useLastImport, useUndoImport } from '@/hooks/useSpreadsheet';
import { spacing } from '@/theme/tokens';

export function LastImportNote(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastImport = useLastImport();
  const undoMutation = useUndoImport();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasAddedLines = Boolean(lastImport?.addedLines.length);
  return (
    lastImport && (
      <StickyNote color="pitchingTileBackground" style={styles.note}>
        <View>
          <AppText
            role="heading"
            aria-live="polite"
            variant="subtitle"
            color="statValue"
          >
            {t('spreadsheet.imported', {
              count: lastImport.gameIds.length + lastImport.addedLines.length,
            })}
          </AppText>
          <AppText variant="caption" color="statTileLabel" numberOfLines={2}>
            {lastImport.fileName}
          </AppText>
        </View>
        <Columns gap={spacing.sm}>
          <Button
            isCompact
            variant="secondary"
            label={t('spreadsheet.undo')}
            isLoading={undoMutation.isPending}
            onPress={() => setIsConfirming(true)}
          />
          <Button
            isCompact
            label={t('spreadsheet.seeStats')}
            onPress={() =>
              navigation.navigate('Main', { screen: 'Stats' }, { pop: true })
            }
          />
        </Columns>
        {isConfirming && (
          <ConfirmSheet
            title={t('spreadsheet.undoTitle')}
            body={t(
              hasAddedLines
                ? 'spreadsheet.undoLinesBody'
                : 'spreadsheet.undoBody',
            )}
            confirmLabel={t(
              hasAddedLines ? 'spreadsheet.undo' : 'spreadsheet.undoAction',
            )}
            onConfirm={() => undoMutation.mutate(lastImport)}
            onDismiss={() => setIsConfirming(false)}
          />
        )}
      </StickyNote>
    )
  );
}

const styles = StyleSheet.create({
  note: {
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
});
