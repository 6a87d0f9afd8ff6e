import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import ImageOff from 'lucide-react-native/icons/image-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { Notice } from '@/components/Notice';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { useAccount } from '@/hooks/useAccount';
import { useStoredSyncSummary, useSyncStatus } from '@/hooks/useSync';
import { getSyncCondition } from '@/sync/syncCondition';

import { ConditionCard } from './ConditionCard';
import { RejectionList } from './RejectionList';
import { SyncAction } from './SyncAction';
import { SyncDetails } from './SyncDetails';

export function SyncStatusScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const status = useSyncStatus();
  const summaryQuery = useStoredSyncSummary();
  const { download, lastPulledAt, rejections, missingPhotoCount } = status;
  return (
    <StackScreen
      title={t('sync.title')}
      footer={!summaryQuery.isError && <SyncAction />}
    >
      <QueryContent query={summaryQuery}>
        {summary => (
          <>
            <ConditionCard
              condition={getSyncCondition(account, status, summary)}
              download={download}
            />
            <SyncDetails
              lastPulledAt={lastPulledAt}
              pendingCount={summary.pendingCount}
            />
            {summary.unreadableCount > 0 && (
              <Card>
                <IconRow
                  icon={FileQuestionMark}
                  title={t('sync.problems.unreadable', {
                    count: summary.unreadableCount,
                  })}
                  body={t('sync.problems.unreadableBody')}
                />
              </Card>
            )}
            {missingPhotoCount > 0 && (
              <Card>
                <IconRow
                  icon={ImageOff}
                  title={t('sync.problems.missingPhotos', {
                    count: missingPhotoCount,
                  })}
                  body={t('sync.problems.missingPhotosBody')}
                />
              </Card>
            )}
            <RejectionList rejections={rejections} />
            <Notice icon={Info} text={t('sync.footnote')} />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
