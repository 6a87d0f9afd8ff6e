import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

describe('a screen reader', () => {
  const announceText = AccessibilityInfo.announceForAccessibilityWithOptions;
  beforeEach(() => announceText.mockClear());

  async function openAddMenu() {
    await renderApp();
    await openTab('Records');
    await pressButton('Add record');
  }

  test('cannot reach the screen behind a sheet', async () => {
    await openAddMenu();

    expect(screen.queryByRole('tab', { name: 'Home' })).not.toBeOnTheScreen();
  });

  test('reaches the screen again when the sheet closes', async () => {
    await openAddMenu();

    await pressButton('Close');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('announces a snackbar on iOS', async () => {
    await renderApp();
    await pressButton('Add game');
    await typeText('Opponent', 'Comets');

    await pressButton('Save');

    await screen.findByText('Game saved');
    expect(announceText).toHaveBeenCalledWith('Game saved', { queue: true });
  });

  test("announces a field's error on iOS", async () => {
    await renderApp();
    await pressButton('Add game');

    await pressButton('Save');

    const error = await screen.findByRole('alert');
    expect(announceText).toHaveBeenCalledWith(error.props.children, {
      queue: true,
    });
  });
});

describe('an app left open in the foreground', () => {
  afterEach(() => jest.useRealTimers());

  test('shows the new date after midnight', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const { platform } = await renderApp();
    await screen.findByText('Tuesday, September 15');

    platform.clock.setTime('2026-09-16T00:00');
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('Wednesday, September 16')).toBeOnTheScreen();
  });
});
