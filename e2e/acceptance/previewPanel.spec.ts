import { createUniqueEmail, signInDevice } from '../support/developmentServer';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 900, height: 900 } });

async function openAccount(app) {
  await app.launchWithRecords();
  await app.openTab('More');
  await app.pressRow('Account');
}

test("the preview signs in with the server's Apple stand-in", async ({
  app,
}) => {
  await openAccount(app);

  await app.pressButton('Sign in with Apple');

  await expect(app.getText('Signed in with Apple')).toBeVisible();
});

test("the panel's billing status reaches the account through the server", async ({
  app,
  page,
}) => {
  await openAccount(app);
  await signInDevice(app, createUniqueEmail());

  await page.getByLabel('Billing status').selectOption('grace');

  await expect(app.getText('Payment due')).toBeVisible();
});

test("the panel's Offline switch cuts the app off from the server", async ({
  app,
  page,
}) => {
  await openAccount(app);
  await page.getByLabel('Offline').check();

  await app.pressButton('Sign in with Apple');

  await expect(app.getText(app.t('account.errors.offline'))).toBeVisible();
});
