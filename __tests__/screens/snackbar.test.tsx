import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../support/renderApp';

async function saveNewGame() {
  await renderApp();
  await pressButton('Add game');
  await typeText('Opponent', 'Comets');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Delete game' });
}

async function deleteSavedGame() {
  await saveNewGame();
  await pressButton('Delete game');
  await pressButton('Delete');
  await screen.findByText('Game deleted');
}

describe('a snackbar', () => {
  test('appears on the screen that a save opens', async () => {
    await saveNewGame();

    expect(screen.getByText('Game saved')).toBeOnTheScreen();
  });

  test('does not follow the player to the next screen', async () => {
    await saveNewGame();

    await pressButton('Edit');

    await screen.findByRole('button', { name: 'Save' });
    expect(screen.queryByText('Game saved')).not.toBeOnTheScreen();
  });

  test('does not return with the tab that showed it', async () => {
    await deleteSavedGame();

    await openTab('Schedule');
    await openTab('Home');

    expect(screen.queryByText('Game deleted')).not.toBeOnTheScreen();
  });
});
