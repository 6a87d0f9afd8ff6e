import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { BattingRates } from '@/components/stats/BattingStats';
import { ScorebookDiamonds } from '@/components/stats/ScorebookDiamonds';
import type { BattingLine } from '@/domain/battingLine';
import { getConsistentResults } from '@/domain/plateAppearances';
import { describeGameLines } from '@/i18n/describeLines';

/** The batting line in words, without the zero counts. Renders nothing if all are zero. */
export function BattingHighlights({
  line,
}: {
  line: BattingLine;
}): ReactElement | null {
  const { t } = useTranslation();
  const summary = describeGameLines(
    { batting: line, pitching: null },
    t,
    Infinity,
  );
  const results = getConsistentResults(line);
  if (summary === '') {
    return null;
  }
  return (
    <Card isTaped>
      <AppText variant="subtitle">{summary}</AppText>
      {results.length > 0 && <ScorebookDiamonds results={results} />}
      {line.pa > 0 && (
        <>
          <DashedDivider />
          <BattingRates line={line} />
        </>
      )}
    </Card>
  );
}
