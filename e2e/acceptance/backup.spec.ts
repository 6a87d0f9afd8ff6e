import { buildGame, buildPractice } from '../../dev/fakes/recordFactories';
import { AppDriver } from '../support/AppDriver';
import {
  chooseBackupFile,
  createUnrelatedZip,
  downloadBackup,
  openDataScreen,
  readFixtureBackup,
} from '../support/backupFiles';
import { expect, test } from '../support/fixtures';

async function restoreOnFreshInstall(app, file) {
  await app.launchApp();
  await app.pressButton('New phone? Restore your records');
  await chooseBackupFile(app, file);
  await app.pressButton('Replace all');
  await app.pressButton('Done');
}

async function confirmReplace(app) {
  await app.pressButton('Replace all');
  await app.pressButton('Replace my records');
  await app.pressButton('Done');
}

test('ten records and the player photo return after a reinstall', async ({
  app,
  browser,
}) => {
  // The fixture gives the first phone a photo, two games and a practice.
  await restoreOnFreshInstall(app, await readFixtureBackup());
  const opponents = ['A', 'B', 'C', 'D', 'E', 'F'].map(name => `Team ${name}`);
  await app.seedRecords({
    game: opponents.map(opponent => buildGame({ opponent })),
    practice: [buildPractice({ title: 'Long toss' })],
  });
  await openDataScreen(app, 'backup');
  const file = await downloadBackup(app);

  const reinstalledApp = new AppDriver(await browser.newPage());
  await restoreOnFreshInstall(reinstalledApp, file);

  await reinstalledApp.openTab('Records');
  const titles = ['River Cats', 'Night Owls', 'Batting cage', 'Long toss'];
  for (const name of [...opponents, ...titles]) {
    await expect(
      reinstalledApp.page.getByRole('button', { name }),
    ).toBeAttached();
  }
  await reinstalledApp.openTab('More');
  await reinstalledApp.pressRow('Player cards');
  await reinstalledApp.pressRow('Jiho');
  await expect(
    reinstalledApp.page
      .getByRole('img', { name: 'Player photo' })
      .locator('img')
      .last(),
  ).toHaveJSProperty('naturalWidth', 48);
});

test('a random zip is refused and the data is unchanged', async ({ app }) => {
  await app.launchWithRecords({ game: [buildGame()] });
  await openDataScreen(app, 'restore');

  await chooseBackupFile(app, await createUnrelatedZip());

  await expect(app.getText("This file can't be read")).toBeVisible();
  await app.goBack();
  await app.openTab('Records');
  await expect(app.getControl('button', /River Cats/)).toBeVisible();
});

test('an automatic backup undoes Replace all', async ({ app }) => {
  await app.launchWithRecords({ game: [buildGame({ opponent: 'Old Boys' })] });
  await openDataScreen(app, 'restore');
  await chooseBackupFile(app, await readFixtureBackup());
  await confirmReplace(app);

  await app.pressRow('Restore');
  await app.pressRow('Sep 15, 2026');
  await confirmReplace(app);

  await app.openTab('Records');
  await expect(app.getControl('button', /Old Boys/)).toBeVisible();
});
