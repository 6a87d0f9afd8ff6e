import { readFile } from 'node:fs/promises';

import { createWorkbook } from '../../dev/fakes/createWorkbook';
import {
  buildGame,
  buildOtherPlayer,
  buildPlayer,
  buildTeam,
} from '../../dev/fakes/recordFactories';
import { openDataScreen } from '../support/backupFiles';
import { expect, test } from '../support/fixtures';
import { slowLongTasks } from '../support/slowLongTasks';

async function chooseFile(app, name, content) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.pressButton(app.t('spreadsheet.chooseFile'));
  const buffer = Buffer.from(
    Array.isArray(content) ? content.join('\n') : content,
  );
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test('import, export and undo', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await app.pressButton(t('restore.fromHome'));
  await captureState('spreadsheet-source');
  await app.pressRow(t('spreadsheet.fromSpreadsheet'));
  await chooseFile(app, 'old.xls', Buffer.from('d0cf11e0a1b11ae1', 'hex'));
  await expect(app.getControl('alert', /.*/)).toContainText(
    t('importProblems.legacyOrEncrypted'),
  );
  await captureState('spreadsheet-unreadable', { isFullHeight: true });

  await chooseFile(app, 'season.csv', [
    'Date,Opp,Result,AB,H,HR,IP,ER,Weather',
    '4/5,Owls,W 7-4,4,2,1,,,Sunny',
    '4/12,The Very Long Named Riverside Night Cats,L 3-5,3,1,0,5 1/3,3,Rain',
    '5/3,Owls,T 5-5,2,3,0,,,',
    '5/10,Foxes,W 2-0,three,0,0,,,',
  ]);
  await expect(app.getText(t('importReview.answerFirst'))).toBeVisible();
  await captureState('spreadsheet-questions');
  await app.fillField(t('importReview.year'), '2025');
  await app.getControl('radio', t('importReview.orders.monthFirst')).click();
  await app.getControl('radio', t('importReview.owners.batting')).click();
  await expect(app.getText(t('importReview.refusedTitle'))).toBeVisible();
  await captureState('spreadsheet-preview', { isFullHeight: true });

  await app.pressRow(t('importReview.columns'));
  await captureState('spreadsheet-columns');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('importReview.add', { count: 2 }));
  await expect(app.getText(t('spreadsheet.added', { count: 2 }))).toBeVisible();
  await captureState('spreadsheet-imported');

  const download = app.page.waitForEvent('download');
  await app.pressRow(t('spreadsheet.exports.game'));
  await chooseFile(
    app,
    'export.csv',
    await readFile(await (await download).path()),
  );
  await expect(app.getText(t('importReview.nothingNew'))).toBeVisible();
  await captureState('spreadsheet-nothing-new');
  await app.goBack();
  await app.pressButton(t('spreadsheet.undo'));
  await app.pressButton(t('spreadsheet.undoAction'));
  await expect(app.getText(t('spreadsheet.undone'))).toBeVisible();
});

test('a team workbook', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithRecords({
    player: [buildPlayer(), buildOtherPlayer()],
    team: [buildTeam()],
    game: [buildGame({ date: '2026-04-05', opponent: '아울스' })],
  });
  await openDataScreen(app, 'spreadsheet');
  await captureState('spreadsheet-start', { isFullHeight: true });
  const workbook = await createWorkbook({
    '2026 봄': [
      ['이름', '날짜', '상대', '타수', '사사구'],
      ['지호', new Date('2026-04-05'), '아울스', 4, 1],
      ['미나', new Date('2026-04-05'), '아울스', 3, 0],
    ],
    '2026 가을': [
      ['언제', '타수', '안타'],
      ['9월 5일', 4, 1],
      ['9월 12일', 3, 2],
      ['9월 19일', 4, 0],
    ],
  });
  await chooseFile(
    app,
    '마포 헤론스 2026 시즌 전체 선수 개인 기록 (최종 수정본).xlsx',
    workbook,
  );
  await app.pressRow(t('importReview.playerName'));
  await app.getControl('radio', '지호').click();
  await app.getControl('radio', t('importReview.walksModes.walks')).click();
  await expect(app.getText(t('importReview.similarNote'))).toBeVisible();
  await captureState('spreadsheet-similar', { isFullHeight: true });

  await app.pressRow('2026 봄');
  await app.getControl('radio', '2026 가을').click();
  await expect(app.getControl('alert', /.*/)).toBeVisible();
  await captureState('spreadsheet-missing-columns');
  await app.pressButton(t('importReview.chooseColumns'));
  await captureState('spreadsheet-columns-missing');
  await app.pressRow('언제');
  await captureState('spreadsheet-column-choice');
});

test('a pitching sheet for stored games', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithRecords({
    game: [buildGame({ date: '2026-04-05', opponent: 'Owls' })],
  });
  await openDataScreen(app, 'spreadsheet');
  await chooseFile(app, 'pitching.csv', [
    'Date,Opp,IP,ER',
    '2026-04-05,Owls,6,2',
    '2026-04-12,Cats,5,1',
  ]);
  await expect(
    app.getText(t('importReview.lineAdditions', { count: 1 })),
  ).toBeVisible();
  await captureState('spreadsheet-lines', { isFullHeight: true });

  await app.pressButton(
    t('importReview.addAndUpdate', { addedCount: 1, updatedCount: 1 }),
  );
  await captureState('spreadsheet-lines-imported');
  await app.pressButton(t('spreadsheet.undo'));
  await expect(
    app.getControl('dialog', t('spreadsheet.undoTitle')),
  ).toBeVisible();
  await captureState('spreadsheet-lines-undo');
});

test('progress on a long file', async ({ app, page, captureState }) => {
  const { t } = app;
  const rows = Array.from(
    { length: 5000 },
    (_, index) => `2026-04-05,Team ${index},4,2`,
  );
  await app.launchWithRecords();
  await openDataScreen(app, 'spreadsheet');
  await slowLongTasks(page);
  await chooseFile(app, 'career.csv', ['Date,Opp,AB,H', ...rows]);
  await expect(
    app.getControl('progressbar', t('importReview.checking')),
  ).toBeVisible();
  await captureState('spreadsheet-checking');

  await app.pressButton(t('importReview.add', { count: rows.length }));
  await expect(
    app.getControl('progressbar', t('spreadsheet.importing')),
  ).toBeVisible();
  await captureState('spreadsheet-progress');
});
