import { API_URL } from '../support/baseConfig';
import { createUniqueEmail, signInDevice } from '../support/developmentServer';
import { expect, test } from '../support/fixtures';

function setPurchaseOutcome(app, outcome) {
  return app.page.evaluate(
    value => window.previewControls.setPurchaseOutcome(value),
    outcome,
  );
}

test('purchase outcomes', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await app.openTab('More');
  await app.pressRow(t('subscription.title'));
  await captureState('subscription-signed-out', { isFullHeight: true });

  await setPurchaseOutcome(app, 'unreachable');
  await signInDevice(app, createUniqueEmail());
  await expect(app.getText(t('subscription.priceFailed'))).toBeVisible();
  await captureState('subscription-no-price');
  await setPurchaseOutcome(app, 'purchased');
  await app.pressButton(t('common.retry'));
  await captureState('subscription-none');

  for (const outcome of ['pending', 'cancelled', 'refused', 'unreachable']) {
    await setPurchaseOutcome(app, outcome);
    await app.pressButton(t('subscription.subscribe'));
    await expect(
      app.getText(t(`subscription.failures.${outcome}`)),
    ).toBeVisible();
    await captureState(`subscription-${outcome}`);
  }

  await setPurchaseOutcome(app, 'purchased');
  await page.route(`${API_URL}/subscription/receipt`, route => route.abort(), {
    times: 1,
  });
  await app.pressButton(t('subscription.subscribe'));
  await expect(app.getText(t('subscription.unsentReceipt'))).toBeVisible();
  await captureState('subscription-unsent-receipt');
  await app.pressButton(t('subscription.activate'));
  await expect(app.getText(t('subscription.activated'))).toBeVisible();
  await captureState('subscription-activated');
});

test('subscription statuses', async ({ app, page, captureState }) => {
  await app.launchWithRecords();
  await signInDevice(app, createUniqueEmail());
  await app.openTab('More');
  await app.pressRow(app.t('subscription.title'));
  for (const status of ['active', 'grace', 'expired']) {
    await page.evaluate(
      value => window.previewControls.setBillingStatus(value),
      status,
    );
    await expect(
      app.getText(app.t(`subscription.statuses.${status}`)),
    ).toBeVisible();
    await captureState(`subscription-${status}`, { isFullHeight: true });
  }
});
