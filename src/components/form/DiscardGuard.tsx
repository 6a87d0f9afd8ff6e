import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type Editor, useEditorSnapshot } from '@/hooks/useEditor';

import { ConfirmSheet } from '../ConfirmSheet';

/** Asks before Back, the back button or the back swipe discards unsaved changes. */
export function DiscardGuard<Values extends FieldValues, Output>({
  editor,
}: {
  editor: Editor<Values, Output>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  const hasUnsavedChanges = useEditorSnapshot(editor, editor.hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    // A save navigates before the next render, so the snapshot can be outdated.
    if (editor.hasUnsavedChanges()) {
      setBlockedAction(data.action);
    } else {
      navigation.dispatch(data.action);
    }
  });

  return (
    blockedAction && (
      <ConfirmSheet
        title={t('common.discard.title')}
        body={t('common.discard.body')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onDismiss={() => setBlockedAction(null)}
      />
    )
  );
}
