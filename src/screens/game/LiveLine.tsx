import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { type BattingLine, hasBattingCounts } from '@/domain/battingLine';
import { type PitchingLine, toPitchingLine } from '@/domain/pitchingLine';
import { getAvg, getEra, getObp, getSlg } from '@/domain/rates';
import { formatBattingRate, formatEra } from '@/domain/statFormat';
import { useEditorSnapshot } from '@/hooks/useEditor';
import { describeGameLines } from '@/i18n/describeLines';
import { LIMITED_FONT_SCALE } from '@/theme/tokens';

import type { GameEditor, GameSectionProps } from './gameForm';

/** Replaces NaN, the value of a count that is not a number, with 0. */
function toValidCounts<Line extends object>(line: Line): Line {
  const entries = Object.entries(line).map(([name, value]) => [
    name,
    Number.isNaN(value) ? 0 : value,
  ]);
  return Object.fromEntries(entries);
}

interface EnteredLines {
  batting: BattingLine;
  pitching: PitchingLine | null;
}

function getEnteredLines(editor: GameEditor): EnteredLines {
  const { batting, pitching } = editor.form.getValues();
  return {
    batting: toValidCounts(batting),
    pitching: pitching && toPitchingLine(toValidCounts(pitching)),
  };
}

function formatRates(
  { batting, pitching }: EnteredLines,
  t: TFunction,
): string {
  if (pitching && !hasBattingCounts(batting)) {
    return `${t('statNames.pitching.era.label')} ${formatEra(
      getEra(pitching),
    )}`;
  }
  return [getAvg(batting), getObp(batting), getSlg(batting)]
    .map(formatBattingRate)
    .join(' / ');
}

/** AVG / OBP / SLG as entered so far, or the ERA of a pitcher who did not bat. */
export function LiveLine({ editor }: GameSectionProps): ReactElement {
  const { t } = useTranslation();
  const caption = useEditorSnapshot(editor, () =>
    describeGameLines(getEnteredLines(editor), t, 3),
  );
  const rates = useEditorSnapshot(editor, () =>
    formatRates(getEnteredLines(editor), t),
  );
  return (
    <>
      <AppText
        variant="micro"
        color="onSurfaceVariant"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        numberOfLines={1}
      >
        {caption || t('game.slashLine')}
      </AppText>
      <AppText
        variant="number"
        color="statValue"
        // Already large, and three rates must fit beside Save.
        allowFontScaling={false}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {rates}
      </AppText>
    </>
  );
}
