import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressStep } from '@/components/ProgressStep';
import { StackScreen } from '@/components/StackScreen';
import { useOpenSpreadsheet } from '@/hooks/useSpreadsheet';

import { ExportSection } from './ExportSection';
import { ImportCard } from './ImportCard';
import { LastImportNote } from './LastImportNote';
import { ReviewStep } from './ReviewStep';

export function SpreadsheetScreen(): ReactElement {
  const { t } = useTranslation();
  const fileRead = useOpenSpreadsheet();
  const [tableIndex, setTableIndex] = useState(0);

  function chooseFile(): void {
    setTableIndex(0);
    fileRead.mutate();
  }

  if (fileRead.data) {
    return (
      <ReviewStep
        key={tableIndex}
        spreadsheet={fileRead.data}
        tableIndex={tableIndex}
        onSelectTable={setTableIndex}
        onClose={fileRead.reset}
      />
    );
  }
  if (fileRead.isProcessing) {
    return (
      <ProgressStep
        screenTitle={t('spreadsheet.title')}
        title={t('spreadsheet.reading')}
        progress={fileRead.progress}
      />
    );
  }
  return (
    <StackScreen title={t('spreadsheet.title')}>
      <LastImportNote />
      <ImportCard
        error={fileRead.error}
        isPicking={fileRead.isPending}
        onChooseFile={chooseFile}
      />
      <ExportSection />
    </StackScreen>
  );
}
