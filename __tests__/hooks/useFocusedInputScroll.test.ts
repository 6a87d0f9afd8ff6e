import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';

import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';

function createMeasurableView(top, height) {
  return { measureInWindow: callback => callback(0, top, 390, height) };
}

/** The scroll view spans y = 100 to 400, and the focused input is 48 high. */
function arrangeForm({
  inputTop,
  isKeyboardVisible = true,
  isScreenFocused = true,
}) {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(isKeyboardVisible);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(createMeasurableView(inputTop, 48));
  const listenerSpy = jest.spyOn(Keyboard, 'addListener');
  const scrollTo = jest.fn();
  const ref = {
    current: {
      scrollTo,
      getNativeScrollRef: () => createMeasurableView(100, 300),
    },
  };
  const { result } = renderHook(() =>
    useFocusedInputScroll(ref, isScreenFocused),
  );
  const [, emitKeyboardDidShow] = listenerSpy.mock.lastCall;
  return { props: result.current, scrollTo, emitKeyboardDidShow };
}

afterEach(() => jest.restoreAllMocks());

test('a covered input is scrolled into view from the current offset', () => {
  const { props, scrollTo } = arrangeForm({ inputTop: 500 });
  props.onScroll({ nativeEvent: { contentOffset: { y: 1000 } } });

  props.onLayout();

  expect(scrollTo).toHaveBeenCalledWith({ y: 1204 });
});

test('an input covered before keyboardDidShow is revealed by that event', () => {
  const { scrollTo, emitKeyboardDidShow } = arrangeForm({ inputTop: 500 });

  emitKeyboardDidShow();

  expect(scrollTo).toHaveBeenCalledWith({ y: 204 });
});

test.each([
  ['the input is visible', { inputTop: 200 }],
  ['there is no keyboard', { inputTop: 500, isKeyboardVisible: false }],
  [
    'the screen is in the background',
    { inputTop: 500, isScreenFocused: false },
  ],
])('nothing scrolls when %s', (_title, options) => {
  const { props, scrollTo } = arrangeForm(options);

  props.onLayout();

  expect(scrollTo).not.toHaveBeenCalled();
});
