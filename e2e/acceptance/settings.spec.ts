import { expect, test } from '../support/fixtures';

const STADIUM_TEXT_COLOR = 'rgb(242, 246, 250)';

test('Korean and Stadium apply at once and survive a restart', async ({
  app,
  page,
}) => {
  await app.launchWithRecords();
  await app.openTab('More');
  await app.pressRow('Language');
  await app.getControl('radio', '한국어').click();
  await app.pressButton('뒤로');
  await app.pressRow('테마');

  await app.getControl('radio', '스타디움').click();

  await expect(app.getControl('heading', '테마')).toHaveCSS(
    'color',
    STADIUM_TEXT_COLOR,
  );
  await page.reload();
  await expect(app.getControl('heading', 'Jiho 님의 시즌')).toHaveCSS(
    'color',
    STADIUM_TEXT_COLOR,
  );
});
