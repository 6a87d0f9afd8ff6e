import { readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  buildBattingLine,
  buildGame,
  buildPitchingLine,
  buildPlayer,
  buildTeam,
} from '../../dev/fakes/recordFactories';
import { expect, test as baseTest } from '../support/fixtures';
import { LONG_NAMES } from '../support/longNames';
import { addPlayerPhoto } from '../support/playerPhoto';

const PNG_WIDTH_OFFSET = 16;

const test = baseTest.extend({
  /** Captures the open preview, shares its image, and goes back. */
  shareCard: async (
    { app, page, captureState, screenshotDirectory },
    provideFixture,
  ) => {
    await provideFixture(async name => {
      await captureState(`share-${name}`);
      const downloadEvent = page.waitForEvent('download');
      await app.pressButton(app.t('share.shareImage'));
      const download = await downloadEvent;
      const image = await readFile(await download.path());
      expect(image.readUInt32BE(PNG_WIDTH_OFFSET)).toBe(1080);
      if (screenshotDirectory) {
        await download.saveAs(
          path.join(screenshotDirectory, `share-${name}-image.png`),
        );
      }
      await app.goBack();
    });
  },
});

async function openPlayerCard(app) {
  await app.openTab('Home');
  await app.pressRow(app.t('playerCard.title'));
}

async function openLatestGame(app) {
  await app.openTab('Records');
  await app.pressRow('vs ');
}

test('sharing from a four-season career', async ({ app, shareCard }) => {
  const { t } = app;
  await app.launchWithSampleData();
  await app.openTab('Stats');
  await app.pressButton(t('share.stats'));
  await shareCard('season');

  await openLatestGame(app);
  await app.pressButton(t('share.game'));
  await shareCard('game');
});

test('sharing long names', async ({ app, language, shareCard }) => {
  const { t } = app;
  const name = LONG_NAMES[language];
  const team = buildTeam({ name, color: '#F5BE2E', inningsPerGame: 7 });
  const game = buildGame({
    teamId: team.id,
    opponent: name,
    venue: name,
    teamScore: 28,
    oppScore: 17,
    memo: `${name} `.repeat(20).trim(),
    batting: buildBattingLine({
      pa: 7,
      ab: 6,
      h: 6,
      doubles: 2,
      hr: 2,
      r: 5,
      rbi: 11,
      bb: 1,
      sb: 3,
    }),
    pitching: buildPitchingLine({ outs: 2, h: 9, r: 12, er: 11, pitches: 104 }),
  });
  await app.launchWithRecords({
    player: [buildPlayer({ name, number: 88 })],
    team: [team],
    game: [game],
  });
  await app.openTab('Stats');
  await app.getControl('radio', t('stats.career')).click();
  await app.pressRow(t('stats.allTeams'));
  await app.getControl('radio', name).click();
  await app.pressRow(t('stats.allGameTypes'));
  await app.getControl('radio', t('game.gameTypes.league')).click();
  await app.pressButton(t('share.stats'));
  await shareCard('career-long');

  await openLatestGame(app);
  await app.pressButton(t('share.game'));
  await app.getControl('switch', t('share.includeMemo')).click();
  await shareCard('game-long');
  await app.goBack();

  await openPlayerCard(app);
  await app.pressButton(t('share.player'));
  await shareCard('player-long');
});

test('sharing sparse data and a photo', async ({ app, shareCard }) => {
  const { t } = app;
  await app.launchWithRecords({
    game: [buildGame({ teamScore: null, oppScore: null, batting: null })],
  });
  await openLatestGame(app);
  await app.pressButton(t('share.game'));
  await shareCard('game-sparse');
  await app.goBack();

  await openPlayerCard(app);
  await app.pressButton(t('common.edit'));
  await addPlayerPhoto(app);
  await app.pressButton(t('common.save'));
  await app.pressButton(t('share.player'));
  await shareCard('player-photo');
});

test('sharing that fails', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchWithSampleData();
  await app.openTab('Stats');
  await app.pressButton(t('share.stats'));
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('Simulated share failure.');
    };
  });
  await app.pressButton(t('share.shareImage'));
  await expect(app.getText(t('share.failed'))).toBeVisible();
  await captureState('share-failed');
  await app.goBack();

  await app.getControl('radio', t('stats.career')).click();
  await expect(app.getText(t('stats.bySeason'))).toBeVisible();
  await page.evaluate(() => window.previewControls.setDatabaseFailing(true));
  await app.pressButton(t('share.stats'));
  await captureState('share-load-error');
});
