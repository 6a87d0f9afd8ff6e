import { type ReactNode, useState } from 'react';

import { useSyncStatus } from '@/hooks/useSync';
import { PULL_PAGE_SIZE } from '@/sync/pullChanges';

import { DownloadSheet } from './DownloadSheet';
import { MergeQuestionSheet } from './MergeQuestionSheet';

/** Shows its sheet until that is dismissed. Mounting it again shows the sheet again. */
function DismissibleSheet({
  children,
}: {
  children(onDismiss: () => void): ReactNode;
}): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  return !isDismissed && children(() => setIsDismissed(true));
}

/** Shows a full download and its merge question over any screen, with or without a player. */
export function FirstSyncHost(): ReactNode {
  const { question, download, failure, isRunning } = useSyncStatus();
  if (question) {
    return (
      <DismissibleSheet key="question">
        {onDismiss => (
          <MergeQuestionSheet question={question} onDismiss={onDismiss} />
        )}
      </DismissibleSheet>
    );
  }
  // A download of one page has no progress to show.
  return (
    download !== null &&
    download.totalCount > PULL_PAGE_SIZE && (
      <DismissibleSheet key="download">
        {onDismiss => (
          <DownloadSheet
            download={download}
            failure={isRunning ? null : failure}
            onDismiss={onDismiss}
          />
        )}
      </DismissibleSheet>
    )
  );
}
