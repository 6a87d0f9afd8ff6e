import { screen, waitFor } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { buildGame } from '../support/testContext';

async function searchRecords(text) {
  await renderApp({
    game: [buildGame({ opponent: 'Owls' }), buildGame({ opponent: 'Cats' })],
  });
  await openTab('Records');
  await pressButton('Search records');
  await typeText('Search records', text);
  await waitFor(() => expect(screen.queryByText('vs Cats')).toBeNull());
}

test('surrounding spaces are ignored in the search and kept in the field', async () => {
  await searchRecords(' owls ');

  expect(screen.getByText('vs Owls')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue(/^ owls $/, {
    normalizer: text => text,
  });
});

test('a search without a match says so', async () => {
  await searchRecords('bears');

  expect(screen.getByText('No records found')).toBeOnTheScreen();
});

test('a filtered search without a match can be widened to all records', async () => {
  await searchRecords('owls');
  await pressControl('radio', 'Practices');

  await pressButton('Search all records');

  expect(await screen.findByText('vs Owls')).toBeOnTheScreen();
});

test('closing the search restores the list', async () => {
  await searchRecords('owls');

  await pressButton('Close search');

  expect(await screen.findByText('vs Cats')).toBeOnTheScreen();
});

test('the add button is hidden during a search', async () => {
  await searchRecords('owls');

  expect(screen.queryByRole('button', { name: 'Add record' })).toBeNull();
});
