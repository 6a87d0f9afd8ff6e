import { act, fireEvent, screen } from '@testing-library/react-native';

import { listTeams } from '@/storage/teamRepository';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { getStatusBarStyle } from '../support/statusBar';
import { buildGame, buildTeam } from '../support/testContext';

async function openTeamList(records = {}) {
  const context = await renderApp(records);
  await openTab('More');
  await pressButton(/^Teams/);
  return context;
}

async function openNewTeam() {
  const context = await openTeamList();
  await pressButton('Add team');
  await typeText('Team name', 'Herons');
  return context;
}

async function saveTeam({ database }) {
  await pressButton('Save');
  await screen.findByText('Team saved');
  return database.read(listTeams);
}

describe('editor', () => {
  test('saves every field', async () => {
    const context = await openNewTeam();

    await typeText('Short name', 'HRN');
    await typeText('League', 'Sunday League');
    await pressControl('radio', 'Red');
    await pressControl('radio', 'Captain');
    await pressControl('radio', '7');

    expect(await saveTeam(context)).toMatchObject([
      {
        name: 'Herons',
        shortName: 'HRN',
        league: 'Sunday League',
        color: '#C8202F',
        role: 'captain',
        inningsPerGame: 7,
      },
    ]);
  });

  test('accepts a lowercase color code without #', async () => {
    const context = await openNewTeam();

    await typeText('Color code', ' a1b2c3 ');

    expect(await saveTeam(context)).toMatchObject([{ color: '#A1B2C3' }]);
  });

  test('explains an invalid color code', async () => {
    await openNewTeam();

    await typeText('Color code', 'blue');

    expect(await screen.findByText(/six digits or letters/)).toBeOnTheScreen();
  });

  test('archives a team', async () => {
    const context = await openTeamList({ team: [buildTeam()] });
    await pressButton(/Herons/);
    const archiveSwitch = await screen.findByLabelText('Archive team');

    await act(async () => fireEvent(archiveSwitch, 'valueChange', true));

    expect(await saveTeam(context)).toMatchObject([{ archived: true }]);
  });
});

describe('an archived team', () => {
  const team = buildTeam({ archived: true });
  const records = { team: [team], game: [buildGame({ teamId: team.id })] };

  test('is not offered for a new game', async () => {
    await renderApp(records);
    await pressButton('Add game');

    await pressButton(/^Team:/);

    await screen.findByRole('radio', { name: 'No team' });
    expect(screen.queryByRole('radio', { name: 'Herons' })).toBeNull();
  });

  test('stays on its own game', async () => {
    await renderApp(records);
    await pressButton(/River Cats/);

    await pressButton('Edit');

    expect(await screen.findByLabelText('Team: Herons')).toBeOnTheScreen();
  });

  test('stays in the Stats filter', async () => {
    await renderApp(records);
    await openTab('Stats');

    await pressButton(/^Team:/);

    expect(
      await screen.findByRole('radio', { name: 'Herons' }),
    ).toBeOnTheScreen();
  });
});

test('a team added from the game editor is selected, and the form is kept', async () => {
  await renderApp();
  await pressButton('Add game');
  await typeText('Opponent', 'Night Owls');

  await pressButton(/^Team:/);
  await pressButton('Add team');
  await typeText('Team name', 'Herons');
  // Not awaited: the game form validates the new team after the press has ended.
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByLabelText('Team: Herons')).toBeOnTheScreen();
  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Night Owls');
});

test('with two teams, the game editor asks for the team first', async () => {
  await renderApp({ team: [buildTeam(), buildTeam({ name: 'Old Boys' })] });

  await pressButton('Add game');

  const [firstField] = await screen.findAllByLabelText(/^(Team:|Opponent)/);
  expect(firstField).toHaveAccessibleName(/^Team:/);
});

describe('More header', () => {
  async function openMore(color) {
    const team = buildTeam({ color });
    await renderApp({ team: [team], game: [buildGame({ teamId: team.id })] });
    await openTab('More');
    return screen.findByText('Herons · Player');
  }

  test.each([
    ['#14213D', '#FFFFFF', 'light'],
    ['#F5BE2E', '#000000', 'dark'],
  ])(
    'on %s has %s text and a %s status bar',
    async (color, textColor, barStyle) => {
      const subtitle = await openMore(color);

      expect(subtitle).toHaveStyle({ color: textColor });
      expect(getStatusBarStyle()).toBe(barStyle);
    },
  );

  test('releases the status bar when another tab opens', async () => {
    await openMore('#14213D');

    await openTab('Home');

    expect(getStatusBarStyle()).toBe('dark');
  });
});
