import { test } from '../support/fixtures';

test('About', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await app.openTab('More');
  await app.pressRow(t('about.title'));
  await captureState('about', { isFullHeight: true });
  for (const area of ['privacy', 'terms']) {
    await app.pressRow(t(`${area}.title`));
    await captureState(`about-${area}`);
    await app.goBack();
  }
  await app.pressRow(t('about.licenses'));
  await captureState('about-licenses');
  await app.pressRow('Pretendard');
  await captureState('about-license');
});
