import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/DeleteButton';
import { IconButton } from '@/components/IconButton';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import { MemoText, StickyNote } from '@/components/StickyNote';
import { useDeleteRecord, useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/routes';

import { PracticeSummaryCard } from './PracticeSummaryCard';

export function PracticeDetailScreen({
  navigation,
  route,
}: ScreenProps<'PracticeDetail'>): ReactElement {
  const { t } = useTranslation();
  const { practiceId } = route.params;
  const practiceQuery = useRecord('practice', practiceId);
  const deletePractice = useDeleteRecord('practice', t('practice.deleted'));

  return (
    <StackScreen
      title={t('practice.title')}
      actions={
        practiceQuery.data && (
          <IconButton
            icon={Pencil}
            label={t('common.edit')}
            onPress={() =>
              navigation.navigate('PracticeEditor', { practiceId })
            }
          />
        )
      }
    >
      <QueryContent query={practiceQuery}>
        {practice => (
          <>
            <PracticeSummaryCard practice={practice} />
            {practice.notes !== null && (
              <StickyNote>
                <MemoText>{practice.notes}</MemoText>
              </StickyNote>
            )}
            <DeleteButton
              label={t('practice.delete')}
              confirmTitle={t('practice.deleteTitle')}
              confirmBody={t('practice.deleteBody')}
              onDelete={() => {
                navigation.goBack();
                deletePractice(practiceId);
              }}
            />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
