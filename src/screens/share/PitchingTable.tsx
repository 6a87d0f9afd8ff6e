import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { SectionHeader } from '@/components/SectionHeader';
import {
  PitchingCountGrid,
  PitchingRates,
} from '@/components/stats/PitchingStats';
import type { PitchingCounts } from '@/domain/pitchingLine';

interface PitchingTableProps {
  line: PitchingCounts;
  inningsPerGame: number | null | undefined;
  caption?: string;
}

/** The pitching of a game or of a period. It has no controls, being part of an image. */
export function PitchingTable({
  line,
  inningsPerGame,
  caption,
}: PitchingTableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card isTaped>
      <SectionHeader title={t('game.pitching')} caption={caption} />
      <PitchingRates line={line} inningsPerGame={inningsPerGame} />
      <DashedDivider />
      <PitchingCountGrid counts={line} />
    </Card>
  );
}
