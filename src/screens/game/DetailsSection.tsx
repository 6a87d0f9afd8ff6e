import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { Stepper } from '@/components/form/Stepper';
import { TeamField } from '@/components/form/TeamField';
import { TextField } from '@/components/form/TextField';
import { createOptions } from '@/components/option';
import { SectionHeader } from '@/components/SectionHeader';
import { GAME_TYPES, HOME_AWAY_VALUES } from '@/domain/game';
import { useGameSuggestions } from '@/hooks/useGames';

import type { TeamSectionProps } from './gameForm';

export function DetailsSection({
  editor,
  hasTeamField,
}: TeamSectionProps): ReactElement {
  const { t } = useTranslation();
  const venues = useGameSuggestions('venue');
  return (
    <Card>
      <SectionHeader title={t('game.details')} />
      {hasTeamField && (
        <Field editor={editor} name="teamId">
          {field => <TeamField {...field} />}
        </Field>
      )}
      <Field editor={editor} name="venue">
        {field => (
          <TextField
            {...field}
            label={t('game.venue')}
            placeholder={t('common.optional')}
            autoCapitalize="words"
            autoCorrect={false}
            suggestions={venues}
          />
        )}
      </Field>
      <Field editor={editor} name="homeAway">
        {field => (
          <ChoiceField
            {...field}
            label={t('game.homeAway')}
            options={createOptions(HOME_AWAY_VALUES, value =>
              t(`game.homeAwayValues.${value}`),
            )}
          />
        )}
      </Field>
      <Field editor={editor} name="gameType">
        {field => (
          <ChoiceField
            {...field}
            label={t('game.gameType')}
            columnCount="auto"
            options={createOptions(GAME_TYPES, value =>
              t(`game.gameTypes.${value}`),
            )}
          />
        )}
      </Field>
      <Field editor={editor} name="season">
        {field => <Stepper {...field} label={t('common.season')} />}
      </Field>
      <Field editor={editor} name="memo">
        {field => (
          <TextField
            {...field}
            multiline
            label={t('game.memo')}
            placeholder={t('game.memoPlaceholder')}
          />
        )}
      </Field>
    </Card>
  );
}
