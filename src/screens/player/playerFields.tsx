import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import { createOptions, type Option } from '@/components/option';
import {
  BATTING_SIDES,
  type Position,
  POSITIONS,
  THROWING_HANDS,
} from '@/domain/player';
import type { EditorField } from '@/hooks/useEditor';

import type { PlayerFormValues } from './playerForm';

export const POSITION_COLUMN_COUNT = 4;

export function createPositionOptions(t: TFunction): Option<Position>[] {
  return POSITIONS.map(value => ({
    value,
    label: t(`player.positionLabels.${value}`),
    accessibilityLabel: t(`player.positionNames.${value}`),
  }));
}

export function NameField(field: EditorField<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('player.name')}
      autoComplete="name"
      autoCapitalize="words"
    />
  );
}

export function BatsField(
  field: EditorField<PlayerFormValues['bats']>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      {...field}
      label={t('player.bats')}
      options={createOptions(BATTING_SIDES, side =>
        t(`player.battingSides.${side}`),
      )}
    />
  );
}

export function ThrowsField(
  field: EditorField<PlayerFormValues['throws']>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceField
      {...field}
      label={t('player.throws')}
      options={createOptions(THROWING_HANDS, hand =>
        t(`player.throwingHands.${hand}`),
      )}
    />
  );
}
