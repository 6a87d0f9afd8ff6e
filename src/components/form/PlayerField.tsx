import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { EditorField } from '@/hooks/useEditor';
import { findPlayerOrDefault, usePlayers } from '@/hooks/usePlayers';

import { createPlayerOptions } from '../player/playerOptions';
import { SelectField } from './SelectField';

/** Selects the owner of a game or practice. Hidden with one player. */
export function PlayerField(field: EditorField<string>): ReactNode {
  const { t } = useTranslation();
  const players = usePlayers();
  return (
    players.length > 1 && (
      <SelectField
        {...field}
        label={t('playerCard.owner')}
        options={createPlayerOptions(players)}
        value={findPlayerOrDefault(players, field.value)?.id ?? field.value}
      />
    )
  );
}
