import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { Stepper } from '@/components/form/Stepper';
import { createOptions } from '@/components/option';
import { SwitchRow } from '@/components/SwitchRow';
import { getPitchingHints, getPitchingScoreHints } from '@/domain/lineHints';
import {
  EMPTY_PITCHING_LINE,
  OUTS_PER_INNING,
  PITCHING_DECISIONS,
  toPitchingEntry,
} from '@/domain/pitchingLine';
import { useEditorSnapshot } from '@/hooks/useEditor';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import type { GameSectionProps } from './gameForm';
import { LineHints } from './LineHints';
import { StatStepper } from './StatStepper';

const COUNT_NAMES = [
  'r',
  'er',
  'h',
  'hr',
  'bb',
  'hbp',
  'so',
  'pitches',
] as const;

function PitchingFields({ editor }: GameSectionProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <>
      <Columns>
        <Field editor={editor} name="pitching.innings">
          {field => <Stepper {...field} label={t('game.wholeInnings')} />}
        </Field>
        <Field editor={editor} name="pitching.partialOuts">
          {field => (
            <Stepper
              {...field}
              label={t('game.partialOuts')}
              maxValue={OUTS_PER_INNING - 1}
            />
          )}
        </Field>
        {COUNT_NAMES.map(name => (
          <Field key={name} editor={editor} name={`pitching.${name}`}>
            {field => (
              <StatStepper
                {...field}
                statName={t(`statNames.pitching.${name}`, {
                  returnObjects: true,
                })}
                emptyValue={name === 'pitches' ? null : 0}
              />
            )}
          </Field>
        ))}
      </Columns>
      <Field editor={editor} name="pitching.decision">
        {field => (
          <ChoiceField
            {...field}
            label={t('game.decision')}
            columnCount={isNarrowScreen ? 3 : PITCHING_DECISIONS.length}
            options={createOptions(PITCHING_DECISIONS, value =>
              t(`game.decisions.${value}`),
            )}
          />
        )}
      </Field>
      <LineHints
        editor={editor}
        getHints={({ pitching, ...score }) =>
          pitching
            ? [
                ...getPitchingHints(pitching),
                ...getPitchingScoreHints(pitching, score),
              ]
            : []
        }
      />
    </>
  );
}

export function PitchingSection({ editor }: GameSectionProps): ReactElement {
  const { t } = useTranslation();
  const didPitch = useEditorSnapshot(
    editor,
    () => editor.form.getValues('pitching') !== null,
  );
  // Switching the section off and on again brings back what was entered.
  const lastEntry = useRef(toPitchingEntry(EMPTY_PITCHING_LINE));

  function setDidPitch(isOn: boolean): void {
    lastEntry.current = editor.form.getValues('pitching') ?? lastEntry.current;
    editor.setValue('pitching', isOn ? lastEntry.current : null);
  }

  return (
    <Card>
      <SwitchRow
        label={t('game.pitching')}
        labelVariant="heading"
        description={didPitch ? undefined : t('game.pitchingPrompt')}
        value={didPitch}
        onChange={setDidPitch}
      />
      {didPitch && <PitchingFields editor={editor} />}
    </Card>
  );
}
