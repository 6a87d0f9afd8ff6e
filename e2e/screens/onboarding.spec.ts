import { expect, test } from '../support/fixtures';

test('onboarding and the empty tabs', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchApp();
  await captureState('onboarding-welcome');

  await app.pressButton(t('onboarding.next'));
  await captureState('onboarding-player');
  await app.pressButton(t('onboarding.start'));
  await captureState('onboarding-player-errors', { isFullHeight: true });

  await app.fillField(t('player.name'), 'Jiho');
  await app.getControl('radio', t('player.positionNames.SS')).click();
  await app.getControl('radio', t('player.battingSides.S')).click();
  await app.getControl('radio', t('player.throwingHands.R')).last().click();
  await app.pressButton(t('onboarding.start'));
  await captureState('home-empty');

  await app.openTab('Records');
  await captureState('records-empty');
  await app.openTab('Stats');
  await captureState('stats-empty');
});

test('language and theme', async ({ app, captureState }) => {
  await app.launchWithRecords();
  await app.openTab('More');
  await app.pressRow(app.t('more.language'));
  await captureState('more-language');
  await app.goBack();
  await app.pressRow(app.t('more.theme'));
  await captureState('more-theme');
});

test('database failures', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await expect(app.getText(t('home.emptyTitle'))).toBeVisible();
  await page.evaluate(() => window.previewControls.setDatabaseFailing(true));
  // Home reads its agenda again in the next minute.
  await page.clock.fastForward('01:00');
  await expect(app.getText(t('common.loadFailedTitle'))).toBeVisible();
  await captureState('home-load-error');
  await app.openTab('Records');
  await captureState('records-load-error');
  await app.openTab('Stats');
  await captureState('stats-load-error');

  await page.goto('/?databaseFails');
  await expect(app.getText(t('startup.databaseTitle'))).toBeVisible();
  await captureState('startup-database-error');
});
