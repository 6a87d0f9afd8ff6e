import { API_URL } from '../support/baseConfig';
import {
  createUniqueEmail,
  getSignInCode,
  signInDevice,
  signInSubscriber,
} from '../support/developmentServer';
import { expect, test } from '../support/fixtures';

function setOffline(app, isOffline) {
  return app.page.evaluate(
    value => window.previewControls.setOffline(value),
    isOffline,
  );
}

test('e-mail sign-in and sign-out', async ({ app, captureState }) => {
  const { t } = app;
  const email = `a.rather.long.address.${createUniqueEmail()}`;
  await app.launchWithRecords();
  await app.openTab('More');
  await app.pressRow(t('account.title'));
  await captureState('account-sign-in', { isFullHeight: true });
  await app.fillField(t('account.email'), 'jiho');
  await app.pressButton(t('account.sendCode'));
  await captureState('account-email-invalid', { isFullHeight: true });

  await setOffline(app, true);
  await app.fillField(t('account.email'), email);
  await app.pressButton(t('account.sendCode'));
  await expect(app.getText(t('account.errors.offline'))).toBeVisible();
  await captureState('account-offline');
  await setOffline(app, false);

  await app.pressButton(t('account.sendCode'));
  await expect(app.getText(t('account.code.heading'))).toBeVisible();
  await captureState('account-code');
  await app.fillField(t('account.code.label'), '482');
  await captureState('account-code-partial');
  const code = await getSignInCode(email);
  await app.fillField(
    t('account.code.label'),
    code === '123456' ? '654321' : '123456',
  );
  await expect(app.getText(t('account.errors.codeIncorrect'))).toBeVisible();
  await captureState('account-code-incorrect');

  await app.fillField(t('account.code.label'), code);
  await expect(app.getText(t('account.providers.email'))).toBeVisible();
  await captureState('account-signed-in');
  await app.pressRow(t('account.signOut.label'));
  await captureState('account-sign-out');
});

test('an expired session', async ({ app, page, captureState }) => {
  await app.launchWithRecords();
  await page.evaluate(() =>
    window.previewControls.startSession({
      token: 'revoked',
      account: {
        userId: 'a',
        email: null,
        provider: 'apple',
        subscriptionStatus: 'none',
        expiresAt: null,
      },
    }),
  );
  await app.openTab('More');
  await app.pressRow(app.t('account.title'));
  await expect(
    app.getText(app.t('sync.conditions.signedOut.title')),
  ).toBeVisible();
  await captureState('account-session-expired', { isFullHeight: true });
});

test('account deletion', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await signInSubscriber(app, createUniqueEmail());
  await app.openTab('More');
  await app.pressRow(t('account.title'));
  await app.pressRow(t('account.deletion.title'));
  await captureState('account-delete', { isFullHeight: true });

  const word = t('account.deletion.word');
  await app.getControl('switch', t('account.deletion.erase')).click();
  await app.fillField(t('account.deletion.confirmation', { word }), word);
  await setOffline(app, true);
  await app.pressButton(t('account.deletion.title'));
  await expect(app.getText(t('account.errors.offline'))).toBeVisible();
  await captureState('account-delete-offline', { isFullHeight: true });

  await setOffline(app, false);
  await app.page.evaluate(() =>
    window.previewControls.setDatabaseFailing(true),
  );
  await app.pressButton(t('account.deletion.title'));
  await expect(
    app.getText(t('account.deletion.eraseFailedTitle')),
  ).toBeVisible();
  await captureState('account-erase-failed');

  await app.page.evaluate(() =>
    window.previewControls.setDatabaseFailing(false),
  );
  await app.pressButton(t('common.retry'));
  await expect(app.getControl('button', 'Continue')).toBeVisible();
  await captureState('account-erased');
});

test('a lost deletion response', async ({ app, page, captureState }) => {
  const { t } = app;
  const word = t('account.deletion.word');
  await app.launchWithRecords();
  await signInDevice(app, createUniqueEmail());
  await app.openTab('More');
  await app.pressRow(t('account.title'));
  await app.pressRow(t('account.deletion.title'));
  await app.getControl('switch', t('account.deletion.erase')).click();
  await app.fillField(t('account.deletion.confirmation', { word }), word);
  await page.route(
    `${API_URL}/account`,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await app.pressButton(t('account.deletion.title'));
  await expect(app.getText(t('account.errors.offline'))).toBeVisible();

  await app.pressButton(t('account.deletion.title'));
  await expect(
    app.getText(t('account.deletion.unconfirmedTitle')),
  ).toBeVisible();
  await captureState('account-delete-unconfirmed');
  await app.pressButton(t('account.deletion.eraseAnyway'));
  await captureState('account-delete-erase-anyway');
});

test('sign-in on a new device', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchApp();
  await app.pressButton(t('account.signIn'));
  await signInDevice(app, createUniqueEmail());
  await expect(
    app.getText(t('account.initialDownload.inactiveTitle')),
  ).toBeVisible();
  await captureState('account-new-device-inactive', { isFullHeight: true });

  const pullUrl = `${API_URL}/sync/pull*`;
  let heldRoute;
  await page.route(pullUrl, route => {
    heldRoute = route;
  });
  await page.evaluate(() => window.previewControls.setBillingStatus('active'));
  await expect(
    app.getText(t('account.initialDownload.downloadingTitle')),
  ).toBeVisible();
  await captureState('account-new-device-downloading');

  await setOffline(app, true);
  await heldRoute.abort();
  await page.unroute(pullUrl);
  await expect(
    app.getText(t('account.initialDownload.failedTitle')),
  ).toBeVisible();
  await captureState('account-new-device-failed');

  await setOffline(app, false);
  await expect(
    app.getText(t('account.initialDownload.emptyTitle')),
  ).toBeVisible();
  await captureState('account-new-device-empty');

  await signInSubscriber(app, createUniqueEmail());
  await app.pressButton(t('sync.question.later'));
  await expect(
    app.getText(t('account.initialDownload.questionTitle')),
  ).toBeVisible();
  await captureState('account-new-device-question');
});
