import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { listPlayers } from '@/storage/playerRepository';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderContext,
  typeText,
} from '../support/renderApp';
import {
  buildGame,
  createContextOnPlatform,
  createTestContext,
} from '../support/testContext';

async function pressChoice(groupLabel, name) {
  const group = within(screen.getByLabelText(groupLabel));
  await act(async () => fireEvent.press(group.getByRole('radio', { name })));
}

describe('onboarding', () => {
  test('creates the default player and opens Home', async () => {
    const { database } = await renderApp({ player: [] });
    await pressButton('Continue');
    await typeText('Name', ' Mina ');
    await pressControl('radio', 'Catcher');
    await pressChoice('Bats', 'Switch');
    await pressChoice('Throws', 'Left');

    await pressButton('Play ball');

    expect(await screen.findByText("Mina's season")).toBeOnTheScreen();
    expect(await database.read(listPlayers)).toMatchObject([
      {
        name: 'Mina',
        positions: ['C'],
        bats: 'S',
        throws: 'L',
        isDefault: true,
      },
    ]);
  });

  test('preselects no position or hand', async () => {
    await renderApp({ player: [] });

    await pressButton('Continue');

    await screen.findByLabelText('Name');
    expect(screen.queryAllByRole('radio', { checked: true })).toEqual([]);
  });
});

describe('settings', () => {
  test('the language changes at once', async () => {
    await renderApp();
    await openTab('More');
    await pressButton(/Language/);

    await pressControl('radio', '한국어');

    expect(
      await screen.findByRole('heading', { name: '언어' }),
    ).toBeOnTheScreen();
  });

  test('the language of the previous launch is used', async () => {
    const { platform, settingsStore } = await createTestContext();
    settingsStore.setState({ language: 'ko' });

    renderContext(createContextOnPlatform(platform));

    expect(await screen.findByText('9월 15일 화요일')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('Retry opens a database that failed to open, with its records', async () => {
    const { platform } = await createTestContext({ game: [buildGame()] });
    jest
      .spyOn(platform.sqlDriver, 'executeStatement')
      .mockRejectedValueOnce(new Error('unable to open database file'));
    renderContext(createContextOnPlatform(platform));
    await screen.findByText("Your records won't open");

    await pressButton('Retry');

    expect(await screen.findByText('vs River Cats')).toBeOnTheScreen();
  });

  test('Retry recovers from an error thrown while rendering', async () => {
    const context = await createTestContext();
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    const clockSpy = jest
      .spyOn(context.platform.clock, 'getTime')
      .mockImplementation(() => {
        throw new Error('injected failure');
      });
    renderContext(context);
    await screen.findByText('We dropped the ball');
    clockSpy.mockRestore();
    consoleSpy.mockRestore();

    await pressButton('Retry');

    expect(
      await screen.findByText('Your season starts here'),
    ).toBeOnTheScreen();
  });
});
