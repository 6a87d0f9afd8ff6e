import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDateTimePicker } from '@/platform/native/dateTimePicker';

const options = {
  mode: 'date',
  value: new Date(2026, 4, 1),
  language: 'ko',
} as const;
const pickedDate = new Date(2026, 4, 9);
const changeEvent = {
  nativeEvent: { timestamp: pickedDate.getTime(), utcOffset: 0 },
};

afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  function pickValue(openDialog: typeof DateTimePickerAndroid.open) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(openDialog);
    const picker = createDateTimePicker();
    return picker.presentation === 'dialog' && picker.pickValue(options);
  }

  test('resolves to the picked date', async () => {
    expect(
      await pickValue(dialog =>
        dialog.onValueChange?.(changeEvent, pickedDate),
      ),
    ).toEqual(pickedDate);
  });

  test('resolves to null when the dialog is dismissed', async () => {
    expect(await pickValue(dialog => dialog.onDismiss?.())).toBeNull();
  });

  test('rejects when the dialog cannot open', async () => {
    const error = new Error('Not attached to an Activity');

    await expect(pickValue(dialog => dialog.onError?.(error))).rejects.toBe(
      error,
    );
  });
});

describe('on iOS', () => {
  function renderPicker(onChange = jest.fn()) {
    const picker = createDateTimePicker();
    if (picker.presentation === 'inline') {
      render(
        <picker.Picker
          {...options}
          accessibilityLabel="Date"
          accentColor="#5FD37E"
          isDark
          onChange={onChange}
        />,
      );
    }
  }

  test('reports the picked date', () => {
    const onChange = jest.fn();
    renderPicker(onChange);

    fireEvent(screen.getByLabelText('Date'), 'change', changeEvent);

    expect(onChange).toHaveBeenCalledWith(pickedDate);
  });

  test("follows the app's language and theme", () => {
    renderPicker();

    expect(screen.getByLabelText('Date').props).toMatchObject({
      locale: 'ko',
      themeVariant: 'dark',
    });
  });
});
