import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { Schedule } from '@/domain/schedule';
import { useDeleteRecord } from '@/hooks/useRecord';
import { useSetScheduleCancelled } from '@/hooks/useSchedules';
import { getScheduleTitle } from '@/i18n/describeSchedule';

interface ScheduleMenuProps {
  schedule: Schedule;
  /** Renders the control that opens the menu. */
  children(openMenu: () => void): ReactNode;
}

/** The actions on a schedule: edit, cancel or un-cancel, and delete. */
export function ScheduleMenu({
  schedule,
  children,
}: ScheduleMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setCancelled = useSetScheduleCancelled();
  const deleteSchedule = useDeleteRecord('schedule', t('schedule.deleted'));
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const { id, status } = schedule;
  const isCancelled = status === 'cancelled';
  const isRecorded = status === 'recorded';

  const editAction: SheetAction = {
    icon: Pencil,
    label: t('schedule.edit'),
    onPress: () => navigation.navigate('ScheduleEditor', { scheduleId: id }),
  };
  const cancelAction: SheetAction = {
    icon: isCancelled ? CalendarCheck : CloudRain,
    label: t(isCancelled ? 'schedule.uncancel' : 'schedule.cancel'),
    onPress: () => setCancelled(id, !isCancelled),
  };
  const deleteAction: SheetAction = {
    icon: Trash,
    label: t('schedule.delete'),
    isDestructive: true,
    onPress: () => setOpenSheet('delete'),
  };

  return (
    <>
      {children(() => setOpenSheet('menu'))}
      {openSheet === 'menu' && (
        <ActionSheet
          title={getScheduleTitle(schedule, t)}
          actions={
            isRecorded
              ? [editAction, deleteAction]
              : [editAction, cancelAction, deleteAction]
          }
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('schedule.deleteTitle')}
          body={t(
            isRecorded ? 'schedule.deleteRecordedBody' : 'schedule.deleteBody',
          )}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteSchedule(id)}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
