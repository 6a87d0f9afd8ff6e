import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { ChoiceField } from '@/components/form/ChoiceField';
import { createOptions } from '@/components/option';
import { StackScreen } from '@/components/StackScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { REMINDER_LEAD_MINUTES } from '@/domain/settings';
import { usePlatform } from '@/hooks/useAppContext';
import { useReminderState, useSetRemindersEnabled } from '@/hooks/useReminders';
import { useSetting } from '@/hooks/useSetting';
import { FOLLOW_UP_DELAY_HOURS } from '@/reminders/listReminders';

import { UpcomingReminders } from './UpcomingReminders';

export function RemindersScreen(): ReactElement {
  const { t } = useTranslation();
  const { device } = usePlatform();
  const state = useReminderState();
  const setRemindersEnabled = useSetRemindersEnabled();
  const [leadMinutes, setLeadMinutes] = useSetting('reminderLeadMinutes');

  return (
    <StackScreen title={t('reminders.title')}>
      <Card>
        <SwitchRow
          label={t('reminders.enable')}
          description={t('reminders.enableDescription', {
            hours: FOLLOW_UP_DELAY_HOURS,
          })}
          value={state !== 'off'}
          onChange={setRemindersEnabled}
        />
        {state === 'on' && (
          <>
            <Divider />
            <ChoiceField
              label={t('reminders.leadTime')}
              columnCount={2}
              options={createOptions(REMINDER_LEAD_MINUTES, minutes =>
                t(`reminders.leadTimes.minutes${minutes}`),
              )}
              value={leadMinutes}
              onChange={setLeadMinutes}
            />
          </>
        )}
      </Card>
      {state === 'off' && (
        <EmptyState
          icon={BellRing}
          title={t('reminders.offTitle')}
          body={t('reminders.offBody')}
        />
      )}
      {state === 'on' && <UpcomingReminders />}
      {state === 'denied' && (
        <Card>
          <EmptyState
            isError
            icon={BellOff}
            title={t('reminders.deniedTitle')}
            body={t('reminders.deniedBody')}
          >
            <Button
              label={t('reminders.openSettings')}
              onPress={() => device.openSettings()}
            />
          </EmptyState>
        </Card>
      )}
    </StackScreen>
  );
}
