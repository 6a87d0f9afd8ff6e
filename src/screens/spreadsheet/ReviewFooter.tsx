import type { TFunction } from 'i18next';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import type { ImportReview } from '@/hooks/useImportReview';
import { listImportedRows } from '@/spreadsheet/duplicateGames';
import type { ImportPreview } from '@/spreadsheet/previewImport';

import { MissingColumnsNotice } from './MissingColumnsNotice';

function describeImport(
  { newGames, lineAdditions }: ImportPreview,
  t: TFunction,
): string {
  const addedCount = newGames.length;
  const updatedCount = lineAdditions.length;
  if (addedCount > 0 && updatedCount > 0) {
    return t('importReview.addAndUpdate', { addedCount, updatedCount });
  }
  if (updatedCount > 0) {
    return t('importReview.update', { count: updatedCount });
  }
  return addedCount > 0
    ? t('importReview.add', { count: addedCount })
    : t('importReview.nothingNew');
}

interface ReviewFooterProps {
  review: ImportReview;
  hasImportFailed: boolean;
  onEditColumns(): void;
  onImport(preview: ImportPreview): void;
}

/** The import button, or what must be done before it. */
export function ReviewFooter({
  review,
  hasImportFailed,
  onEditColumns,
  onImport,
}: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const { missingFields } = review.analysis;
  const preview = review.previewQuery.data;
  if (missingFields.length > 0) {
    return (
      <>
        <MissingColumnsNotice fields={missingFields} />
        <Button
          label={t('importReview.chooseColumns')}
          onPress={onEditColumns}
        />
      </>
    );
  }
  return (
    <>
      {!review.isComplete && (
        <Notice icon={Info} text={t('importReview.answerFirst')} />
      )}
      {hasImportFailed && <ErrorNotice text={t('common.saveFailed')} />}
      {preview ? (
        <Button
          label={describeImport(preview, t)}
          disabled={listImportedRows(preview).length === 0}
          onPress={() => onImport(preview)}
        />
      ) : (
        <Button label={t('importReview.addPending')} disabled />
      )}
    </>
  );
}
