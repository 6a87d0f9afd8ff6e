import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorField } from '@/hooks/useEditor';
import { useTeams } from '@/hooks/useTeams';

import { SelectField } from './SelectField';

/** Offers the active teams, and an archived one only while it is the value. */
export function TeamField(field: EditorField<string | null>): ReactElement {
  const { t } = useTranslation();
  const teams = useTeams().filter(
    team => !team.archived || team.id === field.value,
  );
  return (
    <SelectField
      {...field}
      label={t('common.team')}
      options={[
        ...teams.map(team => ({ value: team.id, label: team.name })),
        { value: null, label: t('common.noTeam') },
      ]}
    />
  );
}
