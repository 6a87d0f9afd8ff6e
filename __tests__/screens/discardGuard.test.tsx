import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton, renderApp, typeText } from '../support/renderApp';

const QUESTION = 'Leave without saving?';

let backListeners;

beforeEach(() => {
  backListeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
});

/** Calls the listeners as Android does: newest first, until one handles the press. */
function pressHardwareBack() {
  return act(async () =>
    [...backListeners].reverse().some(listener => listener()),
  );
}

async function openChangedEditor() {
  await renderApp();
  await pressButton('Add game');
  await typeText('Opponent', 'Owls');
}

test('unsaved changes are kept when the player chooses to keep editing', async () => {
  await openChangedEditor();
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Owls');
});

test('unsaved changes are discarded after confirmation', async () => {
  await openChangedEditor();
  await pressButton('Back');

  await pressButton('Leave');

  expect(await screen.findByText('Your season starts here')).toBeOnTheScreen();
});

test('an untouched editor closes without a question', async () => {
  await renderApp();
  await pressButton('Add game');
  await screen.findByLabelText('Opponent');

  await pressButton('Back');

  expect(await screen.findByText('Your season starts here')).toBeOnTheScreen();
});

test("Android's back button asks before it discards changes", async () => {
  await openChangedEditor();

  await pressHardwareBack();

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test("Android's back button closes the question and keeps the editor", async () => {
  await openChangedEditor();
  await pressHardwareBack();

  await pressHardwareBack();

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Owls');
});

test("iOS's back swipe asks before it discards changes", async () => {
  await openChangedEditor();
  const nativeScreen = screen.UNSAFE_getByProps({ preventNativeDismiss: true });

  await act(async () =>
    fireEvent(nativeScreen, 'nativeDismissCancelled', {
      nativeEvent: { dismissCount: 1 },
    }),
  );

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});
