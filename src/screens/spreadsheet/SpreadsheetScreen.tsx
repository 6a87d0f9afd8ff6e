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
  const { opening, progress } = useOpenSpreadsheet();
  const [tableIndex, setTableIndex] = useState(0);

  function chooseFile(): void {
    setTableIndex(0);
    opening.mutate();
  }

  if (opening.data) {
    return (
      <ReviewStep
        key={tableIndex}
        spreadsheet={opening.data}
        tableIndex={tableIndex}
        onSelectTable={setTableIndex}
        onClose={opening.reset}
      />
    );
  }
  if (opening.isPending && progress !== null) {
    return (
      <ProgressStep
        screenTitle={t('spreadsheet.title')}
        title={t('spreadsheet.reading')}
        progress={progress}
      />
    );
  }
  return (
    <StackScreen title={t('spreadsheet.title')}>
      <LastImportNote />
      <ImportCard
        error={opening.error}
        isPicking={opening.isPending}
        onChooseFile={chooseFile}
      />
      <ExportSection />
    </StackScreen>
  );
}
