import { buildBattingLine, buildGame } from '../../dev/fakes/recordFactories';
import { expect, test } from '../support/fixtures';

async function openNewGame(app) {
  await app.launchWithRecords();
  await app.pressButton('Add game');
  await app.fillField('Opponent', 'River Cats');
}

test('a fresh install has empty Home and Stats after onboarding', async ({
  app,
}) => {
  await app.launchApp();
  await app.pressButton('Continue');
  await app.fillField('Name', 'Jiho');
  await app.getControl('radio', 'Shortstop').click();
  await app.getControl('radiogroup', 'Bats').getByText('Left').click();
  await app.getControl('radiogroup', 'Throws').getByText('Right').click();

  await app.pressButton('Play ball');

  await expect(app.getControl('button', 'Add game')).toBeVisible();
  await expect(app.getControl('button', 'Add schedule')).toBeVisible();
  await app.openTab('Stats');
  await expect(app.getText('No games recorded yet')).toBeVisible();
});

test('AB 4, H 2, BB 1 and PA 5 give AVG .500 and OBP .600', async ({ app }) => {
  await openNewGame(app);
  await app.fillField('At-bats', '4');
  await app.fillField('Hits', '2');
  await app.fillField('Walks', '1');
  await app.fillField('Plate appearances', '5');

  await app.pressButton('Save');

  await expect(app.getControl('group', 'Batting average: .500')).toBeVisible();
  await expect(
    app.getControl('group', 'On-base percentage: .600'),
  ).toBeVisible();
});

test('H 3 with AB 2 shows an error under H and disables Save', async ({
  app,
}) => {
  await openNewGame(app);
  await app.fillField('Plate appearances', '2');
  await app.fillField('At-bats', '2');

  await app.fillField('Hits', '3');

  const fieldWithError = app
    .getText("Hits can't be more than at-bats.")
    .locator('../..');
  await expect(fieldWithError.getByRole('textbox')).toHaveAccessibleName(
    'Hits',
  );
  await expect(app.getControl('button', 'Save')).toBeDisabled();
});

test('6 innings, 1 out and ER 2 give IP 6.1 and ERA 2.84', async ({ app }) => {
  await openNewGame(app);
  await app.getControl('switch', 'Pitching').click();
  await app.fillField('Innings', '6');
  await app.fillField('Extra outs', '1');
  await app.fillField('Runs allowed', '2');
  await app.fillField('Earned runs', '2');

  await app.pressButton('Save');

  await expect(app.getControl('group', 'Innings pitched: 6.1')).toBeVisible();
  await expect(
    app.getControl('group', 'Earned run average: 2.84'),
  ).toBeVisible();
});

test('four plate appearances take four taps', async ({ app }) => {
  await openNewGame(app);

  for (const result of ['Single', 'Out', 'Double', 'Walk']) {
    await app.pressButton(result);
  }

  await expect(app.getText('.667 / .750 / 1.000')).toBeVisible();
});

test('Career totals equal the sum of the season rows', async ({ app }) => {
  await app.launchWithRecords({
    game: [
      buildGame({
        date: '2023-06-04',
        batting: buildBattingLine({ pa: 4, ab: 4, h: 1 }),
      }),
      buildGame({
        date: '2024-06-02',
        batting: buildBattingLine({ pa: 5, ab: 5, h: 3 }),
      }),
    ],
  });
  await app.openTab('Stats');

  await app.getControl('radio', 'Career').click();

  await expect(app.getControl('button', /^2023 · 1 game/)).toContainText(
    '1-for-4',
  );
  await expect(app.getControl('button', /^2024 · 1 game/)).toContainText(
    '3-for-5',
  );
  await expect(
    app.page.getByLabel('At-bats: 9', { exact: true }),
  ).toBeVisible();
  await expect(app.page.getByLabel('Hits: 4', { exact: true })).toBeVisible();
});

test('scrolling Records loads its later pages', async ({ app, page }) => {
  const recentGames = Array.from({ length: 70 }, () => buildGame());
  await app.launchWithRecords({
    game: [...recentGames, buildGame({ date: '2020-05-01', opponent: 'Owls' })],
  });
  await app.openTab('Records');
  await page.mouse.move(195, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.getText('vs Owls')).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
});
