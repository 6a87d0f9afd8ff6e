import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EditorLoader } from '@/components/EditorLoader';
import { ChoiceField } from '@/components/form/ChoiceField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { createOptions } from '@/components/option';
import { SwitchRow } from '@/components/SwitchRow';
import { TEAM_ROLES, type TeamFields } from '@/domain/team';
import { useEditor } from '@/hooks/useEditor';
import { useRecord } from '@/hooks/useRecord';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useSaveTeam } from '@/hooks/useTeams';
import type { ScreenProps } from '@/navigation/routes';

import { ColorField } from './ColorField';
import { NEW_TEAM_FIELDS, teamFormSchema } from './teamForm';

const INNINGS_CHOICES = [5, 6, 7, 8, 9];

interface TeamFormProps {
  teamId: string;
  /** Undefined for a new team. */
  storedFields?: TeamFields;
  onSaved(): void;
}

function TeamForm({
  teamId,
  storedFields,
  onSaved,
}: TeamFormProps): ReactElement {
  const { t } = useTranslation();
  const { mutateAsync: saveTeam } = useSaveTeam();
  const editor = useEditor(teamFormSchema, storedFields ?? NEW_TEAM_FIELDS);
  return (
    <EditorScreen
      editor={editor}
      title={t(storedFields ? 'team.editTitle' : 'team.newTitle')}
      onSave={fields => saveTeam({ ...fields, id: teamId })}
      onSaved={onSaved}
    >
      <Card>
        <Field editor={editor} name="name">
          {field => (
            <TextField
              {...field}
              label={t('team.name')}
              autoCapitalize="words"
              autoCorrect={false}
            />
          )}
        </Field>
        <Field editor={editor} name="shortName">
          {field => (
            <TextField
              {...field}
              label={t('team.shortName')}
              placeholder={t('common.optional')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          )}
        </Field>
        <Field editor={editor} name="color">
          {field => <ColorField {...field} />}
        </Field>
      </Card>
      <Card>
        <Field editor={editor} name="league">
          {field => (
            <TextField
              {...field}
              label={t('team.league')}
              placeholder={t('common.optional')}
              autoCapitalize="words"
            />
          )}
        </Field>
        <Field editor={editor} name="role">
          {field => (
            <ChoiceField
              {...field}
              label={t('team.role')}
              columnCount="auto"
              options={createOptions(TEAM_ROLES, role =>
                t(`team.roles.${role}`),
              )}
            />
          )}
        </Field>
        <Field editor={editor} name="inningsPerGame">
          {field => (
            <ChoiceField
              {...field}
              label={t('team.inningsPerGame')}
              options={createOptions(INNINGS_CHOICES, String)}
            />
          )}
        </Field>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('team.inningsNote')}
        </AppText>
      </Card>
      {storedFields && (
        <Card>
          <Field editor={editor} name="archived">
            {field => (
              <SwitchRow
                {...field}
                label={t('team.archive')}
                description={t('team.archiveNote')}
              />
            )}
          </Field>
        </Card>
      )}
    </EditorScreen>
  );
}

export function TeamEditorScreen({
  navigation,
  route,
}: ScreenProps<'TeamEditor'>): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { teamId: storedTeamId, newTeamId } = route.params ?? {};
  const [teamId] = useState(() => storedTeamId ?? newTeamId ?? createUuid());
  const teamQuery = useRecord('team', teamId);

  function closeEditor(): void {
    showSnackbar({ text: t('team.saved') });
    navigation.goBack();
  }

  return storedTeamId ? (
    <EditorLoader title={t('team.editTitle')} query={teamQuery}>
      {team => (
        <TeamForm teamId={teamId} storedFields={team} onSaved={closeEditor} />
      )}
    </EditorLoader>
  ) : (
    <TeamForm teamId={teamId} onSaved={closeEditor} />
  );
}
