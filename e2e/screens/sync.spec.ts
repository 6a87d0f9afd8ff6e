import {
  buildBattingLine,
  buildGame,
  buildPlayer,
  buildPractice,
  buildSchedule,
  buildTeam,
} from '../../dev/fakes/recordFactories';
import {
  createUniqueEmail,
  signInSubscriber,
} from '../support/developmentServer';
import { expect, test } from '../support/fixtures';

const PULL_URL = /\/sync\/pull/;
const PUSH_URL = /\/sync\/push/;
const TIMESTAMP = '2026-09-01T00:00:00.000Z';

function buildSyncRecords(type, count, buildRecord) {
  const metadata = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
  return Array.from({ length: count }, () => ({
    type,
    ...buildRecord(),
    ...metadata,
    deletedAt: null,
  }));
}

function stubErrorResponse(page, url, status, code) {
  return page.route(url, route => route.fulfill({ status, json: { code } }));
}

/** Responds to the pulls with `records`, and leaves the request for any next page open. */
function stubPullResponses(page, records, remainingCount = 0) {
  return page.route(PULL_URL, async route => {
    const isFirstPage = !route.request().url().includes('since=page1');
    if (isFirstPage || remainingCount === 0) {
      await route.fulfill({
        json: { records, cursor: 'page1', remainingCount },
      });
    }
  });
}

async function expectCondition(app, condition) {
  const title = app.t(`sync.conditions.${condition}.title`);
  await expect(app.getControl('heading', title).last()).toBeVisible();
}

async function openSyncStatus(app) {
  await app.openTab('More');
  await app.pressRow(app.t('sync.title'));
}

async function launchSynced(app) {
  await app.launchWithRecords({ game: [buildGame()] });
  await signInSubscriber(app, createUniqueEmail());
  await openSyncStatus(app);
  await expectCondition(app, 'synced');
}

test('sync status', async ({ app, page, captureState }) => {
  await launchSynced(app);
  await captureState('sync-synced');
  await app.goBack();
  await captureState('sync-line-synced');

  await page.evaluate(() => window.previewControls.setOffline(true));
  await app.seedRecords({ game: [buildGame(), buildGame()] });
  await captureState('sync-line-pending');
  await app.pressRow(app.t('sync.title'));
  await expectCondition(app, 'offline');
  await captureState('sync-offline');

  await page.route(PUSH_URL, () => {});
  await page.evaluate(() => window.previewControls.setOffline(false));
  await expectCondition(app, 'running');
  await captureState('sync-running');
  await expectCondition(app, 'timeout');
  await captureState('sync-timeout');

  await stubErrorResponse(page, PUSH_URL, 413, 'storage_limit_exceeded');
  await expectCondition(app, 'cloudFull');
  await captureState('sync-cloud-full');

  await stubErrorResponse(page, PUSH_URL, 503, 'database_unavailable');
  await app.pressButton(app.t('sync.syncNow'));
  await expectCondition(app, 'server');
  await captureState('sync-server-error');

  await stubErrorResponse(page, PUSH_URL, 403, 'subscription_inactive');
  await expectCondition(app, 'notSubscribed');
  await captureState('sync-paused');
});

test('sync after a 401', async ({ app, page, captureState }) => {
  await launchSynced(app);
  await app.seedRecords({ game: [buildGame()] });
  await captureState('sync-pending');
  await stubErrorResponse(page, PULL_URL, 401, 'unauthenticated');
  await expectCondition(app, 'signedOut');
  await captureState('sync-signed-out');
  await app.goBack();
  await captureState('sync-line-signed-out');
});

test('sync with a failing database', async ({ app, page, captureState }) => {
  await launchSynced(app);
  await page.evaluate(() => window.previewControls.setDatabaseFailing(true));
  await app.pressButton(app.t('sync.syncNow'));
  await expectCondition(app, 'device');
  await captureState('sync-device-error');
});

test('a status that cannot be read', async ({ app, page, captureState }) => {
  await launchSynced(app);
  // The commit starts a new read of the status, which then fails.
  await page.evaluate(async () => {
    await window.previewControls.seedRecords({});
    window.previewControls.setDatabaseFailing(true);
  });
  await expect(app.getText(app.t('common.loadFailedTitle'))).toBeVisible();
  await captureState('sync-load-error');
});

test('records that do not sync', async ({ app, page, captureState }) => {
  await launchSynced(app);
  const batting = buildBattingLine({ h: 1 });
  await stubPullResponses(
    page,
    buildSyncRecords('game', 2, () => buildGame({ batting })),
  );
  await app.seedRecords({
    player: [
      buildPlayer({
        photoUri: 'photos/00000000-0000-4000-8000-000000000009.jpg',
      }),
    ],
    team: [buildTeam({ inningsPerGame: 12 })],
    game: [
      buildGame({
        opponent: 'Seongnam Sunday Morning Baseball Society',
        season: 3000,
      }),
    ],
    practice: [buildPractice({ minutes: 0 })],
  });
  await expectCondition(app, 'hasProblems');
  await captureState('sync-problems', { isFullHeight: true });
});

test('the merge question', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchWithSampleData();
  await stubPullResponses(page, [
    ...buildSyncRecords('player', 1, buildPlayer),
    ...buildSyncRecords('game', 1204, buildGame),
    ...buildSyncRecords('schedule', 3, buildSchedule),
  ]);
  await signInSubscriber(app, createUniqueEmail());
  await expect(app.getText(t('sync.question.body'))).toBeVisible();
  await captureState('sync-question');

  await page.evaluate(() => window.previewControls.setDatabaseFailing(true));
  await app.pressButton(t('sync.question.cloudOnly'));
  await expect(app.getText(t('sync.question.failed'))).toBeVisible();
  await captureState('sync-question-failed');

  await page.evaluate(() => window.previewControls.setDatabaseFailing(false));
  await app.pressButton(t('sync.question.later'));
  await openSyncStatus(app);
  await captureState('sync-question-postponed');
});

test("another account's records", async ({ app, captureState }) => {
  await launchSynced(app);
  await signInSubscriber(app, createUniqueEmail());
  await expect(
    app.getText(app.t('sync.question.anotherAccount')),
  ).toBeVisible();
  await captureState('sync-question-other-account');
});

test('the first download', async ({ app, page, captureState }) => {
  await app.launchApp();
  await stubPullResponses(page, buildSyncRecords('game', 500, buildGame), 740);
  await signInSubscriber(app, createUniqueEmail());
  await expectCondition(app, 'downloading');
  await captureState('sync-download');

  await expectCondition(app, 'timeout');
  await captureState('sync-download-failed');
});
