import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Editor } from '@/hooks/useEditor';
import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import type { InvalidField } from './invalidFields';

export interface SaveBarOptions<Values extends FieldValues, Output> {
  editor: Editor<Values, Output>;
  saveLabel?: string;
  /** Shown beside the Save button while no field is invalid. */
  summary?: ReactNode;
}

interface SaveBarProps<Values extends FieldValues, Output>
  extends SaveBarOptions<Values, Output> {
  invalidField: InvalidField | undefined;
  onShowField(field: InvalidField): void;
  onSave(): void;
}

/** One row in every state, so that an error never pushes the bar over a field. */
export function SaveBar<Values extends FieldValues, Output>({
  editor,
  saveLabel,
  summary,
  invalidField,
  onShowField,
  onSave,
}: SaveBarProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({
    control: editor.form.control,
  });
  return (
    <View style={styles.row}>
      {invalidField && (
        <Touchable
          aria-label={t('common.labeledValue', {
            label: t('common.fixFirst'),
            value: invalidField.name,
          })}
          onPress={() => onShowField(invalidField)}
          style={[styles.summary, styles.errorLink]}
        >
          <Icon icon={CircleAlert} color="error" />
          <View style={styles.errorText}>
            <AppText variant="micro" color="onSurfaceVariant">
              {t('common.fixFirst')}
            </AppText>
            <AppText variant="bodyStrong" color="error">
              {invalidField.name}
            </AppText>
          </View>
        </Touchable>
      )}
      {!invalidField && summary && (
        <View style={styles.summary}>{summary}</View>
      )}
      <Button
        label={saveLabel ?? t('common.save')}
        disabled={Object.keys(errors).length > 0}
        isLoading={isSubmitting}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  summary: { width: 184, flexShrink: 1 },
  errorLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  errorText: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 0 },
});
