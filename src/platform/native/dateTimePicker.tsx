import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type {
  DateTimePicker,
  DateTimePickerOptions,
  InlineDateTimePickerProps,
} from '../pickerServices';

/** Android's dialog has no locale option: it follows the system language. */
function openAndroidDialog({
  mode,
  value,
  minimumDate,
  maximumDate,
}: DateTimePickerOptions): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosPicker({
  language,
  isDark,
  onChange,
  ...pickerProps
}: InlineDateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

export function createDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', pickValue: openAndroidDialog }
    : { presentation: 'inline', Picker: IosPicker };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
