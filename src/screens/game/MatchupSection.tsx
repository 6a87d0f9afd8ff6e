import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { TeamField } from '@/components/form/TeamField';
import { TextField } from '@/components/form/TextField';
import { getYear } from '@/domain/calendarDate';
import { useGameSuggestions } from '@/hooks/useGames';

import type { TeamSectionProps } from './gameForm';

export function MatchupSection({
  editor,
  hasTeamField,
}: TeamSectionProps): ReactElement {
  const { t } = useTranslation();
  const opponents = useGameSuggestions('opponent');

  /** The season follows the date's year unless the player has overridden it. */
  function changeDate(date: string): void {
    const previousValues = editor.form.getValues();
    if (previousValues.season === getYear(previousValues.date)) {
      editor.setValue('season', getYear(date));
    }
    editor.setValue('date', date);
  }

  return (
    <Card>
      {hasTeamField && (
        <Field editor={editor} name="teamId">
          {field => <TeamField {...field} />}
        </Field>
      )}
      <Field editor={editor} name="opponent">
        {field => (
          <TextField
            {...field}
            label={t('game.opponent')}
            autoCapitalize="words"
            autoCorrect={false}
            suggestions={opponents}
          />
        )}
      </Field>
      <Columns>
        <Field editor={editor} name="teamScore">
          {field => <NumberField {...field} label={t('game.teamScore')} />}
        </Field>
        <Field editor={editor} name="oppScore">
          {field => <NumberField {...field} label={t('game.oppScore')} />}
        </Field>
      </Columns>
      <Field editor={editor} name="date">
        {field => (
          <DateField
            {...field}
            label={t('common.date')}
            onChange={changeDate}
          />
        )}
      </Field>
    </Card>
  );
}
