import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { EditorField } from '@/hooks/useEditor';
import { useTeams } from '@/hooks/useTeams';

import { Button } from '../Button';
import { getSelectedLabel } from '../option';
import { OptionList } from '../OptionList';
import { Sheet } from '../Sheet';
import { PickerField } from './PickerField';

/**
 * Offers the active teams, and an archived one only while it is the value.
 * "Add team" opens the team editor above the form and selects the saved team.
 */
export function TeamField({
  value,
  error,
  onChange,
}: EditorField<string | null>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [newTeamId, setNewTeamId] = useState<string | null>(null);
  const teams = useTeams().filter(team => !team.archived || team.id === value);
  const label = t('common.team');
  const options = [
    ...teams.map(team => ({ value: team.id, label: team.name })),
    { value: null, label: t('common.noTeam') },
  ];

  const isNewTeamSaved = teams.some(team => team.id === newTeamId);
  useEffect(() => {
    if (isNewTeamSaved) {
      setNewTeamId(null);
      onChange(newTeamId);
    }
  }, [isNewTeamSaved, newTeamId, onChange]);

  function openTeamEditor(): void {
    const teamId = createUuid();
    setIsOpen(false);
    setNewTeamId(teamId);
    navigation.navigate('TeamEditor', { newTeamId: teamId });
  }

  return (
    <>
      <PickerField
        label={label}
        error={error}
        text={getSelectedLabel({ options, value }) || t('common.noTeam')}
        icon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onDismiss={() => setIsOpen(false)}>
          <OptionList
            label={label}
            options={options}
            value={value}
            onChange={teamId => {
              setIsOpen(false);
              onChange(teamId);
            }}
          />
          <Button
            variant="secondary"
            icon={Plus}
            label={t('team.add')}
            onPress={openTeamEditor}
          />
        </Sheet>
      )}
    </>
  );
}
