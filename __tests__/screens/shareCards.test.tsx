import { act, fireEvent, screen } from '@testing-library/react-native';

import { DiskFullError } from '@/platform/storageServices';
import { getStatsCardContent } from '@/storage/shareCardQueries';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderContext,
} from '../support/renderApp';
import {
  buildGame,
  buildPitchingLine,
  buildPlayer,
  buildTeam,
  createTestContext,
  PLAYER_ID,
} from '../support/testContext';

const MEMO = 'Sore elbow';

async function openGamePreview() {
  const context = await renderApp({
    game: [buildGame({ date: '2026-09-13', opponent: 'Owls', memo: MEMO })],
  });
  await pressButton(/vs Owls/);
  await pressButton('Share game');
  await screen.findByRole('button', { name: 'Share image' });
  return context.platform;
}

async function openPlayerPreviewWithPhoto() {
  const photoUri = 'photos/me.jpg';
  const context = await createTestContext({
    player: [buildPlayer({ photoUri })],
  });
  await context.platform.files.writeFile(photoUri, Uint8Array.of(1));
  renderContext(context);
  await pressButton(/^Player card/);
  await pressButton('Share card');
  return screen.findByRole('button', { name: 'Share image' });
}

test('the share sheet receives the captured PNG', async () => {
  const { viewCapture, shareSheet } = await openGamePreview();
  const bytes = Uint8Array.of(1, 2, 3);
  jest.spyOn(viewCapture, 'captureView').mockResolvedValue(bytes);
  const shareFile = jest.spyOn(shareSheet, 'shareFile');

  await pressButton('Share image');

  expect(shareFile).toHaveBeenCalledWith({
    fileName: 'dugout-notes-game-2026-09-13.png',
    mimeType: 'image/png',
    bytes,
  });
});

test('the memo is omitted by default', async () => {
  await openGamePreview();

  expect(screen.queryByText(MEMO)).toBeNull();
});

test('the switch adds the memo to the card', async () => {
  await openGamePreview();

  fireEvent(screen.getByLabelText('Include my memo'), 'valueChange', true);

  expect(screen.getByText(MEMO)).toBeOnTheScreen();
});

test("a game card's pitching stats offer no explanation", async () => {
  await renderApp({
    game: [buildGame({ opponent: 'Owls', pitching: buildPitchingLine() })],
  });
  await pressButton(/vs Owls/);

  await pressButton('Share game');
  await screen.findByRole('button', { name: 'Share image' });

  expect(screen.getByLabelText(/^Innings pitched/)).not.toHaveProp(
    'accessibilityActions',
  );
});

test("the card's text ignores the system text size", async () => {
  await openGamePreview();

  expect(screen.getByText('vs Owls')).toHaveProp('allowFontScaling', false);
});

test.each([
  [new DiskFullError(), /out of space/],
  [new Error('Capture failed.'), /Couldn't share the image/],
])('%p is reported', async (error, message) => {
  const { shareSheet } = await openGamePreview();
  jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(error);

  await pressButton('Share image');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
});

test('a stats card names its filters and counts only the matching games', async () => {
  const team = buildTeam({ name: 'Herons' });
  await renderApp({
    team: [team],
    game: [buildGame({ teamId: team.id, gameType: 'friendly' }), buildGame()],
  });
  await openTab('Stats');
  await pressButton(/All teams/);
  await pressControl('radio', 'Herons');
  await pressButton(/All games/);
  await pressControl('radio', 'Friendly');

  await pressButton('Share stats');

  expect(
    await screen.findByText('Herons · Friendly · 1 game'),
  ).toBeOnTheScreen();
});

test("a past season's card has that season's team", async () => {
  const [oldTeam, newTeam] = [buildTeam(), buildTeam({ name: 'Owls' })];
  const { database } = await createTestContext({
    team: [oldTeam, newTeam],
    game: [
      buildGame({ date: '2025-05-01', teamId: oldTeam.id }),
      buildGame({ date: '2026-05-01', teamId: newTeam.id }),
    ],
  });

  const { team } = await database.read(connection =>
    getStatsCardContent(connection, { playerId: PLAYER_ID, season: 2025 }),
  );

  expect(team.id).toBe(oldTeam.id);
});

test('sharing is disabled while the photo loads', async () => {
  expect(await openPlayerPreviewWithPhoto()).toBeDisabled();
});

test('sharing is enabled once the photo has loaded', async () => {
  const shareButton = await openPlayerPreviewWithPhoto();

  await act(async () =>
    fireEvent(screen.getByLabelText('Player photo'), 'loadEnd'),
  );

  expect(shareButton).toBeEnabled();
});
