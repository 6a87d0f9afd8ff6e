import { SAMPLE_TEXT } from '../../dev/sampleData/sampleText';
import { expect, test } from '../support/fixtures';

test('searching the records', async ({ app, language, captureState }) => {
  const { t } = app;
  const searchField = app.getControl('searchbox', t('search.label'));
  await app.launchWithSampleData();
  await app.openTab('Records');
  await app.pressButton(t('search.label'));
  await captureState('search-open');

  await searchField.fill(SAMPLE_TEXT[language].opponents[0]);
  await captureState('search-results');

  await app.getControl('radio', t('records.types.practice')).click();
  await expect(app.getText(t('search.noResultsTitle'))).toBeVisible();
  await captureState('search-no-results');
});
