import { usePreventRemove } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { ProgressMeter } from '@/components/ProgressMeter';
import { ProgressStep } from '@/components/ProgressStep';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { type ImportReview, useImportReview } from '@/hooks/useImportReview';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useImportGames } from '@/hooks/useSpreadsheet';
import { listImportedRows } from '@/spreadsheet/duplicateGames';
import type { Spreadsheet } from '@/spreadsheet/readSpreadsheet';

import { ColumnsStep } from './ColumnsStep';
import { FileCard } from './FileCard';
import { PreviewSection } from './PreviewSection';
import { QuestionCards } from './QuestionCards';

interface ReviewStepProps {
  spreadsheet: Spreadsheet;
  tableIndex: number;
  onSelectTable(tableIndex: number): void;
  onClose(): void;
}

function PreviewContent({ review }: { review: ImportReview }): ReactElement {
  const { t } = useTranslation();
  const { isComplete, previewQuery, progress } = review;
  if (!isComplete) {
    return <Notice icon={Info} text={t('importReview.answerFirst')} />;
  }
  if (previewQuery.isPending) {
    return (
      <ProgressMeter label={t('importReview.checking')} progress={progress} />
    );
  }
  return (
    <QueryContent query={previewQuery}>
      {preview => (
        <PreviewSection
          preview={preview}
          onIncludeSimilar={includeSimilar =>
            review.updateAnswers({ includeSimilar })
          }
        />
      )}
    </QueryContent>
  );
}

/** Asks what the file leaves open, previews the games and imports them. */
export function ReviewStep({
  onClose,
  ...fileProps
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { spreadsheet, tableIndex } = fileProps;
  const review = useImportReview(spreadsheet.tables[tableIndex]!);
  const gameImport = useImportGames(spreadsheet.fileName);
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  usePreventRemove(true, () => {
    if (gameImport.isPending) {
      showSnackbar({ text: t('spreadsheet.importing') });
    } else if (isEditingColumns) {
      setIsEditingColumns(false);
    } else {
      onClose();
    }
  });

  if (gameImport.isPending) {
    return (
      <ProgressStep
        screenTitle={t('spreadsheet.title')}
        title={t('spreadsheet.importing')}
        progress={gameImport.progress}
      />
    );
  }
  if (isEditingColumns) {
    return (
      <ColumnsStep review={review} onDone={() => setIsEditingColumns(false)} />
    );
  }
  const preview = review.previewQuery.data;
  const count = preview ? listImportedRows(preview).length : 0;
  const idleLabel = t(
    preview ? 'importReview.nothingNew' : 'importReview.submitPending',
  );
  return (
    <StackScreen
      title={t('importReview.title')}
      footer={
        <>
          {gameImport.error && <ErrorNotice text={t('common.saveFailed')} />}
          <Button
            label={count > 0 ? t('importReview.submit', { count }) : idleLabel}
            disabled={count === 0}
            onPress={() =>
              preview && gameImport.mutate(preview, { onSuccess: onClose })
            }
          />
        </>
      }
    >
      <FileCard
        {...fileProps}
        review={review}
        onEditColumns={() => setIsEditingColumns(true)}
      />
      {review.analysis.missingFields.length === 0 && (
        <>
          <QuestionCards review={review} />
          <PreviewContent review={review} />
        </>
      )}
    </StackScreen>
  );
}
