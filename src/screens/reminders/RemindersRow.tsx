import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { useReminderState } from '@/hooks/useReminders';

export function RemindersRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useReminderState();
  return (
    <MenuRow
      icon={Bell}
      label={t('reminders.title')}
      value={t(`reminders.states.${state}`)}
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
