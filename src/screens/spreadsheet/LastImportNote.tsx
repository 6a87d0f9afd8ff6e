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
  if (!lastImport) {
    return null;
  }
  const addedCount = lastImport.gameIds.length;
  const updatedCount = lastImport.addedLines.length;
  const changeLines = [
    addedCount > 0 && t('spreadsheet.added', { count: addedCount }),
    updatedCount > 0 && t('spreadsheet.updated', { count: updatedCount }),
  ].filter(Boolean);
  const undoSentences = [
    addedCount > 0 && t('spreadsheet.undoGamesBody'),
    updatedCount > 0 && t('spreadsheet.undoLinesBody'),
  ].filter(Boolean);
  return (
    <StickyNote color="pitchingTileBackground" style={styles.note}>
      <View>
        <AppText
          role="heading"
          aria-live="polite"
          variant="subtitle"
          color="statValue"
        >
          {changeLines.join('\n')}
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
          body={undoSentences.join(' ')}
          confirmLabel={t(
            updatedCount > 0 ? 'spreadsheet.undo' : 'spreadsheet.undoAction',
          )}
          onConfirm={() => undoMutation.mutate(lastImport)}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </StickyNote>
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
