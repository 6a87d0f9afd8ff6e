import { screen } from '@testing-library/react-native';

import { listLiveRecords } from '@/storage/recordReads';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {
  buildGame,
  buildOtherPlayer,
  buildPlayer,
  buildTeam,
} from '../support/testContext';

const MINA = buildOtherPlayer();
const TWO_PLAYERS = [buildPlayer(), MINA];

async function chooseOwner(name) {
  await pressButton(/^Whose record:/);
  await pressControl('radio', name);
}

describe('with one card', () => {
  test.each(['Home', 'Records', 'Stats'])('%s has no switcher', async tab => {
    await renderApp();

    await openTab(tab);

    expect(screen.queryByLabelText(/^Showing records for/)).toBeNull();
  });

  test('the game editor does not ask whose record it is', async () => {
    await renderApp();

    await pressButton('Add game');

    await screen.findByLabelText('Opponent');
    expect(screen.queryByText('Whose record')).toBeNull();
  });
});

describe('with two cards', () => {
  test.each([
    ['Home', /Night Owls/],
    ['Records', /Night Owls/],
    ['Stats', 'Career'],
  ])("%s switches to the other card's records", async (tab, expectedText) => {
    await renderApp({
      player: TWO_PLAYERS,
      game: [buildGame({ playerId: MINA.id, opponent: 'Night Owls' })],
    });
    await openTab(tab);

    await pressButton('Showing records for: Jiho');
    await pressControl('radio', 'Mina');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('saving a game for the other card switches to that card', async () => {
    await renderApp({ player: TWO_PLAYERS });
    await pressButton('Add game');
    await typeText('Opponent', 'Night Owls');

    await chooseOwner('Mina');
    await pressButton('Save');

    await screen.findByText('Saved. Now showing records for Mina.');
    await pressButton('Back');
    expect(
      await screen.findByLabelText('Showing records for: Mina'),
    ).toBeOnTheScreen();
  });

  test('a practice is saved for the chosen card', async () => {
    const { database } = await renderApp({ player: TWO_PLAYERS });
    await openTab('Records');
    await pressButton('Add record');
    await pressButton('New practice');
    await typeText('Title', 'Bullpen');
    await typeText('Minutes', '30');

    await chooseOwner('Mina');
    await pressButton('Save');

    await screen.findByText('Saved. Now showing records for Mina.');
    expect(
      await database.read(connection =>
        listLiveRecords(connection, 'practice'),
      ),
    ).toMatchObject([{ playerId: MINA.id }]);
  });

  test("a new game takes the chosen card's team", async () => {
    const [herons, cubs] = [buildTeam(), buildTeam({ name: 'Cubs' })];
    await renderApp({
      player: TWO_PLAYERS,
      team: [herons, cubs],
      game: [
        buildGame({ teamId: herons.id }),
        buildGame({ playerId: MINA.id, teamId: cubs.id }),
      ],
    });
    await pressButton('Add game');
    await screen.findByLabelText('Team: Herons');

    await chooseOwner('Mina');

    expect(await screen.findByLabelText('Team: Cubs')).toBeOnTheScreen();
  });
});
