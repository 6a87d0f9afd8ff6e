import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { SectionHeader } from '@/components/SectionHeader';
import { ScorebookDiamonds } from '@/components/stats/ScorebookDiamonds';
import { Touchable } from '@/components/Touchable';
import {
  type BattingLine,
  MAX_PLATE_APPEARANCE_RESULTS,
  PLATE_APPEARANCE_RESULTS,
} from '@/domain/battingLine';
import {
  addPlateAppearance,
  getConsistentResults,
  isHit,
  removeLastPlateAppearance,
} from '@/domain/plateAppearances';
import { usePlatform } from '@/hooks/useAppContext';
import { useEditorSnapshot } from '@/hooks/useEditor';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { LIMITED_FONT_SCALE, radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import type { GameSectionProps } from './gameForm';

function TappedResults({ editor }: GameSectionProps): ReactNode {
  const line = editor.form.getValues('batting');
  // The results change only at their end, so their count identifies them.
  const resultCount = useEditorSnapshot(
    editor,
    () => getConsistentResults(editor.form.getValues('batting')).length,
  );
  return (
    resultCount > 0 && (
      <ScorebookDiamonds results={line.plateAppearanceResults} />
    )
  );
}

/** One tap per plate appearance fills in the counts. */
export function PlateAppearancePad({ editor }: GameSectionProps): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const resultCount = useEditorSnapshot(
    editor,
    () => editor.form.getValues('batting.plateAppearanceResults').length,
  );

  function updateLine(getNewLine: (line: BattingLine) => BattingLine): void {
    device.playHapticTick();
    editor.setValue('batting', getNewLine(editor.form.getValues('batting')));
  }

  return (
    <>
      <View style={styles.header}>
        <SectionHeader title={t('game.batting')}>
          <Button
            isCompact
            variant="text"
            icon={Undo2}
            label={t('common.undo')}
            aria-label={t('game.undoPlateAppearance')}
            disabled={resultCount === 0}
            onPress={() => updateLine(removeLastPlateAppearance)}
          />
        </SectionHeader>
        <AppText
          variant="caption"
          color="onSurfaceVariant"
          style={styles.prompt}
        >
          {t('game.battingPrompt')}
        </AppText>
      </View>
      <Columns columnCount={isNarrowScreen ? 3 : 4} gap={6}>
        {PLATE_APPEARANCE_RESULTS.map(result => (
          <Touchable
            key={result}
            disabled={resultCount >= MAX_PLATE_APPEARANCE_RESULTS}
            onPress={() => updateLine(line => addPlateAppearance(line, result))}
            style={[styles.key, isHit(result) && styles.hitKey]}
          >
            <AppText
              variant="captionStrong"
              color={isHit(result) ? 'onPrimaryContainer' : 'onSurface'}
              align="center"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {t(`game.plateResults.${result}.name`)}
            </AppText>
          </Touchable>
        ))}
      </Columns>
      <TappedResults editor={editor} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    header: { marginTop: -spacing.sm },
    prompt: { marginTop: -spacing.sm, pointerEvents: 'none' },
    key: {
      flexGrow: 1,
      minHeight: 48,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.inputBackground,
    },
    hitKey: {
      borderColor: colors.primaryContainer,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
