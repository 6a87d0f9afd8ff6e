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
import { TextField } from '@/components/form/TextField';
import { createOptions } from '@/components/option';
import {
  BATTING_SIDES,
  playerFieldsSchema,
  POSITIONS,
  THROWING_HANDS,
} from '@/domain/player';
import { useEditor } from '@/hooks/useEditor';
import { useSavePlayer } from '@/hooks/usePlayers';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

const { name, bats, throws } = playerFieldsSchema.shape;
const position = z.enum(POSITIONS);

// Nothing is preselected: each choice starts as null, which does not validate.
const firstPlayerSchema = z.object({
  name,
  position: position.nullable().pipe(position),
  bats: bats.nullable().pipe(bats),
  throws: throws.nullable().pipe(throws),
});

export function FirstPlayerScreen({
  navigation,
}: ScreenProps<'FirstPlayer'>): ReactElement {
  const { t } = useTranslation();
  const [playerId] = useState(() => createUuid());
  const { mutateAsync: savePlayer } = useSavePlayer();
  const editor = useEditor(firstPlayerSchema, {
    name: '',
    position: null,
    bats: null,
    throws: null,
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
          number: null,
          heightCm: null,
          weightKg: null,
          photoUri: null,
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
          {field => (
            <TextField
              {...field}
              label={t('player.name')}
              autoComplete="name"
              autoCapitalize="words"
            />
          )}
        </Field>
        <Field editor={editor} name="position">
          {field => (
            <ChoiceField
              {...field}
              label={t('onboarding.primaryPosition')}
              columnCount={4}
              options={POSITIONS.map(value => ({
                value,
                label: t(`player.positionLabels.${value}`),
                accessibilityLabel: t(`player.positionNames.${value}`),
              }))}
            />
          )}
        </Field>
        <Field editor={editor} name="bats">
          {field => (
            <ChoiceField
              {...field}
              label={t('player.bats')}
              options={createOptions(BATTING_SIDES, side =>
                t(`player.battingSides.${side}`),
              )}
            />
          )}
        </Field>
        <Field editor={editor} name="throws">
          {field => (
            <ChoiceField
              {...field}
              label={t('player.throws')}
              options={createOptions(THROWING_HANDS, hand =>
                t(`player.throwingHands.${hand}`),
              )}
            />
          )}
        </Field>
      </Card>
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs, marginBottom: spacing.sm },
  card: { gap: spacing.lg, paddingTop: spacing.xl },
});
