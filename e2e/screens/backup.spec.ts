import JSZip from 'jszip';

import { buildGame } from '../../dev/fakes/recordFactories';
import {
  chooseBackupFile,
  createUnrelatedZip,
  downloadBackup,
  openDataScreen,
  readFixtureBackup,
} from '../support/backupFiles';
import { expect, test } from '../support/fixtures';
import { slowLongTasks } from '../support/slowLongTasks';

/** Returns the fixture backup without its photo and its settings, after `editData`. */
async function editFixture(editData) {
  const zip = await JSZip.loadAsync(await readFixtureBackup());
  const data = JSON.parse(await zip.file('data.json').async('string'));
  data.settings = [];
  editData(data);
  zip.file('data.json', JSON.stringify(data));
  zip.file(/^photos\//).forEach(({ name }) => zip.remove(name));
  return zip.generateAsync({ type: 'nodebuffer' });
}

function setDatabaseFailing(app, isFailing) {
  return app.page.evaluate(
    value => window.previewControls.setDatabaseFailing(value),
    isFailing,
  );
}

test('backup', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithSampleData();
  const reminder = app.getControl('button', t('backup.reminder.action'));
  await expect(reminder).toBeVisible();
  await captureState('backup-reminder', { isFullHeight: true });

  await reminder.click();
  await captureState('backup-never');
  await setDatabaseFailing(app, true);
  await app.pressButton(t('backup.start'));
  await expect(app.getText(t('backup.failed'))).toBeVisible();
  await captureState('backup-error');

  await setDatabaseFailing(app, false);
  await downloadBackup(app);
  await expect(app.getText(t('backup.upToDate'))).toBeVisible();
  await captureState('backup-done');
});

test('a backup summary that cannot be read', async ({ app, captureState }) => {
  await app.launchWithRecords();
  await app.openTab('More');
  await setDatabaseFailing(app, true);
  await app.pressRow(app.t('backup.title'));
  await expect(app.getText(app.t('common.loadFailedTitle'))).toBeVisible();
  await captureState('backup-load-error');
});

test('a share sheet with no outcome', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchWithRecords({ game: [buildGame()] });
  await page.evaluate(() => window.previewControls.setShareOutcome('unknown'));
  await openDataScreen(app, 'backup');
  await downloadBackup(app);
  await expect(app.getText(t('backup.savedQuestion.title'))).toBeVisible();
  await captureState('backup-question');

  await app.pressButton(t('backup.savedQuestion.cancel'));
  await expect(app.getText(t('backup.dismissed'))).toBeVisible();
  await captureState('backup-dismissed');
});

test('unreadable files', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchApp();
  await app.pressButton(t('restore.fromWelcome'));
  await captureState('restore-start');

  await chooseBackupFile(app, await createUnrelatedZip());
  await expect(app.getText(t('backupProblems.notBackup'))).toBeVisible();
  await captureState('restore-unreadable');

  const invalidFile = await editFixture(data => (data.battingLines[0].pa = 1));
  await chooseBackupFile(app, invalidFile, t('restore.chooseAnother'));
  await expect(app.getControl('alert', /.*/)).toContainText(
    t('validation.outcomesExceedPlateAppearances'),
  );
  await captureState('restore-invalid-record');
});

test('replace all', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithSampleData();
  await openDataScreen(app, 'restore');
  await chooseBackupFile(app, await editFixture(() => {}));
  await expect(app.getText(t('restore.question'))).toBeVisible();
  await captureState('restore-choice');

  await setDatabaseFailing(app, true);
  await app.pressButton(t('restore.merge'));
  await expect(app.getText(t('restore.failed'))).toBeVisible();
  await captureState('restore-error');
  await setDatabaseFailing(app, false);

  await app.pressButton(t('restore.replace'));
  await captureState('restore-confirm');
  await app.pressButton(t('restore.confirmAction'));
  await expect(app.getText(t('restore.doneTitle'))).toBeVisible();
  await captureState('restore-replaced', { isFullHeight: true });

  await app.pressButton(t('common.done'));
  await app.pressRow(t('restore.title'));
  await expect(app.getText(t('restore.automaticTitle'))).toBeVisible();
  await captureState('restore-automatic', { isFullHeight: true });
});

test('merge after a delete', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithRecords({ game: [buildGame()] });
  await openDataScreen(app, 'backup');
  const file = await downloadBackup(app);
  await app.goBack();
  await app.openTab('Records');
  await app.pressRow('River Cats');
  await app.pressButton(t('game.delete'));
  await app.pressButton(t('common.delete'));

  await openDataScreen(app, 'restore');
  await chooseBackupFile(app, file);
  await app.pressButton(t('restore.merge'));
  await expect(app.getText(t('restore.unchangedTitle'))).toBeVisible();
  await captureState('restore-merged', { isFullHeight: true });
});

test('progress on a long career', async ({ app, page, captureState }) => {
  const { t } = app;
  const file = await editFixture(data => {
    const ids = Array.from({ length: 5000 }, () => buildGame().id);
    data.games.push(...ids.map(id => ({ ...data.games[1], id })));
  });
  await app.launchApp();
  await app.pressButton(t('restore.fromWelcome'));
  await chooseBackupFile(app, file);
  await expect(app.getText(t('restore.question'))).toBeVisible();
  await captureState('restore-choice-long', { isFullHeight: true });

  await slowLongTasks(page);
  await app.pressButton(t('restore.merge'));
  await expect(
    app.getControl('progressbar', t('restore.working')),
  ).toBeVisible();
  await captureState('restore-progress');
});
