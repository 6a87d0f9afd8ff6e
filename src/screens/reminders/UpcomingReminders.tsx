import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconRow } from '@/components/IconRow';
import { QueryContent } from '@/components/QueryContent';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormatters } from '@/hooks/useFormatters';
import { useUpcomingReminders } from '@/hooks/useReminders';
import { joinParts } from '@/i18n/describeLines';
import type { LocalNotification } from '@/platform/notificationService';
import { spacing } from '@/theme/tokens';

const VISIBLE_REMINDER_COUNT = 3;

function ReminderPreview({
  reminder: { title, body, triggerAt },
}: {
  reminder: LocalNotification;
}): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View accessible style={styles.row}>
      <AppText variant="captionStrong" color="primary">
        {joinParts([
          formatDate(triggerAt, 'shortDay'),
          formatDate(triggerAt, 'time'),
        ])}
      </AppText>
      <AppText variant="bodyStrong" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {body}
      </AppText>
    </View>
  );
}

export function UpcomingReminders(): ReactElement {
  const { t } = useTranslation();
  const remindersQuery = useUpcomingReminders();
  return (
    <View style={styles.section}>
      <SectionHeader title={t('reminders.upcoming')} />
      <QueryContent query={remindersQuery}>
        {reminders =>
          reminders.length === 0 ? (
            <Card>
              <IconRow
                icon={BellRing}
                title={t('reminders.noneUpcomingTitle')}
                body={t('reminders.noneUpcomingBody')}
              />
            </Card>
          ) : (
            <RowGroup>
              {reminders.slice(0, VISIBLE_REMINDER_COUNT).map(reminder => (
                <ReminderPreview key={reminder.id} reminder={reminder} />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  row: { gap: 2, paddingVertical: spacing.md },
});
