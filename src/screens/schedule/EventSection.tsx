import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { TeamField } from '@/components/form/TeamField';
import { TextField } from '@/components/form/TextField';
import { createOptions } from '@/components/option';
import { SCHEDULE_KINDS, type ScheduleKind } from '@/domain/schedule';
import { useEditorField } from '@/hooks/useEditor';
import { useGameSuggestions } from '@/hooks/useGames';
import { usePracticeTitleSuggestions } from '@/hooks/usePractices';

import type { ScheduleSectionProps } from './scheduleForm';

/** The kind is fixed after creation, because a linked record has the same type. */
export function EventSection({
  editor,
  isNew,
}: ScheduleSectionProps): ReactElement {
  const { t } = useTranslation();
  const opponents = useGameSuggestions('opponent');
  const venues = useGameSuggestions('venue');
  const titles = usePracticeTitleSuggestions();
  const kind = useEditorField(editor, 'kind').value;
  const isGame = kind === 'game';

  /** Clears the field that `newKind` hides, so it is neither saved nor invalid. */
  function changeKind(newKind: ScheduleKind): void {
    editor.setValue('kind', newKind);
    editor.setValue(newKind === 'game' ? 'title' : 'opponent', null);
  }

  return (
    <Card>
      {isNew && (
        <ChoiceField
          label={t('schedule.kind')}
          options={createOptions(SCHEDULE_KINDS, value =>
            t(`schedule.kinds.${value}`),
          )}
          value={kind}
          onChange={changeKind}
        />
      )}
      <Field key={kind} editor={editor} name={isGame ? 'opponent' : 'title'}>
        {field => (
          <TextField
            {...field}
            label={t(isGame ? 'game.opponent' : 'practice.titleLabel')}
            placeholder={t('common.optional')}
            autoCorrect={false}
            suggestions={isGame ? opponents : titles}
          />
        )}
      </Field>
      <Field editor={editor} name="venue">
        {field => (
          <TextField
            {...field}
            label={t(isGame ? 'game.venue' : 'schedule.place')}
            placeholder={t('common.optional')}
            autoCapitalize="words"
            autoCorrect={false}
            suggestions={venues}
          />
        )}
      </Field>
      {isGame && (
        <Field editor={editor} name="teamId">
          {field => <TeamField {...field} />}
        </Field>
      )}
    </Card>
  );
}
