import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'danger' | 'primary';
  onConfirm(): void;
  onDismiss(): void;
}

export function ConfirmSheet({
  title,
  body,
  confirmLabel,
  cancelLabel,
  variant = 'danger',
  onConfirm,
  onDismiss,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <AppText color="onSurfaceVariant" style={styles.body}>
        {body}
      </AppText>
      <Button
        label={confirmLabel}
        variant={variant}
        onPress={() => {
          onDismiss();
          onConfirm();
        }}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={onDismiss}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { marginBottom: spacing.sm },
});
