import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { MultipleChoiceField } from '@/components/form/ChoiceField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { Field } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { SwitchRow } from '@/components/SwitchRow';
import type { Position } from '@/domain/player';
import { type EditorField, useEditor } from '@/hooks/useEditor';
import { usePlayers, useSavePlayer } from '@/hooks/usePlayers';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { PhotoField } from './PhotoField';
import {
  BatsField,
  createPositionOptions,
  NameField,
  POSITION_COLUMN_COUNT,
  ThrowsField,
} from './playerFields';
import { EMPTY_PLAYER_FORM, playerFormSchema } from './playerForm';

function PositionsField(field: EditorField<Position[]>): ReactElement {
  const { t } = useTranslation();
  const [primaryPosition] = field.value;
  return (
    <>
      <MultipleChoiceField
        {...field}
        label={t('playerCard.positions')}
        columnCount={POSITION_COLUMN_COUNT}
        options={createPositionOptions(t)}
      />
      <AppText variant="caption" color="onSurfaceVariant">
        {primaryPosition
          ? t('playerCard.primaryPosition', {
              position: t(`player.positionNames.${primaryPosition}`),
            })
          : t('playerCard.positionsHint')}
      </AppText>
    </>
  );
}

export function PlayerEditorScreen({
  navigation,
  route,
}: ScreenProps<'PlayerEditor'>): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const players = usePlayers();
  const [playerId] = useState(() => route.params?.playerId ?? createUuid());
  // Read once, so that a change that arrives by sync never discards what was typed.
  const [initialPlayer] = useState(() =>
    players.find(({ id }) => id === playerId),
  );
  const { mutateAsync: savePlayer } = useSavePlayer();
  const editor = useEditor(
    playerFormSchema,
    initialPlayer ?? EMPTY_PLAYER_FORM,
  );
  const wasDefault = initialPlayer?.isDefault ?? false;

  function showSavedPlayer(): void {
    showSnackbar({ text: t('playerCard.saved') });
    // Returns to the card if it opened the editor, else replaces the editor.
    navigation.popTo('PlayerCard', { playerId });
  }

  return (
    <EditorScreen
      editor={editor}
      title={t(initialPlayer ? 'playerCard.editTitle' : 'playerCard.newTitle')}
      onSave={fields => savePlayer({ ...fields, id: playerId })}
      onSaved={showSavedPlayer}
    >
      <Card style={styles.card}>
        <Field editor={editor} name="photoUri">
          {field => <PhotoField {...field} />}
        </Field>
        <Field editor={editor} name="name">
          {field => <NameField {...field} />}
        </Field>
        <Field editor={editor} name="bats">
          {field => <BatsField {...field} />}
        </Field>
        <Field editor={editor} name="throws">
          {field => <ThrowsField {...field} />}
        </Field>
        <Field editor={editor} name="number">
          {field => <NumberField {...field} label={t('playerCard.number')} />}
        </Field>
      </Card>
      <Card>
        <Field editor={editor} name="positions">
          {field => <PositionsField {...field} />}
        </Field>
      </Card>
      <Card style={styles.card}>
        <Columns>
          <Field editor={editor} name="heightCm">
            {field => <NumberField {...field} label={t('playerCard.height')} />}
          </Field>
          <Field editor={editor} name="weightKg">
            {field => <NumberField {...field} label={t('playerCard.weight')} />}
          </Field>
        </Columns>
        {(players.length > 1 || !wasDefault) && (
          <Field editor={editor} name="isDefault">
            {field => (
              <SwitchRow
                {...field}
                label={t('playerCard.isDefault')}
                description={t(
                  wasDefault
                    ? 'playerCard.currentDefaultNote'
                    : 'playerCard.defaultNote',
                )}
                disabled={wasDefault}
              />
            )}
          </Field>
        )}
      </Card>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
