import { API_URL } from '../support/baseConfig';
import {
  createUniqueEmail,
  getSignInCode,
  signInDevice,
  signInSubscriber,
} from '../support/developmentServer';
import { expect, test } from '../support/fixtures';

async function openMoreRow(app, label) {
  await app.openTab('More');
  await app.pressRow(label);
}

function setOffline(app, isOffline) {
  return app.page.evaluate(
    value => window.previewControls.setOffline(value),
    isOffline,
  );
}

function setPurchaseOutcome(app, outcome) {
  return app.page.evaluate(
    value => window.previewControls.setPurchaseOutcome(value),
    outcome,
  );
}

async function waitForText(app, key) {
  await expect(app.getText(app.t(key))).toBeVisible();
}

test('e-mail sign-in and sign-out', async ({ app, captureState }) => {
  const { t } = app;
  const email = `a.rather.long.address.${createUniqueEmail()}`;
  await app.launchWithRecords();
  await openMoreRow(app, t('account.title'));
  await captureState('account-sign-in', { isFullHeight: true });
  await app.fillField(t('account.email'), 'jiho');
  await app.pressButton(t('account.sendCode'));
  await captureState('account-email-invalid', { isFullHeight: true });

  await setOffline(app, true);
  await app.fillField(t('account.email'), email);
  await app.pressButton(t('account.sendCode'));
  await waitForText(app, 'account.errors.offline');
  await captureState('account-offline');
  await setOffline(app, false);

  await app.pressButton(t('account.sendCode'));
  await waitForText(app, 'account.code.heading');
  await captureState('account-code');
  const code = await getSignInCode(email);
  await app.fillField(
    t('account.code.label'),
    code === '123456' ? '654321' : '123456',
  );
  await waitForText(app, 'account.errors.codeIncorrect');
  await captureState('account-code-incorrect');

  await app.fillField(t('account.code.label'), code);
  await waitForText(app, 'account.providers.email');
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
  await openMoreRow(app, app.t('account.title'));
  await waitForText(app, 'account.sessionExpired');
  await captureState('account-session-expired', { isFullHeight: true });
});

test('account deletion', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await signInSubscriber(app, createUniqueEmail());
  await openMoreRow(app, t('account.title'));
  await app.pressRow(t('account.deletion.title'));
  await captureState('account-delete', { isFullHeight: true });

  const word = t('account.deletion.word');
  await app.getControl('switch', t('account.deletion.erase')).click();
  await app.fillField(t('account.deletion.confirmation', { word }), word);
  await setOffline(app, true);
  await app.pressButton(t('account.deletion.title'));
  await waitForText(app, 'account.errors.offline');
  await captureState('account-delete-offline', { isFullHeight: true });

  await setOffline(app, false);
  await app.page.evaluate(() =>
    window.previewControls.setDatabaseFailing(true),
  );
  await app.pressButton(t('account.deletion.title'));
  await waitForText(app, 'account.deletion.eraseFailed');
  await captureState('account-erase-failed');

  await app.page.evaluate(() =>
    window.previewControls.setDatabaseFailing(false),
  );
  await app.pressButton(t('account.deletion.erase'));
  await expect(app.getControl('button', 'Continue')).toBeVisible();
  await captureState('account-erased');
});

test('sign-in on a new phone', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchApp();
  await captureState('account-welcome');
  await app.pressButton(t('account.signIn'));
  await signInDevice(app, createUniqueEmail());
  await waitForText(app, 'account.newPhone.inactiveTitle');
  await captureState('account-new-phone-inactive', { isFullHeight: true });

  const pullUrl = `${API_URL}/sync/pull*`;
  let heldRoute;
  await page.route(pullUrl, route => {
    heldRoute = route;
  });
  await page.evaluate(() => window.previewControls.setBillingStatus('active'));
  await waitForText(app, 'account.newPhone.downloadingTitle');
  await captureState('account-new-phone-downloading');

  await setOffline(app, true);
  await heldRoute.abort();
  await page.unroute(pullUrl);
  await waitForText(app, 'account.newPhone.failedTitle');
  await captureState('account-new-phone-failed');

  await setOffline(app, false);
  await waitForText(app, 'account.newPhone.emptyTitle');
  await captureState('account-new-phone-empty');

  await signInSubscriber(app, createUniqueEmail());
  await app.pressButton(t('sync.question.later'));
  await waitForText(app, 'account.newPhone.questionTitle');
  await captureState('account-new-phone-question');
});

test('purchase outcomes', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await openMoreRow(app, t('subscription.title'));
  await captureState('subscription-signed-out', { isFullHeight: true });

  await setPurchaseOutcome(app, 'unreachable');
  await signInDevice(app, createUniqueEmail());
  await waitForText(app, 'subscription.priceFailed');
  await captureState('subscription-no-price');
  await setPurchaseOutcome(app, 'purchased');
  await app.pressButton(t('common.retry'));
  await captureState('subscription-none');

  for (const outcome of ['pending', 'cancelled', 'refused', 'unreachable']) {
    await setPurchaseOutcome(app, outcome);
    await app.pressButton(t('subscription.subscribe'));
    await waitForText(app, `subscription.failures.${outcome}`);
    await captureState(`subscription-${outcome}`);
  }

  await setPurchaseOutcome(app, 'purchased');
  await page.route(`${API_URL}/subscription/receipt`, route => route.abort(), {
    times: 1,
  });
  await app.pressButton(t('subscription.subscribe'));
  await waitForText(app, 'subscription.unsentReceipt');
  await captureState('subscription-unsent-receipt');
  await app.pressButton(t('subscription.activate'));
  await waitForText(app, 'subscription.activated');
});

test('subscription statuses', async ({ app, page, captureState }) => {
  await app.launchWithRecords();
  await signInDevice(app, createUniqueEmail());
  await openMoreRow(app, app.t('subscription.title'));
  for (const status of ['active', 'grace', 'expired']) {
    await page.evaluate(
      value => window.previewControls.setBillingStatus(value),
      status,
    );
    await waitForText(app, `subscription.statuses.${status}`);
    await captureState(`subscription-${status}`, { isFullHeight: true });
  }
});

test('feedback', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await openMoreRow(app, t('feedback.title'));
  await captureState('feedback-empty', { isFullHeight: true });
  await app.fillField(t('feedback.message'), 'Let me log bunts. '.repeat(120));
  await captureState('feedback-too-long');

  await setOffline(app, true);
  await app.fillField(t('feedback.message'), 'Let me log bunts.');
  await app.pressButton(t('feedback.send'));
  await waitForText(app, 'feedback.results.queued');
  await app.pressRow(t('feedback.title'));
  await captureState('feedback-queued');
});
