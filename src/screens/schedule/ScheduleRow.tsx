import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import type { Schedule, ScheduleStatus } from '@/domain/schedule';
import { canRecordSchedule } from '@/domain/scheduleTimes';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useCurrentMinute } from '@/hooks/useSchedules';
import { getScheduleTitle } from '@/i18n/describeSchedule';
import { spacing } from '@/theme/tokens';

import { TitleDot } from './ScheduleDot';
import { ScheduleMenu } from './ScheduleMenu';
import { getRecordRoute } from './scheduleNavigation';
import { useScheduleDetails } from './useScheduleDetails';

function StatusLabel({ status }: { status: ScheduleStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'planned') {
    return null;
  }
  const isRecorded = status === 'recorded';
  const color = isRecorded ? 'primary' : 'onSurfaceVariant';
  return (
    <View style={styles.status}>
      <Icon icon={isRecorded ? Check : CloudRain} color={color} size={16} />
      <AppText variant="captionStrong" color={color}>
        {t(`schedule.${status}`)}
      </AppText>
    </View>
  );
}

/** Pressing the row opens its record if it has one, and otherwise its menu. */
export function ScheduleRow({
  schedule,
}: {
  schedule: Schedule;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = useScheduleDetails(schedule);
  const canRecord = canRecordSchedule(schedule, useCurrentMinute());
  // A narrow row has the status and the record button below the text.
  const isStacked = useIsNarrowScreen();
  const title = getScheduleTitle(schedule, t);
  const isCancelled = schedule.status === 'cancelled';

  function openRecord(): void {
    navigation.navigate(...getRecordRoute(schedule));
  }

  const recordButton = canRecord && (
    <Button
      isCompact
      label={t('schedule.writeRecord')}
      onPress={openRecord}
      style={isStacked ? styles.buttonBelow : styles.buttonBeside}
    />
  );

  return (
    <ScheduleMenu schedule={schedule}>
      {openMenu => (
        <View>
          <View style={styles.row}>
            <Touchable
              onPress={schedule.status === 'recorded' ? openRecord : openMenu}
              style={[styles.summary, !isStacked && styles.row]}
            >
              <View style={styles.text}>
                <View style={styles.titleRow}>
                  <TitleDot schedule={schedule} />
                  <AppText
                    variant="bodyStrong"
                    color={isCancelled ? 'onSurfaceVariant' : 'onSurface'}
                    numberOfLines={2}
                    style={[styles.title, isCancelled && styles.cancelledTitle]}
                  >
                    {title}
                  </AppText>
                </View>
                <AppText
                  variant="caption"
                  color="onSurfaceVariant"
                  numberOfLines={3}
                >
                  {details}
                </AppText>
              </View>
              <StatusLabel status={schedule.status} />
            </Touchable>
            {canRecord && !isStacked ? (
              recordButton
            ) : (
              <IconButton
                icon={EllipsisVertical}
                color="onSurfaceVariant"
                size={18}
                label={t('schedule.options', { title })}
                onPress={openMenu}
                style={styles.menuButton}
              />
            )}
          </View>
          {isStacked && recordButton}
        </View>
      )}
    </ScheduleMenu>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, gap: spacing.xs, paddingVertical: 14 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
  titleRow: { flexDirection: 'row', gap: 6 },
  title: { flexShrink: 1 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  buttonBeside: { marginLeft: spacing.sm },
  buttonBelow: {
    alignSelf: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: 14,
  },
  menuButton: { marginRight: -spacing.lg },
});
