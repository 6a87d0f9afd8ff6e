import { buildPractice, buildSchedule } from '../../dev/fakes/recordFactories';
import { expect, test } from '../support/fixtures';

const YESTERDAY_EVENING = '2026-09-14T11:00:00.000Z';

async function openYesterday(app) {
  await app.openTab('Schedule');
  await app.getControl('radio', /^Monday, September 14/).click();
}

test('"Write record" prefills a practice and marks its schedule recorded', async ({
  app,
}) => {
  await app.launchWithRecords();
  await openYesterday(app);
  await app.pressButton('Add schedule');
  await app.getControl('radio', 'Practice').click();
  await app.fillField('Title', 'Infield drills');
  await app.pressButton('Save');
  await expect(app.getText('Schedule saved')).toBeVisible();

  await app.pressButton('Write record');

  await expect(app.getControl('textbox', 'Title')).toHaveValue(
    'Infield drills',
  );
  await expect(
    app.getControl('button', 'Date: Mon, Sep 14, 2026'),
  ).toBeVisible();
  await app.pressButton('Save');
  await expect(app.getText('Practice saved')).toBeVisible();
  await app.goBack();
  await expect(app.getText('Recorded')).toBeVisible();
  await expect(app.getControl('button', 'Write record')).toBeHidden();
});

test('deleting the practice returns its schedule to planned', async ({
  app,
}) => {
  const schedule = buildSchedule({
    kind: 'practice',
    startsAt: YESTERDAY_EVENING,
    title: 'Infield drills',
    opponent: null,
  });
  await app.launchWithRecords({
    schedule: [schedule],
    practice: [buildPractice({ scheduleId: schedule.id })],
  });
  await openYesterday(app);
  await app.pressRow('Recorded');

  await app.pressButton('Delete practice');
  await app.pressButton('Delete');

  await expect(app.getControl('button', 'Write record')).toBeVisible();
  await expect(app.getText('Recorded')).toBeHidden();
});

test('a scheduled game with four plate appearances and a score takes at most 10 taps', async ({
  app,
  page,
}) => {
  await app.launchWithRecords({
    schedule: [buildSchedule({ startsAt: YESTERDAY_EVENING })],
  });
  let tapCount = 0;
  await page.exposeFunction('countTap', () => tapCount++);
  await page.evaluate(() =>
    document.addEventListener('pointerdown', () => window.countTap(), true),
  );

  await app.pressButton('Write record');
  await app.getControl('textbox', 'Our score').click();
  await page.keyboard.type('7');
  await app.getControl('textbox', 'Their score').click();
  await page.keyboard.type('4');
  for (const result of ['Single', 'Strikeout', 'Double', 'Walk']) {
    await app.pressButton(result);
  }
  await app.pressButton('Save');

  await expect(app.getText('Game saved')).toBeVisible();
  await expect(app.getControl('img', 'Win')).toBeVisible();
  await expect(app.getControl('group', 'Plate appearances: 4')).toBeVisible();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(10);
});
