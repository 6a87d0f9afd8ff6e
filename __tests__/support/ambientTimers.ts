import { act } from '@testing-library/react-native';

/** Modules that re-render on a timer that no step of a test waits for. */
const AMBIENT_TIMER_SOURCES = [
  '@react-navigation/bottom-tabs',
  '@shopify/flash-list',
  'src/hooks/useClock',
];

const TIMER_FUNCTION_NAMES = [
  'setTimeout',
  'setInterval',
  'requestAnimationFrame',
];

/**
 * Runs the timers of `AMBIENT_TIMER_SOURCES` inside act(). An update from any
 * other timer or from a promise still gets React's warning.
 */
export function wrapAmbientTimersInAct() {
  for (const name of TIMER_FUNCTION_NAMES) {
    const startTimer = globalThis[name];
    globalThis[name] = (callback, ...timerArguments) => {
      const [, , callerFrame] = new Error().stack.split('\n');
      const isAmbient = AMBIENT_TIMER_SOURCES.some(source =>
        callerFrame.replaceAll('\\', '/').includes(source),
      );
      const runInAct = (...values) =>
        act(() => {
          callback(...values);
        });
      return startTimer(isAmbient ? runInAct : callback, ...timerArguments);
    };
  }
}
