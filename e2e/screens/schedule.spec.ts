import {
  buildGame,
  buildPractice,
  buildSchedule,
} from '../../dev/fakes/recordFactories';
import { test } from '../support/fixtures';
import { LONG_NAMES } from '../support/longNames';

test('planning a season', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await app.openTab('Schedule');
  await captureState('schedule-empty');

  await app.pressButton(t('schedule.add'));
  await captureState('schedule-editor-game');
  await app.getControl('radio', t('schedule.kinds.practice')).click();
  await app.fillField(t('practice.titleLabel'), 'Bullpen');
  await app.getControl('switch', t('schedule.repeat')).click();
  await captureState('schedule-editor-repeat', { isFullHeight: true });
  await app.fillField(t('practice.titleLabel'), 'Bullpen '.repeat(9));
  await captureState('schedule-editor-error');
  await app.fillField(t('practice.titleLabel'), 'Bullpen');
  await app.pressButton(t('common.save'));
  await captureState('schedule-saved');
  await app.pressButton(t('schedule.options', { title: 'Bullpen' }));
  await captureState('schedule-menu-planned');
  await app.pressButton(t('schedule.cancel'));
  await captureState('schedule-cancelled');

  await app.openTab('Home');
  await captureState('home-schedules-only');
});

test('a full day with long names', async ({ app, language, captureState }) => {
  const { t } = app;
  const name = LONG_NAMES[language];
  const recorded = buildSchedule({ startsAt: '2026-09-14T22:00:00.000Z' });
  await app.launchWithRecords({
    game: [buildGame({ scheduleId: recorded.id })],
    schedule: [
      recorded,
      buildSchedule({
        startsAt: '2026-09-15T00:30:00.000Z',
        opponent: name,
        venue: name,
      }),
      buildSchedule({
        startsAt: '2026-09-15T05:00:00.000Z',
        opponent: 'Comets',
        cancelled: true,
      }),
      buildSchedule({
        startsAt: '2026-09-15T11:00:00.000Z',
        kind: 'practice',
        opponent: null,
        title: name,
        venue: name,
      }),
    ],
  });
  await captureState('home-agenda-long', { isFullHeight: true });
  await app.openTab('Schedule');
  await captureState('schedule-long', { isFullHeight: true });

  await app.pressRow('Comets');
  await captureState('schedule-menu');
  await app.pressButton(t('schedule.edit'));
  await captureState('schedule-editor-cancelled');
  await app.goBack();
  await app.pressRow('Comets');
  await app.pressButton(t('schedule.delete'));
  await captureState('schedule-delete');
  await app.pressButton(t('common.cancel'));

  await app.page.evaluate(() =>
    window.previewControls.setDatabaseFailing(true),
  );
  await app.pressButton(t('schedule.nextMonth'));
  await captureState('schedule-error', { isFullHeight: true });
});

test('logging a practice', async ({ app, language, captureState }) => {
  const { t } = app;
  await app.launchWithRecords({
    practice: [buildPractice({ swings: 180, minutes: 90 })],
  });
  await captureState('home-practice-only');
  await app.openTab('Records');
  await app.pressButton(t('records.add'));
  await app.pressButton(t('practice.newTitle'));
  await captureState('practice-editor-new');
  await app.fillField(t('practice.minutesLabel'), '601');
  await captureState('practice-editor-error', { isFullHeight: true });

  await app.fillField(t('practice.titleLabel'), LONG_NAMES[language]);
  await app.fillField(t('practice.minutesLabel'), '120');
  for (const focus of ['batting', 'pitching', 'running', 'conditioning']) {
    await app.getControl('checkbox', t(`practice.focuses.${focus}`)).click();
  }
  await app.fillField(t('practice.swings'), '1250');
  await app.fillField(t('practice.notes'), t('practice.notesPlaceholder'));
  await app.pressButton(t('common.save'));
  await captureState('practice-detail');
  await app.pressButton(t('practice.delete'));
  await captureState('practice-delete');
  await app.pressButton(t('common.cancel'));
  await app.goBack();
  await captureState('records-practices');
});

test('turning reminders on', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithSampleData();
  await captureState('home-agenda', { isFullHeight: true });
  await app.openTab('Schedule');
  await captureState('schedule');
  await app.openTab('More');
  await app.pressRow(t('reminders.title'));
  await captureState('reminders-off');
  await app.getControl('switch', t('reminders.enable')).click();
  await captureState('reminders-on', { isFullHeight: true });

  await app.getControl('switch', t('reminders.enable')).click();
  await app.page.evaluate(() =>
    window.previewControls.setPermissionsDenied(true),
  );
  await app.getControl('switch', t('reminders.enable')).click();
  await captureState('reminders-denied');
});

test('reminders without a schedule, then with long names', async ({
  app,
  language,
  captureState,
}) => {
  const { t } = app;
  const name = LONG_NAMES[language];
  await app.launchWithRecords();
  await app.openTab('More');
  await app.pressRow(t('reminders.title'));
  await app.getControl('switch', t('reminders.enable')).click();
  await captureState('reminders-empty');

  const startsAt = '2026-09-20T00:30:00.000Z';
  await app.seedRecords({
    schedule: [buildSchedule({ startsAt, opponent: name, venue: name })],
  });
  await captureState('reminders-long', { isFullHeight: true });
});
