import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ProgressMeter } from '@/components/ProgressMeter';
import { ProgressStep } from '@/components/ProgressStep';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { type ImportReview, useImportReview } from '@/hooks/useImportReview';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useImportGames } from '@/hooks/useSpreadsheet';
import type { Spreadsheet } from '@/spreadsheet/readSpreadsheet';

import { ColumnsStep } from './ColumnsStep';
import { FileCard } from './FileCard';
import { PreviewSection } from './PreviewSection';
import { QuestionCards } from './QuestionCards';
import { ReviewFooter } from './ReviewFooter';

interface ReviewStepProps {
  spreadsheet: Spreadsheet;
  tableIndex: number;
  onSelectTable(tableIndex: number): void;
  onClose(): void;
}

function PreviewContent({ review }: { review: ImportReview }): ReactElement {
  const { t } = useTranslation();
  const { previewQuery, progress } = review;
  if (previewQuery.isPending) {
    return (
      <Card>
        <AppText variant="bodyStrong">{t('importReview.checking')}</AppText>
        <ProgressMeter label={t('importReview.checking')} progress={progress} />
      </Card>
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
  return (
    <StackScreen
      title={t('importReview.title')}
      footer={
        <ReviewFooter
          review={review}
          hasImportFailed={gameImport.isError}
          onEditColumns={() => setIsEditingColumns(true)}
          onImport={preview =>
            gameImport.mutate(preview, { onSuccess: onClose })
          }
        />
      }
    >
      <FileCard
        {...fileProps}
        review={review}
        onEditColumns={() => setIsEditingColumns(true)}
      />
      {review.analysis.missingFields.length === 0 && (
        <QuestionCards review={review} />
      )}
      {review.isComplete && <PreviewContent review={review} />}
    </StackScreen>
  );
}
