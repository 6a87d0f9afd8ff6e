import sharp from 'sharp';

import { buildGame } from '../../dev/fakes/recordFactories';
import { AppDriver } from '../support/AppDriver';
import {
  createUniqueEmail,
  signInSubscriber,
} from '../support/developmentServer';
import { expect, test as baseTest } from '../support/fixtures';
import { choosePlayerPhoto } from '../support/playerPhoto';

const test = baseTest.extend({
  /** A second phone: a browser context with storage of its own. */
  otherApp: async ({ browser }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(new AppDriver(await context.newPage()));
    await context.close();
  },
});

async function expectSynced(app) {
  await app.openTab('More');
  await expect(app.getText(/^Synced today at/)).toBeVisible();
}

/** Leaves both phones synced, with `records`. */
async function signInBoth(app, otherApp, records) {
  const email = createUniqueEmail();
  await app.launchWithRecords(records);
  await signInSubscriber(app, email);
  await expectSynced(app);
  await otherApp.launchApp();
  await signInSubscriber(otherApp, email);
  await expectSynced(otherApp);
}

async function openPlayerCard(app) {
  await app.openTab('More');
  await app.pressRow('Player cards');
  await app.pressRow('Jiho');
}

/** Resolves once the server has answered the push that the save triggers. */
async function saveAndWaitForPush(app) {
  const push = app.page.waitForResponse(
    response =>
      response.url().endsWith('/sync/push') &&
      response.request().method() === 'POST',
  );
  await app.pressButton('Save');
  await push;
}

async function reopenAtRecords(app) {
  await app.page.reload();
  await app.openTab('Records');
}

test('a game added on one phone appears when the other opens the app', async ({
  app,
  otherApp,
}) => {
  await signInBoth(app, otherApp);
  await app.openTab('Home');
  await app.pressButton('Add game');
  await app.fillField('Opponent', 'River Cats');
  await saveAndWaitForPush(app);

  await reopenAtRecords(otherApp);

  await expect(otherApp.getText('vs River Cats')).toBeVisible();
});

test('an offline edit is pending until the reconnect, then reaches the other phone', async ({
  app,
  otherApp,
}) => {
  await signInBoth(app, otherApp, { game: [buildGame({ opponent: 'Owls' })] });
  await app.page.context().setOffline(true);
  await app.openTab('Records');
  await app.pressRow('vs Owls');
  await app.pressButton('Edit');
  await app.fillField('Opponent', 'Night Owls');
  await app.pressButton('Save');
  await expect(app.getControl('button', 'Edit')).toBeVisible();
  await app.goBack();
  await app.openTab('More');
  await app.pressButton(/^Sync status/);
  await expect(app.getText("You're offline")).toBeVisible();
  await expect(app.getControl('group', 'Pending changes: 1')).toBeVisible();

  await app.page.context().setOffline(false);

  await expect(app.getControl('group', 'Pending changes: 0')).toBeVisible();
  await reopenAtRecords(otherApp);
  await expect(otherApp.getText('vs Night Owls')).toBeVisible();
});

test("a card's photo reaches the other phone", async ({ app, otherApp }) => {
  const width = 77;
  const buffer = await sharp({
    create: { width, height: 100, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
  await signInBoth(app, otherApp);
  await openPlayerCard(app);
  await app.pressButton('Edit');
  await choosePlayerPhoto(app, buffer);
  await saveAndWaitForPush(app);

  await otherApp.page.reload();
  await openPlayerCard(otherApp);

  await expect(
    otherApp.getControl('img', 'Player photo').locator('img').last(),
  ).toHaveJSProperty('naturalWidth', width);
});
