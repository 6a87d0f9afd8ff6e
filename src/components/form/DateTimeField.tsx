import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import type { DateTimePickerOptions } from '@/platform/pickerServices';
import { useAppTheme } from '@/theme/useAppTheme';

import { Button } from '../Button';
import { Sheet } from '../Sheet';
import type { FieldFrameProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateTimeFieldProps
  extends FieldFrameProps,
    Omit<DateTimePickerOptions, 'language'> {
  onChange(value: Date): void;
}

/** Picks a date or a time of day with the phone's own picker. */
export function DateTimeField({
  label,
  error,
  onChange,
  ...pickerOptions
}: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const { dateTimePicker } = usePlatform();
  const { formatDate } = useFormatters();
  const [language] = useSetting('language');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = { ...pickerOptions, language };
  const isDateMode = options.mode === 'date';

  async function openPicker(): Promise<void> {
    if (dateTimePicker.presentation === 'inline') {
      setIsSheetOpen(true);
      return;
    }
    const pickedValue = await dateTimePicker.pickValue(options);
    if (pickedValue) {
      onChange(pickedValue);
    }
  }

  return (
    <>
      <PickerField
        label={label}
        error={error}
        text={formatDate(options.value, isDateMode ? 'full' : 'time')}
        icon={isDateMode ? CalendarDays : Clock}
        onPress={openPicker}
      />
      {isSheetOpen && dateTimePicker.presentation === 'inline' && (
        <Sheet title={label} onDismiss={() => setIsSheetOpen(false)}>
          <dateTimePicker.Picker
            {...options}
            accessibilityLabel={label}
            accentColor={colors.primary}
            isDark={dark}
            onChange={onChange}
          />
          <Button
            label={t('common.done')}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}
