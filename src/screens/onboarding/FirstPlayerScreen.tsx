import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { EditorScreen } from '@/components/form/EditorScreen';
import { Field } from '@/components/form/Field';
import { POSITIONS } from '@/domain/player';
import { useEditor } from '@/hooks/useEditor';
import { useSavePlayer } from '@/hooks/usePlayers';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import {
  BatsField,
  createPositionOptions,
  NameField,
  POSITION_COLUMN_COUNT,
  ThrowsField,
} from '../player/playerFields';
import { EMPTY_PLAYER_FORM, playerFormSchema } from '../player/playerForm';

const position = z.enum(POSITIONS);

const firstPlayerSchema = playerFormSchema.extend({
  position: position.nullable().pipe(position),
});

export function FirstPlayerScreen({
  navigation,
}: ScreenProps<'FirstPlayer'>): ReactElement {
  const { t } = useTranslation();
  const [playerId] = useState(() => createUuid());
  const { mutateAsync: savePlayer } = useSavePlayer();
  const editor = useEditor(firstPlayerSchema, {
    ...EMPTY_PLAYER_FORM,
    position: null,
  });

  return (
    <EditorScreen
      editor={editor}
      title={t('onboarding.playerTitle')}
      saveLabel={t('onboarding.start')}
      onSave={({ position: primaryPosition, ...values }) =>
        savePlayer({
          ...values,
          id: playerId,
          positions: [primaryPosition],
          isDefault: true,
        })
      }
      onSaved={() => navigation.popToTop()}
    >
      <View style={styles.introduction}>
        <AppText variant="title">{t('onboarding.playerHeading')}</AppText>
        <AppText color="onSurfaceVariant">{t('onboarding.playerBody')}</AppText>
      </View>
      <Card isTaped style={styles.card}>
        <Field editor={editor} name="name">
          {field => <NameField {...field} />}
        </Field>
        <Field editor={editor} name="position">
          {field => (
            <ChoiceField
              {...field}
              label={t('onboarding.primaryPosition')}
              columnCount={POSITION_COLUMN_COUNT}
              options={createPositionOptions(t)}
            />
          )}
        </Field>
        <Field editor={editor} name="bats">
          {field => <BatsField {...field} />}
        </Field>
        <Field editor={editor} name="throws">
          {field => <ThrowsField {...field} />}
        </Field>
      </Card>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginBottom: spacing.sm },
  card: { gap: spacing.lg, paddingTop: spacing.xl },
});
