import { type RefObject, useCallback, useEffect, useRef } from 'react';
import {
  Keyboard,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

/** Leaves room below the input for its error message or suggestions. */
const MARGIN_BELOW_INPUT = 56;

/**
 * Returns the props that keep the focused input visible when the keyboard
 * shrinks the scroll view. A screen in the background also gets the keyboard's
 * events, and must not scroll to the input of another screen.
 */
export function useFocusedInputScroll(
  scrollViewRef: RefObject<ScrollView | null>,
  isScreenFocused: boolean,
): ScrollViewProps {
  const scrollOffset = useRef(0);

  const revealFocusedInput = useCallback(() => {
    if (!isScreenFocused || !Keyboard.isVisible()) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    const scrollView = scrollViewRef.current;
    scrollView
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, top, _width, height) => {
        input?.measureInWindow(
          (_inputX, inputTop, _inputWidth, inputHeight) => {
            const overlap =
              inputTop + inputHeight + MARGIN_BELOW_INPUT - (top + height);
            if (overlap > 0) {
              scrollView.scrollTo({ y: scrollOffset.current + overlap });
            }
          },
        );
      });
  }, [isScreenFocused, scrollViewRef]);

  // iOS shrinks the view before `keyboardDidShow`, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    scrollEventThrottle: 16,
    onScroll: event => {
      scrollOffset.current = event.nativeEvent.contentOffset.y;
    },
    onLayout: revealFocusedInput,
  };
}
