import {
  createUniqueEmail,
  signInSubscriber,
} from '../support/developmentServer';
import { expect, test } from '../support/fixtures';

test('More for a subscriber', async ({ app, captureState }) => {
  await app.launchWithRecords();
  await signInSubscriber(app, createUniqueEmail());
  await app.openTab('More');
  await captureState('more-subscriber', { isFullHeight: true });
  await app.pressRow(app.t('account.title'));
  await captureState('account-subscriber');
});

test('feedback', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await app.openTab('More');
  await app.pressRow(t('feedback.title'));
  await captureState('feedback-empty', { isFullHeight: true });
  await app.fillField(t('feedback.message'), 'Let me log bunts. '.repeat(120));
  await captureState('feedback-too-long');

  await page.evaluate(() => window.previewControls.setOffline(true));
  await app.fillField(t('feedback.message'), 'Let me log bunts.');
  await app.pressButton(t('feedback.send'));
  await expect(app.getText(t('feedback.results.queued'))).toBeVisible();
  await app.pressRow(t('feedback.title'));
  await captureState('feedback-queued');
});

test('an error thrown while rendering', async ({ app, page, captureState }) => {
  await app.launchWithRecords();
  await expect(app.getText(app.t('home.emptyTitle'))).toBeVisible();
  await page.evaluate(() => {
    Object.defineProperty(Intl.NumberFormat.prototype, 'format', {
      get() {
        throw new Error('Injected failure.');
      },
    });
  });
  await app.openTab('More');
  await app.pressRow(app.t('backup.title'));
  await expect(app.getText(app.t('startup.crashTitle'))).toBeVisible();
  await captureState('startup-crash');
});
