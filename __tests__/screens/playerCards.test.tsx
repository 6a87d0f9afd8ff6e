import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { STORAGE_QUERY_SCOPE } from '@/appContext';
import { DiskFullError } from '@/platform/storageServices';
import { removeUnusedPhotos } from '@/storage/photoStorage';
import { listPlayers } from '@/storage/playerRepository';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import {
  buildBattingLine,
  buildGame,
  buildOtherPlayer,
  buildPlayer,
} from '../support/testContext';

const PHOTO_URI = 'photos/00000000-0000-4000-8000-0000000000aa.jpg';
const PICKED_PHOTO = {
  status: 'picked',
  bytes: new Uint8Array([0xff]),
  extension: 'jpg',
};
const MINA = buildOtherPlayer();

async function openCard(name, records = {}) {
  const context = await renderApp(records);
  await openTab('More');
  await pressButton(/Player cards/);
  await pressButton(new RegExp(name));
  await screen.findByText('Career AVG');
  return context;
}

/** Opens the only player's editor, where the camera answers with `pickPhoto`. */
async function takePhoto(pickPhoto) {
  const context = await openCard('Jiho');
  jest
    .spyOn(context.platform.photoPicker, 'pickPhoto')
    .mockImplementation(pickPhoto);
  await pressButton('Edit');
  await pressButton('Add photo');
  await pressButton('Take a photo');
  return context;
}

async function saveCard({ database }) {
  await pressButton('Save');
  await screen.findByText('Card saved');
  return database.read(listPlayers);
}

describe('card', () => {
  test('shows the totals of every season', async () => {
    const game = [
      buildGame({
        date: '2025-05-01',
        batting: buildBattingLine({ pa: 4, ab: 4, h: 1 }),
      }),
      buildGame({ batting: buildBattingLine({ pa: 4, ab: 4, h: 2 }) }),
    ];

    await openCard('Jiho', { game });

    expect(screen.getByLabelText('Batting average: .375')).toBeOnTheScreen();
    expect(await screen.findByText('2025–2026')).toBeOnTheScreen();
  });

  test('has no photo while its file is missing', async () => {
    await openCard('Jiho', { player: [buildPlayer({ photoUri: PHOTO_URI })] });

    expect(screen.queryByLabelText('Player photo')).toBeNull();
  });

  test('shows a photo that is downloaded while it is open', async () => {
    const { platform, queryClient } = await openCard('Jiho', {
      player: [buildPlayer({ photoUri: PHOTO_URI })],
    });

    await platform.files.writeFile(PHOTO_URI, PICKED_PHOTO.bytes);
    await act(() =>
      queryClient.invalidateQueries({ queryKey: [STORAGE_QUERY_SCOPE] }),
    );

    expect(await screen.findByLabelText('Player photo')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('saves positions in the order in which they were chosen', async () => {
    const context = await openCard('Jiho');
    await pressButton('Edit');

    await pressControl('checkbox', 'Pitcher');

    expect(await saveCard(context)).toMatchObject([{ positions: ['SS', 'P'] }]);
  });

  test('a number above 99 disables Save', async () => {
    await openCard('Jiho');
    await pressButton('Edit');

    await typeText('Number', '100');

    expect(await screen.findByText('Enter 99 or less.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('"This is me" moves the default to the edited card', async () => {
    const context = await openCard('Mina', { player: [buildPlayer(), MINA] });
    await pressButton('Edit');

    await act(async () =>
      fireEvent(screen.getByLabelText('This is me'), 'valueChange', true),
    );

    const players = await saveCard(context);
    expect(players.filter(player => player.isDefault)).toMatchObject([
      { name: 'Mina' },
    ]);
  });
});

describe('photo', () => {
  test('is stored under a relative path, even if cleanup runs before Save', async () => {
    const context = await takePhoto(async () => PICKED_PHOTO);
    const { files } = context.platform;

    await removeUnusedPhotos(context.database, files);

    const [{ photoUri }] = await saveCard(context);
    expect(await files.listFiles('photos')).toEqual([photoUri]);
  });

  test('is removed when the edit is discarded', async () => {
    const { files } = (await takePhoto(async () => PICKED_PHOTO)).platform;
    await screen.findByRole('button', { name: 'Change photo' });

    await pressButton('Back');
    await pressButton('Leave');

    await waitFor(async () =>
      expect(await files.listFiles('photos')).toEqual([]),
    );
  });

  test('a denied permission offers a button that opens Settings', async () => {
    const { platform } = await takePhoto(async () => ({ status: 'denied' }));
    const openSettings = jest.spyOn(platform.device, 'openSettings');

    await pressButton('Allow access in Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('the rest of the card saves after a denied permission', async () => {
    const context = await takePhoto(async () => ({ status: 'denied' }));

    await typeText('Number', '17');

    expect(await saveCard(context)).toMatchObject([
      { number: 17, photoUri: null },
    ]);
  });

  test('a full disk is named as the cause', async () => {
    await takePhoto(() => Promise.reject(new DiskFullError()));

    expect(await screen.findByText(/out of space/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('is not offered for the last card', async () => {
    await openCard('Jiho');

    expect(
      screen.getByText("Your only card can't be deleted."),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete card' })).toBeNull();
  });

  test('removes a card without records after a confirmation', async () => {
    const { database } = await openCard('Mina', {
      player: [buildPlayer(), MINA],
    });

    await pressButton('Delete card');
    await pressButton('Delete');

    await screen.findByText('Card deleted');
    expect(await database.read(listPlayers)).toMatchObject([{ name: 'Jiho' }]);
  });

  test('of a card with records moves them to the chosen card', async () => {
    await openCard('Mina', {
      player: [buildPlayer(), MINA, buildOtherPlayer({ name: 'Sora' })],
      game: [buildGame({ playerId: MINA.id })],
    });

    await pressButton('Delete card');
    await pressControl('radio', 'Sora');
    await pressButton('Move and delete');

    expect(
      await screen.findByText('Card deleted. Its records moved to Sora.'),
    ).toBeOnTheScreen();
  });
});
