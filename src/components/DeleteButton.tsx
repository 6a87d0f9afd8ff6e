import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';

interface DeleteButtonProps {
  label: string;
  confirmTitle: string;
  confirmBody: string;
  onDelete(): void;
}

/** Asks for confirmation before it calls `onDelete`. */
export function DeleteButton({
  label,
  confirmTitle,
  confirmBody,
  onDelete,
}: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        variant="dangerText"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={confirmTitle}
          body={confirmBody}
          confirmLabel={t('common.delete')}
          onConfirm={onDelete}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
