import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import {
  BattingCountGrid,
  BattingRates,
} from '@/components/stats/BattingStats';
import {
  PitchingCountGrid,
  PitchingRates,
} from '@/components/stats/PitchingStats';
import { ScorebookDiamonds } from '@/components/stats/ScorebookDiamonds';
import type { BattingLine } from '@/domain/battingLine';
import type { PitchingLine } from '@/domain/pitchingLine';
import { getConsistentResults } from '@/domain/plateAppearances';
import { SeasonAvgChange } from '@/screens/insights/SeasonAvgChange';

export function GameBattingCard({
  gameId,
  line,
}: {
  gameId: string;
  line: BattingLine | null;
}): ReactElement {
  const { t } = useTranslation();
  if (!line) {
    return (
      <Card>
        <SectionHeader
          title={t('game.batting')}
          caption={t('game.didNotBat')}
        />
      </Card>
    );
  }
  const results = getConsistentResults(line);
  return (
    <Card>
      <SectionHeader title={t('game.batting')}>
        <SeasonAvgChange gameId={gameId} />
      </SectionHeader>
      <BattingRates line={line} isExplainable />
      {results.length > 0 && <ScorebookDiamonds results={results} />}
      <DashedDivider />
      <BattingCountGrid line={line} isExplainable />
    </Card>
  );
}

interface GamePitchingCardProps {
  line: PitchingLine;
  inningsPerGame: number | undefined;
}

export function GamePitchingCard({
  line,
  inningsPerGame,
}: GamePitchingCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionHeader
        title={t('game.pitching')}
        caption={
          line.decision === 'none'
            ? undefined
            : t(`game.decisions.${line.decision}`)
        }
      />
      <PitchingRates
        line={line}
        inningsPerGame={inningsPerGame}
        isExplainable
      />
      <DashedDivider />
      <PitchingCountGrid counts={line} isExplainable />
    </Card>
  );
}
