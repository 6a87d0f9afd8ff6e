import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { DashedDivider } from '@/components/Divider';
import { Field } from '@/components/form/Field';
import type { BattingCountName } from '@/domain/battingLine';
import { getBattingHints, getBattingScoreHints } from '@/domain/lineHints';

import type { GameSectionProps } from './gameForm';
import { LineHints } from './LineHints';
import { PlateAppearancePad } from './PlateAppearancePad';
import { StatStepper } from './StatStepper';

/** The counts that tapping a result does not fill in come first. */
const COUNT_ORDER: BattingCountName[] = [
  'rbi',
  'r',
  'sb',
  'cs',
  'pa',
  'ab',
  'h',
  'doubles',
  'triples',
  'hr',
  'bb',
  'hbp',
  'so',
  'sf',
  'sh',
];

export function BattingSection({ editor }: GameSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <PlateAppearancePad editor={editor} />
      <DashedDivider />
      <Columns>
        {COUNT_ORDER.map(name => (
          <Field key={name} editor={editor} name={`batting.${name}`}>
            {field => (
              <StatStepper
                {...field}
                statName={t(`statNames.batting.${name}`, {
                  returnObjects: true,
                })}
              />
            )}
          </Field>
        ))}
      </Columns>
      <LineHints
        editor={editor}
        getHints={({ batting, ...score }) => [
          ...getBattingHints(batting),
          ...getBattingScoreHints(batting, score),
        ]}
      />
    </Card>
  );
}
