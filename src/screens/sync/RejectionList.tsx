import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import type { SyncRecord } from '@/storage/syncRecord';
import type { Rejection } from '@/sync/syncStatus';
import { spacing } from '@/theme/tokens';

const MAX_LISTED_COUNT = 20;

/** The fields that name a record, of whichever type it is. */
type RecordLabels = Pick<SyncRecord, 'type' | 'id'> &
  Partial<
    Record<'name' | 'opponent' | 'title' | 'date' | 'startsAt', string | null>
  >;

function RejectionRow({ record, reason }: Rejection): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDate } = useFormatters();
  const { type, id, name, opponent, title, date, startsAt }: RecordLabels =
    record;
  const day = date ?? startsAt;
  const openEditor = {
    player: () => navigate('PlayerEditor', { playerId: id }),
    team: () => navigate('TeamEditor', { teamId: id }),
    schedule: () => navigate('ScheduleEditor', { scheduleId: id }),
    game: () => navigate('GameEditor', { gameId: id }),
    practice: () => navigate('PracticeEditor', { practiceId: id }),
  }[type];

  return (
    <Touchable onPress={openEditor} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="micro" color="onSurfaceVariant">
          {t(`sync.problems.types.${type}`)}
          {day && ` · ${formatDate(day, 'date')}`}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name ?? opponent ?? title ?? t('sync.problems.untitled')}
        </AppText>
        <AppText variant="caption" color="error">
          {t(`sync.problems.reasons.${reason}`)}
        </AppText>
      </View>
      <Icon icon={ChevronRight} color="onSurfaceVariant" size={18} />
    </Touchable>
  );
}

/** Each row opens the editor in which its record can be corrected. */
export function RejectionList({
  rejections,
}: {
  rejections: Rejection[];
}): ReactNode {
  const { t } = useTranslation();
  if (rejections.length === 0) {
    return null;
  }
  const hiddenCount = rejections.length - MAX_LISTED_COUNT;
  return (
    <>
      <SectionHeader title={t('sync.problems.rejectedTitle')} />
      <RowGroup>
        {rejections.slice(0, MAX_LISTED_COUNT).map(rejection => (
          <RejectionRow key={rejection.record.id} {...rejection} />
        ))}
      </RowGroup>
      {hiddenCount > 0 && (
        <AppText variant="captionStrong" align="center">
          {t('sync.problems.more', { count: hiddenCount })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
