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
import { useFormatters } from '@/hooks/useFormatters';
import { useCurrentMinute } from '@/hooks/useSchedules';
import { useTeams } from '@/hooks/useTeams';
import { joinParts } from '@/i18n/describeLines';
import {
  describeTimeAndVenue,
  getScheduleTitle,
} from '@/i18n/describeSchedule';
import { spacing } from '@/theme/tokens';

import { getDotType, ScheduleDot } from './ScheduleDot';
import { ScheduleMenu } from './ScheduleMenu';
import { getRecordRoute } from './scheduleNavigation';

function StatusLabel({ status }: { status: ScheduleStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'planned') {
    return null;
  }
  const isRecorded = status === 'recorded';
  const color = isRecorded ? 'primary' : 'onSurfaceVariant';
  return (
    <View style={styles.inline}>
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
  const formatters = useFormatters();
  const canRecord = canRecordSchedule(schedule, useCurrentMinute());
  const teams = useTeams();
  const team = teams.find(({ id }) => id === schedule.teamId);
  const title = getScheduleTitle(schedule, t);
  const isCancelled = schedule.status === 'cancelled';

  function openRecord(): void {
    navigation.navigate(...getRecordRoute(schedule));
  }

  return (
    <ScheduleMenu schedule={schedule}>
      {openMenu => (
        <View style={styles.row}>
          <Touchable
            onPress={schedule.status === 'recorded' ? openRecord : openMenu}
            style={styles.summary}
          >
            <View style={styles.text}>
              <View style={styles.inline}>
                <ScheduleDot type={getDotType(schedule)} />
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
                numberOfLines={2}
              >
                {joinParts([
                  describeTimeAndVenue(schedule, formatters),
                  teams.length > 1 && team && (team.shortName ?? team.name),
                ])}
              </AppText>
            </View>
            <StatusLabel status={schedule.status} />
          </Touchable>
          {canRecord ? (
            <Button
              isCompact
              label={t('schedule.writeRecord')}
              onPress={openRecord}
              style={styles.recordButton}
            />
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
      )}
    </ScheduleMenu>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  recordButton: { marginLeft: spacing.sm },
  menuButton: { marginRight: -spacing.lg },
});
