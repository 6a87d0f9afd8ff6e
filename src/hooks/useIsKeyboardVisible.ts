import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Android has no `Will` events. On iOS they match the keyboard's own animation. */
const EVENT_PHASE = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${EVENT_PHASE}Show`, () =>
        setIsVisible(true),
      ),
      Keyboard.addListener(`keyboard${EVENT_PHASE}Hide`, () =>
        setIsVisible(false),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
